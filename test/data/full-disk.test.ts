import { sumPoints } from '@/domain/completion';
import { completeActivity } from '@/state/actions/completion-actions';
import { setCurrentActivity } from '@/state/actions/current-activity-actions';
import { selectPoints } from '@/state/selectors/profile-selectors';

import { launchApp, type TestApp } from '../support/launch-app';
import {
  createBackupText,
  expectMemoryToEqualDisk,
  readStoredRows,
  restoreBackupText,
} from '../support/stored-data';

const ACTIVITY_ID = 'core-amuse-01';

/** Each completion writes one row before its insert and deletes one after it. */
async function completeUntilFailure(app: TestApp) {
  for (let count = 0; count < 100; count += 1) {
    await setCurrentActivity(app, ACTIVITY_ID);
    if (!(await completeActivity(app, app.getActivity(ACTIVITY_ID)))) return;
  }
  throw new Error('100 completions did not fill the disk');
}

async function launchWithFullDisk() {
  const app = await launchApp();
  app.services.sqlite.setDiskFull(true);
  await completeUntilFailure(app);
  return app;
}

test('the completion that fills the disk is not half written', async () => {
  const app = await launchWithFullDisk();

  expectMemoryToEqualDisk(app);
  expect(sumPoints(await app.database!.readAllCompletions())).toBe(app.selectState(selectPoints));
});

test('a completion works again once there is space', async () => {
  const app = await launchWithFullDisk();

  app.services.sqlite.setDiskFull(false);

  expect(await completeActivity(app, app.getActivity(ACTIVITY_ID))).not.toBeNull();
});

test('a backup that does not fit leaves the existing data', async () => {
  const backupText = await createBackupText(await launchApp({ completionCount: 600 }));
  const app = await launchWithFullDisk();
  const initialRows = readStoredRows(app);

  expect(await restoreBackupText(app, backupText)).toBe(false);
  expect(readStoredRows(app)).toEqual(initialRows);
});
