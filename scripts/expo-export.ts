import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const BUILD_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

/** Exports in production mode, with source maps. appDirectory is relative to the repository. */
export function exportApp(
  appDirectory: string,
  platforms: ('android' | 'ios' | 'web')[],
  outputDirectory: string,
): void {
  const options = [...platforms.flatMap((platform) => ['--platform', platform]), '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...options, '--output-dir', outputDirectory], {
    cwd: path.join(PROJECT_DIRECTORY, appDirectory),
    stdio: 'inherit',
  });
}
