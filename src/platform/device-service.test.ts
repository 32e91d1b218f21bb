import { impactAsync, notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { type Calendar, getCalendars } from 'expo-localization';
import { SystemZone } from 'luxon';
import { AppState, type AppStateStatus } from 'react-native';

import { createDeviceService } from './device-service';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-localization');

function mockCalendar(calendar: Partial<Calendar>) {
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

function emitAppState(appState: AppStateStatus) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(appState);
}

/** Jest does not deliver unhandledRejection events to tests, so they assert on catchSpy. */
function createRejection() {
  const promise = Promise.reject(new Error('Unavailable'));
  return { promise, catchSpy: jest.spyOn(promise, 'catch') };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse('2027-03-28T00:30:00Z') });
  mockCalendar({ timeZone: 'America/Los_Angeles' });
  jest.mocked(impactAsync).mockResolvedValue();
  jest.mocked(notificationAsync).mockResolvedValue();
  jest.mocked(activateKeepAwakeAsync).mockResolvedValue();
  jest.mocked(deactivateKeepAwake).mockResolvedValue();
});

describe('getCurrentTime', () => {
  test('uses the zone of the operating system instead of the JavaScript engine', () => {
    expect(createDeviceService().getCurrentTime().toISO()).toBe('2027-03-27T17:30:00.000-07:00');
  });

  test('uses a changed zone by the time a foreground listener runs', () => {
    const device = createDeviceService();
    const listener = jest.fn(() => device.getCurrentTime().zoneName);
    device.addForegroundListener(listener);

    mockCalendar({ timeZone: 'Asia/Tokyo' });
    emitAppState('active');

    expect(listener).toHaveReturnedWith('Asia/Tokyo');
  });

  test('follows a daylight saving transition while the app stays open', () => {
    mockCalendar({ timeZone: 'Europe/London' });
    const device = createDeviceService();

    jest.setSystemTime(Date.parse('2027-03-28T01:30:00Z'));

    expect(device.getCurrentTime().toISO()).toBe('2027-03-28T02:30:00.000+01:00');
  });

  test.each(['Unknown/Zone', null])('uses the engine zone when the name is %s', (timeZone) => {
    mockCalendar({ timeZone });

    expect(createDeviceService().getCurrentTime().zone).toBe(SystemZone.instance);
  });

  test('does not read the zone on each call', () => {
    const device = createDeviceService();
    jest.mocked(getCalendars).mockClear();

    device.getCurrentTime();

    expect(getCalendars).not.toHaveBeenCalled();
  });
});

test.each([true, false])('reports uses24hourClock when it is %s', (uses24hourClock) => {
  mockCalendar({ uses24hourClock });

  expect(createDeviceService().is24HourClock()).toBe(uses24hourClock);
});

test.each(['background', 'inactive'] as const)('skips foreground listeners on %s', (appState) => {
  const listener = jest.fn();
  createDeviceService().addForegroundListener(listener);

  emitAppState(appState);

  expect(listener).not.toHaveBeenCalled();
});

test.each([
  ['light', impactAsync],
  ['success', notificationAsync],
] as const)('plays the %s haptic', (kind, expectedFunction) => {
  createDeviceService().playHaptic(kind);

  expect(expectedFunction).toHaveBeenCalledWith(kind);
});

test('handles the rejection of a haptic', () => {
  const { promise, catchSpy } = createRejection();
  jest.mocked(impactAsync).mockReturnValue(promise);

  createDeviceService().playHaptic('light');

  expect(catchSpy).toHaveBeenCalled();
});

test('releases one of two overlapping wake locks', () => {
  const device = createDeviceService();
  const releaseFirstLock = device.acquireWakeLock();
  device.acquireWakeLock();
  const [firstTag, secondTag] = jest.mocked(activateKeepAwakeAsync).mock.calls.flat();

  releaseFirstLock();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(firstTag);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(secondTag);
});

test.each([
  ['activation', activateKeepAwakeAsync],
  ['release', deactivateKeepAwake],
])('handles the rejection of a wake lock %s', (_operation, libraryFunction) => {
  const { promise, catchSpy } = createRejection();
  jest.mocked(libraryFunction).mockReturnValue(promise);

  const releaseLock = createDeviceService().acquireWakeLock();
  releaseLock();

  expect(catchSpy).toHaveBeenCalled();
});
