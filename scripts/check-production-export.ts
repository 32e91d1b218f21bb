import assert from 'node:assert/strict';

import {
  exportProductionApp,
  getExportSize,
  readExportedJson,
  type PlatformFiles,
  MAX_ANDROID_MEGABYTES,
} from './production-export';

type SourceMap = { sources: string[] };

// Metro writes each source as a path from the project root, with a leading slash.
const ENTRY_SOURCE = '/index.tsx';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test)\/|\/__(tests|mocks)__\/|\.(test|spec)\.[jt]sx?$/;

// These modules initialize the animation runtimes on import. Tree shaking can remove one that its
// package omits from `sideEffects`, and a release build then crashes.
const REQUIRED_SOURCES = [
  '/node_modules/react-native-worklets/src/index.ts',
  '/node_modules/react-native-worklets/src/runtimeKind.ts',
  '/node_modules/react-native-worklets/src/initializers/initializers.native.ts',
  '/node_modules/react-native-worklets/src/WorkletsModule/NativeWorklets.native.ts',
  '/node_modules/react-native-reanimated/src/index.ts',
  '/node_modules/react-native-reanimated/src/initializers.native.ts',
  '/node_modules/react-native-reanimated/src/layoutReanimation/animationsManager.native.ts',
];

function checkSources({ bundle }: PlatformFiles): void {
  const { sources } = readExportedJson<SourceMap>(`${bundle}.map`);
  // If Metro's path format changed, FORBIDDEN_SOURCE_PATTERN would match nothing.
  assert.ok(sources.includes(ENTRY_SOURCE), `${bundle}.map lacks the source ${ENTRY_SOURCE}.`);

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  assert.ok(
    forbiddenSources.length === 0,
    `${bundle} contains development or test sources: ${forbiddenSources.join(', ')}.`,
  );

  const missingSources = REQUIRED_SOURCES.filter((source) => !sources.includes(source));
  assert.ok(
    missingSources.length === 0,
    `${bundle} lacks required sources: ${missingSources.join(', ')}.`,
  );
}

function checkAndroidSize(files: PlatformFiles): void {
  const { bytecodeMegabytes, assetMegabytes, totalMegabytes } = getExportSize(files);
  console.log(`Android bytecode: ${bytecodeMegabytes.toFixed(2)} MB`);
  console.log(`Android assets:   ${assetMegabytes.toFixed(2)} MB`);
  console.log(`Android total:    ${totalMegabytes.toFixed(2)} MB`);
  assert.ok(
    totalMegabytes <= MAX_ANDROID_MEGABYTES,
    `The Android total of ${totalMegabytes.toFixed(3)} MB exceeds ${MAX_ANDROID_MEGABYTES} MB.`,
  );
}

const { android, ios } = exportProductionApp(['android', 'ios']);
checkSources(android);
checkSources(ios);
console.log('The production bundles contain every required source and no development source.');
checkAndroidSize(android);
