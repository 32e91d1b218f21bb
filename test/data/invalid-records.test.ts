import { MEMORY_TABLE_IDS } from '@/domain/tables';
import { completeActivity } from '@/state/actions/completion-actions';
import { updatePreferences } from '@/state/actions/profile-actions';
import { selectProfile } from '@/state/selectors/profile-selectors';

import { launchApp, restartApp, startTestApp, type TestApp } from '../support/launch-app';
import {
  createBackupText,
  createFixtureServices,
  FIXTURE_COMPLETION_ID,
  launchFixtureApp,
  readStoredRows,
  restoreBackupText,
} from '../support/stored-data';

const INVALIDATE_COMPLETION = `UPDATE completions SET json = json_set(json, '$.pointsAwarded', 'ten')
  WHERE _id = '${FIXTURE_COMPLETION_ID}'`;

async function launchAfterScript(script: string) {
  const services = await createFixtureServices();
  services.sqlite.executeScript(script);
  return startTestApp(services);
}

function readInvalidRecordCopies(app: TestApp) {
  return Object.values(readStoredRows(app).invalidRecords).map((json) => JSON.parse(json));
}

describe.each([
  ['malformed JSON', `'{"id":'`],
  ['an empty string', `''`],
  ['JSON null', `'null'`],
  ['a record without its fields', `'{}'`],
  ['a blob', `x'00ff'`],
  ['text that starts with a replacement character', `char(65533) || '{'`],
  ['a valid record under another row id', 'json'],
])('a row with %s in every table', (_name, jsonExpression) => {
  const tableIds = [...MEMORY_TABLE_IDS, 'completions'] as const;
  const script = tableIds
    .map((id) => `INSERT INTO ${id} SELECT 'invalid', ${jsonExpression} FROM ${id} LIMIT 1;`)
    .join('');

  test('leaves every other record readable', async () => {
    const intactApp = await launchFixtureApp();

    const app = await launchAfterScript(script);

    expect(app.getState().records).toEqual(intactApp.getState().records);
    expect(await app.database!.readAllCompletions()).toHaveLength(6);
  });

  test('is not deleted by a write or a restart', async () => {
    const app = await launchAfterScript(script);

    await completeActivity(app, app.getActivity('core-amuse-01'));

    const rows = readStoredRows(await restartApp(app));
    expect(tableIds.filter((tableId) => !('invalid' in rows[tableId]))).toEqual([]);
  });
});

test('an invalid row is copied before a write replaces it', async () => {
  const app = await launchAfterScript(`UPDATE preferences SET json = '{"hemi'`);

  await updatePreferences(app, { hapticsEnabled: false });

  expect(readInvalidRecordCopies(app)).toContainEqual({
    tableId: 'preferences',
    rowId: 'singleton',
    json: '{"hemi',
  });
});

test.each([
  `UPDATE profile SET json = '{'`,
  `UPDATE profile SET json = x'00'`,
  'DELETE FROM profile',
])('the profile is rebuilt from the history after %s', async (script) => {
  const app = await launchAfterScript(script);

  expect(app.selectState(selectProfile)).toMatchObject({
    onboardingDone: true,
    points: 60,
    pointsAtLastUnlock: 50,
  });
});

test('an invalid profile is copied before it is rebuilt', async () => {
  const app = await launchAfterScript(`UPDATE profile SET json = '{'`);

  expect(readInvalidRecordCopies(app)).toContainEqual({
    tableId: 'profile',
    rowId: 'singleton',
    json: '{',
  });
});

test('a backup made beside an invalid completion restores the valid ones', async () => {
  const backupText = await createBackupText(await launchAfterScript(INVALIDATE_COMPLETION));
  const app = await launchApp();

  await restoreBackupText(app, backupText);

  expect(await app.database!.readAllCompletions()).toHaveLength(5);
  expect(app.selectState(selectProfile).points).toBe(50);
});
