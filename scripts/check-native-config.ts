import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { PROJECT_DIRECTORY } from './expo-export';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets'];
const LIBRARY_MANIFEST_PATTERN =
  'node_modules/{*,@*/*}/{android,ReactAndroid}/src/main/AndroidManifest.xml';

/** docs/releasing.md gives the purpose of each permission. */
const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** Maintained manually, because only a Gradle build downloads the manifests of Maven artifacts. */
const MAVEN_ARTIFACT_PERMISSIONS = [
  // Play Billing, a dependency of expo-iap.
  'android.permission.ACCESS_NETWORK_STATE',
  // Firebase Messaging, a dependency of expo-notifications.
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

function generateNativeProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    const sourcePath = path.join(PROJECT_DIRECTORY, input);
    cpSync(sourcePath, path.join(outputDirectory, input), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: 'inherit',
  });
}

/** Applies the manifest merger's rule: the union of all permissions, less tools:node="remove". */
function mergePermissions(manifests: AndroidManifest[]): string[] {
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const declaredNames = declarations.map(({ $: attributes }) => attributes['android:name']);
  const permissions = new Set([...declaredNames, ...MAVEN_ARTIFACT_PERMISSIONS]);
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  return [...permissions].sort();
}

async function checkAndroidProject(outputDirectory: string): Promise<void> {
  const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;
  const appManifest = await readAndroidManifestAsync(
    path.join(outputDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const libraryManifestPaths = globSync(path.join(PROJECT_DIRECTORY, LIBRARY_MANIFEST_PATTERN));
  const libraryManifests = await Promise.all(libraryManifestPaths.map(readAndroidManifestAsync));
  assert.deepEqual(mergePermissions([appManifest, ...libraryManifests]), EXPECTED_PERMISSIONS);

  for (const name of ['android:allowBackup', 'android:supportsRtl'] as const) {
    const value = getMainApplicationOrThrow(appManifest).$[name];
    assert.equal(value, 'false', `${name} is "${value}", expected "false".`);
  }
}

function readPlistKeys(pathPattern: string): string[] {
  const [plistPath] = globSync(pathPattern);
  assert.ok(plistPath, `No file matches pathPattern "${pathPattern}".`);
  return [...(readFileSync(plistPath, 'utf8').match(/(?<=<key>)[^<]+/g) ?? [])];
}

function checkIosProject(outputDirectory: string): void {
  const entitlements = readPlistKeys(path.join(outputDirectory, 'ios/*/*.entitlements'));
  assert.deepEqual(entitlements, [], `Unexpected iOS entitlements: ${entitlements.join(', ')}.`);

  const permissionKeys = readPlistKeys(path.join(outputDirectory, 'ios/*/Info.plist')).filter(
    (key) => key.endsWith('UsageDescription') || key === 'UIBackgroundModes',
  );
  assert.deepEqual(permissionKeys, [], `Unexpected Info.plist keys: ${permissionKeys.join(', ')}.`);
}

async function checkNativeConfig(): Promise<void> {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dopamine-menu-prebuild-'));
  try {
    generateNativeProjects(outputDirectory);
    await checkAndroidProject(outputDirectory);
    checkIosProject(outputDirectory);
    console.log('Permissions, allowBackup and entitlements have the expected values.');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkNativeConfig().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
