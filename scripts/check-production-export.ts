import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type Platform = 'android' | 'ios';
type PlatformFiles = { bundle: string; assets: { path: string }[] };
type ExportMetadata = { fileMetadata: Record<Platform, PlatformFiles> };
type SourceMap = { sources: string[] };

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/production');

// Metro writes each source as a path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|\/__(tests|mocks)__\/|\.(test|spec)\.[jt]sx?$/;

function exportBundles(): void {
  const options = ['--platform', 'android', '--platform', 'ios', '--source-maps'];
  execFileSync('npx', ['expo', 'export', ...options, '--output-dir', OUTPUT_DIRECTORY], {
    cwd: PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function readExportedJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkSources({ bundle }: PlatformFiles): void {
  const { sources } = readExportedJson<SourceMap>(`${bundle}.map`);
  // If Metro's path format changed, FORBIDDEN_SOURCE_PATTERN would match nothing.
  assert.ok(sources.includes(ENTRY_SOURCE), `${bundle}.map lacks the source ${ENTRY_SOURCE}.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `${bundle} contains development or test sources: ${forbiddenSources.join(', ')}.`,
  );
}

function formatTotalSize(relativePaths: string[]): string {
  let byteCount = 0;
  for (const relativePath of new Set(relativePaths)) {
    byteCount += statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
  }
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function printAndroidSize({ bundle, assets }: PlatformFiles): void {
  const assetPaths = assets.map((asset) => asset.path);
  console.log(`Android bytecode: ${formatTotalSize([bundle])}`);
  console.log(`Android assets:   ${formatTotalSize(assetPaths)}`);
  console.log(`Android total:    ${formatTotalSize([bundle, ...assetPaths])}`);
}

exportBundles();
const { fileMetadata } = readExportedJson<ExportMetadata>('metadata.json');
checkSources(fileMetadata.android);
checkSources(fileMetadata.ios);
console.log('The production bundles contain no development or test source.');
printAndroidSize(fileMetadata.android);
