import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { EMPTY_RECORDS } from '@/domain/records';
import { deleteOwnActivity, saveOwnActivity } from '@/state/actions/activity-actions';
import { eraseAllData, shareBackup } from '@/state/actions/data-actions';
import { completeOnboarding } from '@/state/actions/profile-actions';
import { selectIsPremium } from '@/state/selectors/profile-selectors';

import { flushPromises, launchApp, restartApp, type TestApp } from '../support/launch-app';
import { launchFixtureApp, readStoredRows } from '../support/stored-data';

const MARKER = 'Zanzibar';

/** Includes any journal beside the database file. */
function hasMarkerOnDisk(app: TestApp) {
  const directory = path.dirname(app.services.sqlite.filePath);
  return readdirSync(directory).some((name) =>
    readFileSync(path.join(directory, name)).includes(MARKER),
  );
}

test('empties every table, including completions that were never read', async () => {
  const app = await restartApp(await launchFixtureApp());

  await eraseAllData(app);
  await flushPromises();

  expect(Object.values(readStoredRows(app)).flatMap(Object.keys)).toEqual([]);
  expect(app.getState().records).toEqual(EMPTY_RECORDS);
});

test('leaves no current, edited, deleted or invalid user text in the file', async () => {
  const input = {
    title: MARKER,
    instructions: MARKER.repeat(60),
    course: 'main',
    durationLabel: '',
  } as const;
  const ownActivities = ['edited', 'deleted', 'kept'].map((id) => ({ ...input, id }));
  const firstApp = await launchApp({
    ownActivities,
    completionCount: 300,
    completedActivityIds: ['kept'],
  });
  await saveOwnActivity(firstApp, 'edited', { ...input, title: 'Hum', instructions: '' });
  await deleteOwnActivity(firstApp, 'deleted');
  firstApp.services.sqlite.executeScript(`
    INSERT INTO completions VALUES ('invalid', '${MARKER}');
    INSERT INTO invalidRecords VALUES ('copy', '${MARKER}');`);
  const app = await restartApp(firstApp);
  expect(hasMarkerOnDisk(app)).toBe(true);

  await eraseAllData(app);

  expect(hasMarkerOnDisk(app)).toBe(false);
});

test('cancels the reminder and the timer alert', async () => {
  const app = await launchFixtureApp();
  expect(Object.values(app.services.notifications.getSchedule())).not.toContain(null);

  await eraseAllData(app);
  await flushPromises();

  expect(app.services.notifications.getSchedule()).toEqual({ reminder: null, timer: null });
});

test('deletes exported temporary files', async () => {
  const app = await launchApp();
  await shareBackup(app);

  await eraseAllData(app);

  expect(app.services.files.sharedFiles).toEqual([]);
});

test('a subscription returns after the next Onboarding', async () => {
  const app = await launchApp({ isPremium: true });
  await eraseAllData(app);

  await completeOnboarding(app);
  await flushPromises();

  expect(app.selectState(selectIsPremium)).toBe(true);
});
