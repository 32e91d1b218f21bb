import { DateTime, type DurationLike } from 'luxon';

import type { DeviceService, HapticKind } from '@/domain/services/device-service';

import { startFakeStopwatch } from './fake-timers';
import { createEventEmitter } from '../../dev/fakes/event-emitter';

export type DeviceOptions = {
  /** An ISO 8601 time, interpreted in timeZone unless it has an offset. */
  time?: string;
  timeZone?: string;
  locale?: string;
  regionCode?: string | null;
  is24HourClock?: boolean;
};

/** A linear congruential generator with the constants of Numerical Recipes. */
function createRandomGenerator(seed: number) {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** The clock moves only through advanceTime and Jest's fake timers. */
export function createTestDevice({
  time = '2027-01-09T15:00',
  timeZone = 'Europe/London',
  locale = 'en-GB',
  regionCode = 'GB',
  is24HourClock = true,
}: DeviceOptions = {}) {
  const getFakeElapsedMs = startFakeStopwatch();
  const foregroundEvents = createEventEmitter();
  const playedHaptics: HapticKind[] = [];
  let zone = timeZone;
  let baseTimestamp = 0;
  let idCount = 0;
  let wakeLockCount = 0;

  function getCurrentTime() {
    const timestamp = baseTimestamp + getFakeElapsedMs();
    return DateTime.fromMillis(timestamp, { zone, locale }) as DateTime<true>;
  }

  function setCurrentTime(dateTime: DateTime) {
    if (!dateTime.isValid) throw new Error(`Invalid test time: ${dateTime.invalidExplanation}`);
    baseTimestamp = dateTime.toMillis() - getFakeElapsedMs();
  }

  setCurrentTime(DateTime.fromISO(time, { zone }));

  const service: DeviceService = {
    getCurrentTime,
    is24HourClock: () => is24HourClock,
    getRegionCode: () => regionCode,
    getAppVersion: () => '1.0.0',
    getRandomNumber: createRandomGenerator(1),
    createId: () => `id-${String(++idCount).padStart(6, '0')}`,
    logError: () => {},
    playHaptic: (kind) => void playedHaptics.push(kind),
    acquireWakeLock() {
      wakeLockCount += 1;
      return () => void (wakeLockCount -= 1);
    },
    addForegroundListener: foregroundEvents.addListener,
  };

  return {
    ...service,
    playedHaptics,
    getWakeLockCount: () => wakeLockCount,
    /** Fires no timeout, as when the app is in the background. */
    advanceTime: (duration: DurationLike) => setCurrentTime(getCurrentTime().plus(duration)),
    setTimeZone(newZone: string) {
      zone = newZone;
    },
    emitForeground: () => foregroundEvents.emitEvent(),
  };
}
