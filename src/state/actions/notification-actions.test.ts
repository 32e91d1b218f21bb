import { hideActivity } from './activity-actions';
import { completeActivity } from './completion-actions';
import {
  clearCurrentActivity,
  setCurrentActivity,
  setTimerPaused,
  startTimer,
} from './current-activity-actions';
import { setNotificationEnabled, setReminderTime } from './notification-actions';
import {
  flushPromises,
  launchApp,
  moveToForeground,
  type TestApp,
} from '../../../test/support/launch-app';
import { selectProfile } from '../selectors/profile-selectors';

const REMINDER_ON = { profile: { reminderEnabled: true } };

async function readSchedule(app: TestApp) {
  await flushPromises();
  return app.services.notifications.getSchedule();
}

describe('the daily reminder', () => {
  async function launchAndEnable(notificationPermission: 'undetermined' | 'denied') {
    const app = await launchApp({ notificationPermission });
    await setNotificationEnabled(app, 'reminder', true);
    return app;
  }

  async function expectDeniedReminder(app: TestApp) {
    expect((await readSchedule(app)).reminder).toBeNull();
    expect(app.selectState(selectProfile).reminderEnabled).toBe(false);
    expect(app.getState().deniedNotifications).toEqual(['reminder']);
  }

  test('requests no permission at launch', async () => {
    const app = await launchApp({ ...REMINDER_ON, notificationPermission: 'undetermined' });

    expect(app.services.notifications.getPermissionRequestCounts().notifications).toBe(0);
  });

  test('is scheduled for 18:00 when switched on', async () => {
    expect((await readSchedule(await launchAndEnable('undetermined'))).reminder).toBe('18:00');
  });

  test('follows the last of several quick time changes', async () => {
    const app = await launchApp(REMINDER_ON);

    await Promise.all(['07:00', '08:00', '09:15'].map((time) => setReminderTime(app, time)));

    expect((await readSchedule(app)).reminder).toBe('09:15');
  });

  test('is cancelled when switched off', async () => {
    const app = await launchApp(REMINDER_ON);

    await setNotificationEnabled(app, 'reminder', false);

    expect((await readSchedule(app)).reminder).toBeNull();
  });

  test('is scheduled again on foreground', async () => {
    const app = await launchApp(REMINDER_ON);
    await app.services.notifications.cancelNotification('reminder');

    await moveToForeground(app);

    expect((await readSchedule(app)).reminder).toBe('18:00');
  });

  test('stays off, with the note, when the permission is denied', async () => {
    await expectDeniedReminder(await launchAndEnable('denied'));
  });

  test('turns off, with the note, when the permission is revoked', async () => {
    const app = await launchApp(REMINDER_ON);

    app.services.notifications.setPermission('denied');
    await moveToForeground(app);

    await expectDeniedReminder(app);
  });

  test.each([
    ['granted', []],
    ['denied', ['reminder']],
  ] as const)(
    'on return from the system settings with the permission %s, the notes are %j',
    async (permission, expectedKinds) => {
      const app = await launchAndEnable('denied');

      app.services.notifications.setPermission(permission);
      await moveToForeground(app);

      expect(app.getState().deniedNotifications).toEqual(expectedKinds);
    },
  );

  test('turns off, with a message, when scheduling fails', async () => {
    const app = await launchApp();
    jest.spyOn(app.services.notifications, 'scheduleDailyReminder').mockRejectedValue(new Error());

    await setNotificationEnabled(app, 'reminder', true);
    await flushPromises();

    expect(app.selectState(selectProfile).reminderEnabled).toBe(false);
    expect(app.getState().message?.text).toContain('couldn’t update that notification');
  });
});

test.each([
  ['reminder', 0],
  ['timer', 1],
] as const)('switching the %s on requests exact alarms %d times', async (kind, exactAlarms) => {
  const app = await launchApp();

  await setNotificationEnabled(app, kind, true);

  expect(app.services.notifications.getPermissionRequestCounts()).toEqual({
    notifications: 1,
    exactAlarms,
  });
});

describe('the timer alert', () => {
  async function launchWithTimer(preferences: object = { timerAlertEnabled: true }) {
    const app = await launchApp({ preferences, ownActivityCount: 1, time: '2027-01-09T15:00Z' });
    await startTimer(app, { ...app.getActivity('own-1'), durationLabel: '5 min' });
    await flushPromises();
    return app;
  }

  test('is off by default', async () => {
    expect((await readSchedule(await launchWithTimer({}))).timer).toBeNull();
  });

  test('is scheduled for the end of the timer', async () => {
    const app = await launchWithTimer();

    expect((await readSchedule(app)).timer).toBe(Date.parse('2027-01-09T15:05Z'));
  });

  test.each<[string, (app: TestApp) => Promise<unknown>]>([
    ['a pause', (app) => setTimerPaused(app, true)],
    ['a completion', (app) => completeActivity(app, app.getActivity('own-1'))],
    ['clearing the current activity', clearCurrentActivity],
    ['replacing the current activity', (app) => setCurrentActivity(app, 'core-main-01')],
    ['hiding the activity', (app) => hideActivity(app, 'own-1')],
    ['its toggle', (app) => setNotificationEnabled(app, 'timer', false)],
  ])('is cancelled by %s', async (_name, runAction) => {
    const app = await launchWithTimer();

    await runAction(app);

    expect((await readSchedule(app)).timer).toBeNull();
  });

  test('is postponed by the length of a pause', async () => {
    const app = await launchWithTimer();
    await setTimerPaused(app, true);

    app.services.device.advanceTime({ minutes: 10 });
    await setTimerPaused(app, false);

    expect((await readSchedule(app)).timer).toBe(Date.parse('2027-01-09T15:15Z'));
  });

  test('is not scheduled again after the timer has ended', async () => {
    const app = await launchWithTimer();

    app.services.device.advanceTime({ minutes: 10 });
    await moveToForeground(app);

    expect((await readSchedule(app)).timer).toBeNull();
  });
});
