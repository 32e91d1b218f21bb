import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { BUILD_DIRECTORY, exportApp } from './expo-export';

export type PlatformFiles = { bundle: string; assets: { path: string }[] };

type ExportSize = { bytecodeMegabytes: number; assetMegabytes: number; totalMegabytes: number };

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'production');

export const MAX_ANDROID_MEGABYTES = 4.8;

export function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

export function exportProductionApp<Platform extends 'android' | 'ios'>(
  platforms: Platform[],
): Record<Platform, PlatformFiles> {
  exportApp('.', platforms, OUTPUT_DIRECTORY);
  type ExportMetadata = { fileMetadata: Record<Platform, PlatformFiles> };
  return readExportedJson<ExportMetadata>('metadata.json').fileMetadata;
}

function sumMegabytes(relativePaths: string[]): number {
  let byteCount = 0;
  for (const relativePath of new Set(relativePaths)) {
    byteCount += statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
  }
  return byteCount / 1_000_000;
}

export function getExportSize({ bundle, assets }: PlatformFiles): ExportSize {
  const bytecodeMegabytes = sumMegabytes([bundle]);
  const assetMegabytes = sumMegabytes(assets.map((asset) => asset.path));
  return { bytecodeMegabytes, assetMegabytes, totalMegabytes: bytecodeMegabytes + assetMegabytes };
}
