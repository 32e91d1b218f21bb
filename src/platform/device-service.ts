import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { DateTime } from 'luxon';
import { AppState } from 'react-native';

import type { DeviceService, HapticKind } from '@/domain/services/device-service';
import type { Unsubscribe } from '@/domain/services/unsubscribe';

import { readDeviceTimeZone } from './time-zone';

/** Haptics and wake locks are optional effects, and the user cannot act on their failure. */
function ignoreRejection(promise: Promise<void>): void {
  promise.catch(() => {});
}

function playHaptic(kind: HapticKind): void {
  ignoreRejection(
    kind === 'success'
      ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
      : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  );
}

function acquireWakeLock(): () => void {
  // With a shared tag, releasing one lock would release every overlapping lock.
  const tag = randomUUID();
  ignoreRejection(activateKeepAwakeAsync(tag));
  return () => ignoreRejection(deactivateKeepAwake(tag));
}

function addForegroundListener(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}

export function createDeviceService(): DeviceService {
  let zone = readDeviceTimeZone();
  // Registered before any caller's listener, so that those listeners observe the new zone.
  addForegroundListener(() => {
    zone = readDeviceTimeZone();
  });

  return {
    // readDeviceTimeZone returns only valid zones, which luxon's types cannot infer.
    getCurrentTime: () => DateTime.local({ zone }) as DateTime<true>,
    is24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
    getRegionCode: () => getLocales()[0].regionCode,
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    getRandomNumber: () => Math.random(),
    createId: () => randomUUID(),
    logError: (error) => console.warn(error),
    playHaptic,
    acquireWakeLock,
    addForegroundListener,
  };
}
