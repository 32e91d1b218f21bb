import path from 'node:path';

import { serveDirectory } from './static-server';
import { BUILD_DIRECTORY, exportApp } from '../../../scripts/expo-export';

/** WEB_EXPORT_DIRECTORY names an existing export to serve instead of a new one. */
export default async function serveWebExport() {
  let directory = process.env.WEB_EXPORT_DIRECTORY;
  if (!directory) {
    directory = path.join(BUILD_DIRECTORY, 'web');
    exportApp('dev', ['web'], directory);
  }
  process.env.WEB_EXPORT_URL = await serveDirectory(directory);
}
