import assert from 'node:assert/strict';

import {
  exportProductionApp,
  getExportSize,
  readExportedJson,
  type PlatformFiles,
} from './production-export';

type SourceMap = { sources: string[] };

// Metro writes each source as a path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|\/__(tests|mocks)__\/|\.(test|spec)\.[jt]sx?$/;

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

function printAndroidSize(files: PlatformFiles): void {
  const { bytecodeMegabytes, assetMegabytes, totalMegabytes } = getExportSize(files);
  console.log(`Android bytecode: ${bytecodeMegabytes.toFixed(2)} MB`);
  console.log(`Android assets:   ${assetMegabytes.toFixed(2)} MB`);
  console.log(`Android total:    ${totalMegabytes.toFixed(2)} MB`);
}

const { android, ios } = exportProductionApp(['android', 'ios']);
checkSources(android);
checkSources(ios);
console.log('The production bundles contain no development or test source.');
printAndroidSize(android);
