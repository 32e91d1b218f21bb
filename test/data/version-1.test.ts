import { selectProfile } from '@/state/selectors/profile-selectors';

import { launchApp, restartApp, type TestApp } from '../support/launch-app';
import {
  createBackupText,
  expectMemoryToEqualDisk,
  launchFixtureApp,
  readFixture,
  readStoredRows,
  restoreBackupText,
} from '../support/stored-data';

const { profile, tables } = JSON.parse(readFixture('backup.json'));

function readSchema(app: TestApp) {
  return app.services.sqlite.queryRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

describe('the version 1 database', () => {
  test('has a row in every table', async () => {
    expect(Object.values(readStoredRows(await launchFixtureApp()))).not.toContainEqual({});
  });

  test('loads every row into memory', async () => {
    expectMemoryToEqualDisk(await launchFixtureApp());
  });

  test('holds the records of the version 1 backup', async () => {
    const backupText = await createBackupText(await launchFixtureApp());

    expect(JSON.parse(backupText)).toMatchObject({ profile, tables });
  });

  test('keeps the Premium status and the pick usage', async () => {
    const app = await launchFixtureApp();

    expect(app.selectState(selectProfile).isPremium).toBe(true);
    expect(app.getState().records.pickUsage.get('2027-01-09')?.count).toBe(2);
  });

  test('has the schema of a new database once it is open', async () => {
    expect(readSchema(await launchFixtureApp())).toEqual(readSchema(await launchApp()));
  });
});

describe('the version 1 backup', () => {
  test('has a record in every table', () => {
    expect(Object.values(tables)).not.toContainEqual([]);
  });

  test('restores every record', async () => {
    const app = await launchApp({ isOnboardingDone: false });

    await restoreBackupText(app, readFixture('backup.json'));

    const backupText = await createBackupText(await restartApp(app));
    expect(JSON.parse(backupText)).toMatchObject({ profile, tables });
  });
});
