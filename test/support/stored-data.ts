import { readFileSync } from 'node:fs';
import path from 'node:path';

import { INVALID_RECORDS_TABLE } from '@/database/rows';
import { MEMORY_TABLE_IDS, TABLE_IDS } from '@/domain/tables';
import { pickBackup, restoreBackup, shareBackup } from '@/state/actions/data-actions';

import { flushPromises, startTestApp, type TestApp } from './launch-app';
import { createTestServices, type TestOptions } from './test-services';

export const FIXTURE_OWN_ACTIVITY_ID = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
export const FIXTURE_COMPLETION_ID = '3f2504e0-4f89-41d3-9a0c-0305e82c3306';
export const FIXTURE_CURRENT_ACTIVITY_ID = 'core-starter-04';

export function readFixture(fileName: 'backup.json' | 'database.sql') {
  return readFileSync(path.join(__dirname, '../fixtures/version-1', fileName), 'utf8');
}

/** The fixture fills every table. The store is offline, so its Premium status stays as stored. */
export async function createFixtureServices(options: TestOptions = {}) {
  const services = await createTestServices({
    storeConnection: 'offline',
    ...options,
    isOnboardingDone: false,
  });
  services.sqlite.executeScript(readFixture('database.sql'));
  return services;
}

export async function launchFixtureApp(options?: TestOptions) {
  return startTestApp(await createFixtureServices(options));
}

/** The committed rows of every table, as JSON text by row id. */
export function readStoredRows({ services }: Pick<TestApp, 'services'>) {
  const tableIds = [...TABLE_IDS, INVALID_RECORDS_TABLE] as const;
  const rows = services.sqlite.queryRows(
    tableIds.map((id) => `SELECT '${id}' AS tableId, _id, json FROM ${id}`).join(' UNION ALL '),
  );
  const readTable = (tableId: string) =>
    Object.fromEntries(
      rows.filter((row) => row.tableId === tableId).map((row) => [row._id, row.json]),
    );
  const tables = Object.fromEntries(tableIds.map((tableId) => [tableId, readTable(tableId)]));
  return tables as Record<(typeof tableIds)[number], Record<string, string>>;
}

export function expectMemoryToEqualDisk(app: TestApp) {
  const storedRows = readStoredRows(app);
  const storedTables = MEMORY_TABLE_IDS.map((tableId) => [
    tableId,
    new Map(Object.entries(storedRows[tableId]).map(([rowId, json]) => [rowId, JSON.parse(json)])),
  ]);
  expect(app.getState().records).toEqual(Object.fromEntries(storedTables));
}

export async function createBackupText(app: TestApp, onProgress?: (fraction: number) => void) {
  await shareBackup(app, onProgress);
  return app.services.files.sharedFiles.at(-1)!.text;
}

/** Throws if text is not a valid backup. */
export async function restoreBackupText(
  app: TestApp,
  text: string,
  onProgress?: (fraction: number) => void,
) {
  app.services.files.setPickedFile(text);
  const result = await pickBackup(app);
  if (!result || 'errorCode' in result) throw new Error(`Backup refused: ${result?.errorCode}`);
  const isRestored = await restoreBackup(app, result.backup, onProgress);
  await flushPromises();
  return isRestored;
}
