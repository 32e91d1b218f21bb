import { selectRemainingPickCount } from '@/state/selectors/menu-selectors';
import {
  selectIsOnboardingDone,
  selectIsPremium,
  selectProfile,
} from '@/state/selectors/profile-selectors';

import { launchApp, restartApp } from '../support/launch-app';
import {
  createBackupText,
  readFixture,
  readStoredRows,
  restoreBackupText,
} from '../support/stored-data';
import type { TestOptions } from '../support/test-services';

async function launchAndRestore(options: TestOptions, backupText = readFixture('backup.json')) {
  const app = await restartApp(await launchApp(options));
  await restoreBackupText(app, backupText);
  return app;
}

function expectMonotonicProgress(fractions: number[]) {
  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
}

test('replaces every existing record, including completions that were never read', async () => {
  const app = await launchAndRestore({ completionCount: 30, ownActivityCount: 2 });

  expect(readStoredRows(app)).toEqual(readStoredRows(await launchAndRestore({})));
});

test('completes Onboarding', async () => {
  const app = await launchAndRestore({ isOnboardingDone: false });

  expect(app.selectState(selectIsOnboardingDone)).toBe(true);
});

test('never grants Premium, even from an edited file', async () => {
  const content = JSON.parse(readFixture('backup.json'));
  content.profile.isPremium = true;

  const app = await launchAndRestore({ storeConnection: 'offline' }, JSON.stringify(content));

  expect(app.selectState(selectIsPremium)).toBe(false);
});

test('keeps an existing subscription', async () => {
  const app = await launchAndRestore({ isPremium: true, storeConnection: 'offline' });

  expect(app.selectState(selectIsPremium)).toBe(true);
});

test('keeps the pick count of the day', async () => {
  const app = await launchAndRestore({ usedPickCount: 4 });

  expect(app.selectState(selectRemainingPickCount)).toBe(1);
});

test('schedules the reminder of the backup', async () => {
  const app = await launchAndRestore({});

  expect(app.services.notifications.getSchedule().reminder).toBe('19:30');
});

test('cancels a reminder that the backup does not have', async () => {
  const backupText = await createBackupText(await launchApp());

  const app = await launchAndRestore({ profile: { reminderEnabled: true } }, backupText);

  expect(app.services.notifications.getSchedule().reminder).toBeNull();
});

test('turns the restored reminder off, with the note, on a phone that denies it', async () => {
  const app = await launchAndRestore({ notificationPermission: 'denied' });

  expect(app.selectState(selectProfile).reminderEnabled).toBe(false);
  expect(app.getState().deniedNotifications).toContain('reminder');
});

test('asks for a restored reminder to be switched on, on a phone that was never asked', async () => {
  const app = await launchAndRestore({ notificationPermission: 'undetermined' });

  expect(app.selectState(selectProfile).reminderEnabled).toBe(false);
  expect(app.getState().message?.text).toMatch(/until you switch them on again/);
});

test('backs up and restores 20,000 completions with progress', async () => {
  const sourceApp = await launchApp({ completionCount: 20_000, timeZone: 'utc' });
  const app = await launchApp();
  const backupFractions: number[] = [];
  const restoreFractions: number[] = [];

  const backupText = await createBackupText(sourceApp, (fraction) =>
    backupFractions.push(fraction),
  );
  await restoreBackupText(app, backupText, (fraction) => restoreFractions.push(fraction));

  expect(JSON.parse(backupText).tables.completions).toHaveLength(20_000);
  expect((await createBackupText(app)) === backupText).toBe(true);
  expectMonotonicProgress(backupFractions);
  expectMonotonicProgress(restoreFractions);
});
