import type { Activity } from '@/domain/activity';
import { putRecord } from '@/domain/tables';
import { hideActivity } from '@/state/actions/activity-actions';
import { completeActivity } from '@/state/actions/completion-actions';
import { setCurrentActivity } from '@/state/actions/current-activity-actions';

import { buildActivities, NOW } from '../support/factories';
import { flushPromises, launchApp, type TestApp } from '../support/launch-app';
import {
  createBackupText,
  expectMemoryToEqualDisk,
  readStoredRows,
  restoreBackupText,
} from '../support/stored-data';

type RunAction = (app: TestApp, activity: Activity) => Promise<unknown>;

/** Each activity is made current first, so that the action writes more than one row. */
async function repeatUntilDiskIsFull(runAction: RunAction) {
  const app = await launchApp();
  app.services.sqlite.setDiskFull(true);
  for (const activity of app.getState().catalogue.activities) {
    await setCurrentActivity(app, activity.id);
    const previousRows = readStoredRows(app);
    if (!(await runAction(app, activity))) return { app, activity, previousRows };
  }
  throw new Error('runAction did not fill the disk');
}

describe.each<[string, RunAction]>([
  ['completeActivity', completeActivity],
  ['hideActivity', (app, { id }) => hideActivity(app, id)],
])('when %s fills the disk', (_name, runAction) => {
  test('the action is not half written', async () => {
    const { app, previousRows } = await repeatUntilDiskIsFull(runAction);

    expect(readStoredRows(app)).toEqual(previousRows);
    expectMemoryToEqualDisk(app);
  });

  test('the action works again once there is space', async () => {
    const { app, activity } = await repeatUntilDiskIsFull(runAction);

    app.services.sqlite.setDiskFull(false);

    expect(await runAction(app, activity)).toBeTruthy();
  });
});

test('no statement is committed after SQLite has rolled the transaction back itself', async () => {
  const app = await launchApp();
  const initialRows = readStoredRows(app);
  const largeRows = buildActivities(20).map((activity) =>
    putRecord('ownActivities', {
      ...activity,
      instructions: 'a'.repeat(500),
      createdAt: NOW.isoTimestamp,
    }),
  );
  const smallRow = putRecord('recentPicks', { activityIds: [] });
  app.services.sqlite.setDiskFull(true);

  await expect(app.database!.commitChanges([...largeRows, smallRow])).rejects.toThrow(
    'disk is full',
  );
  await flushPromises();

  expect(readStoredRows(app)).toEqual(initialRows);
});

test('a backup that does not fit leaves the existing data', async () => {
  const backupText = await createBackupText(await launchApp({ completionCount: 600 }));
  const app = await launchApp({ completionCount: 8 });
  const initialRows = readStoredRows(app);
  app.services.sqlite.setDiskFull(true);

  expect(await restoreBackupText(app, backupText)).toBe(false);
  expect(readStoredRows(app)).toEqual(initialRows);
});
