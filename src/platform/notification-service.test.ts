import * as ExpoNotifications from 'expo-notifications';
import { Settings } from 'luxon';
import { Linking, Platform } from 'react-native';

import { createNotificationService } from './notification-service';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DAILY: 'daily', DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestExactAlarmPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);
const CURRENT_TIMESTAMP = Date.parse('2027-03-28T00:00:00Z');

function mockPermission(permission: object) {
  const response = permission as ExpoNotifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(response);
  library.requestPermissionsAsync.mockResolvedValue(response);
}

function getScheduledRequests() {
  return library.scheduleNotificationAsync.mock.calls.map(([request]) => request);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: CURRENT_TIMESTAMP });
  mockPermission({ status: 'granted', granted: true });
});

afterEach(() => {
  jest.restoreAllMocks();
  Settings.defaultZone = 'system';
});

describe('permissions', () => {
  test('reports a granted permission', async () => {
    expect(await createNotificationService().getPermission()).toBe('granted');
  });

  test('reports no permission when status is denied although granted is true', async () => {
    mockPermission({ status: 'denied', granted: true });

    expect(await createNotificationService().getPermission()).toBe('denied');
  });

  test('reports a refusal when the system cannot ask again', async () => {
    mockPermission({ status: 'denied', canAskAgain: false });

    expect(await createNotificationService().requestPermission()).toBe(false);
  });

  test('creates the Android channels before requesting permission', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotificationService().requestPermission();

    const channelCallIndex = library.setNotificationChannelAsync.mock.invocationCallOrder.at(-1);
    const [requestCallIndex] = library.requestPermissionsAsync.mock.invocationCallOrder;
    expect(channelCallIndex).toBeLessThan(requestCallIndex!);
  });

  test('does not request the badge permission', async () => {
    await createNotificationService().requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
  });

  test('requests exact alarms in requestExactAlarmPermission', async () => {
    await createNotificationService().requestExactAlarmPermission();

    expect(library.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  test('requests exact alarms in no other method', async () => {
    const service = createNotificationService();

    await service.requestPermission();
    await service.scheduleDailyReminder('18:00');
    await service.scheduleTimerAlert(CURRENT_TIMESTAMP + 60_000);

    expect(library.requestExactAlarmPermissionsAsync).not.toHaveBeenCalled();
  });

  test('opens the system settings of the app', async () => {
    await createNotificationService().openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('scheduling', () => {
  test('schedules the reminder with a daily trigger', async () => {
    await createNotificationService().scheduleDailyReminder('08:05');

    expect(getScheduledRequests()).toMatchObject([
      { trigger: { type: 'daily', hour: 8, minute: 5, channelId: 'reminder' } },
    ]);
  });

  test('reschedules an unchanged reminder under the same identifier', async () => {
    const service = createNotificationService();

    await service.scheduleDailyReminder('18:00');
    await service.scheduleDailyReminder('18:00');

    const identifiers = getScheduledRequests().map(({ identifier }) => identifier);
    expect(identifiers).toEqual(['reminder', 'reminder']);
  });

  test('keeps a reminder time that daylight saving skips on the current date', async () => {
    Settings.defaultZone = 'Europe/London';

    await createNotificationService().scheduleDailyReminder('01:30');

    expect(getScheduledRequests()).toMatchObject([{ trigger: { hour: 1, minute: 30 } }]);
  });

  test('creates the Android channels without badges when it schedules', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await createNotificationService().scheduleDailyReminder('18:00');

    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject([
      ['reminder', { showBadge: false }],
      ['timer', { showBadge: false }],
    ]);
  });

  test('schedules the timer alert at the timestamp rounded up to a second', async () => {
    await createNotificationService().scheduleTimerAlert(CURRENT_TIMESTAMP + 59_200);

    expect(getScheduledRequests()).toMatchObject([
      { identifier: 'timer', trigger: { type: 'date', date: CURRENT_TIMESTAMP + 60_000 } },
    ]);
  });

  test('cancels the timer alert when the timestamp has passed', async () => {
    await createNotificationService().scheduleTimerAlert(CURRENT_TIMESTAMP);

    expect(getScheduledRequests()).toEqual([]);
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer');
  });

  test.each(['reminder', 'timer'] as const)('cancels only the %s notification', async (kind) => {
    await createNotificationService().cancelNotification(kind);

    expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([[kind]]);
  });

  test('presents a notification that arrives in the foreground', async () => {
    createNotificationService();
    const [handler] = library.setNotificationHandler.mock.lastCall!;

    const behavior = await handler?.handleNotification({} as ExpoNotifications.Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldSetBadge: false });
  });
});
