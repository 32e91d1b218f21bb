import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  type DailyTriggerInput,
  type DateTriggerInput,
  getPermissionsAsync,
  type NotificationBehavior,
  type NotificationContentInput,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { DateTime } from 'luxon';
import { Linking, Platform } from 'react-native';

import type { NotificationKind, NotificationService } from '@/domain/services/notification-service';

import { addTapListener } from './notification-taps';

// Each NotificationKind is also the request identifier and the Android channel id.
const CONTENT_BY_KIND: Record<NotificationKind, NotificationContentInput> = {
  reminder: {
    title: 'The menu is open',
    body: 'There’s something small here, if you fancy it.',
    sound: true,
  },
  timer: {
    title: 'Your timer has finished',
    body: 'Stop here or carry on. Either is fine.',
    sound: true,
  },
};

const FOREGROUND_BEHAVIOR: NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner when shouldPlaySound is false.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync('reminder', {
    name: 'Daily reminder',
    importance: AndroidImportance.DEFAULT,
    showBadge: false,
  });
  await setNotificationChannelAsync('timer', {
    name: 'Timer',
    importance: AndroidImportance.HIGH,
    showBadge: false,
  });
}

async function requestPermission(): Promise<boolean> {
  // Android 13 and later show the permission prompt only once a channel exists.
  await createAndroidChannels();
  const response = await requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowBadge: false },
  });
  // On Android 13 and later, response.granted can be true while notifications are disabled.
  return response.status === 'granted';
}

async function scheduleNotification(
  kind: NotificationKind,
  trigger: DailyTriggerInput | DateTriggerInput,
): Promise<void> {
  // Android 12 and earlier grant the permission without a call to requestPermission.
  await createAndroidChannels();
  await scheduleNotificationAsync({
    identifier: kind,
    content: CONTENT_BY_KIND[kind],
    trigger: { ...trigger, channelId: kind },
  });
}

function scheduleDailyReminder(timeOfDay: string): Promise<void> {
  // Parsed in UTC, because a local daylight saving transition can skip timeOfDay.
  const { hour, minute } = DateTime.fromISO(timeOfDay, { zone: 'utc' });
  const type = SchedulableTriggerInputTypes.DAILY;
  return scheduleNotification('reminder', { type, hour, minute });
}

function scheduleTimerAlert(timestamp: number): Promise<void> {
  // iOS rejects a trigger date in the past.
  if (timestamp <= Date.now()) return cancelScheduledNotificationAsync('timer');
  // iOS truncates the date to whole seconds, which would deliver the alert before timestamp.
  const date = Math.ceil(timestamp / 1000) * 1000;
  const type = SchedulableTriggerInputTypes.DATE;
  // Some Android builds defer the default delivery by minutes.
  return scheduleNotification('timer', { type, date, delivery: 'alarmClock' });
}

export function createNotificationService(): NotificationService {
  // Without a handler, a notification that arrives in the foreground is discarded.
  setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: async () => (await getPermissionsAsync()).status,
    requestPermission,
    requestExactAlarmPermission: async () => {
      // The result is unused: after a refusal, the library schedules an inexact alarm.
      await requestExactAlarmPermissionsAsync();
    },
    scheduleDailyReminder,
    scheduleTimerAlert,
    cancelNotification: (kind) => cancelScheduledNotificationAsync(kind),
    addTapListener,
    openSystemSettings: () => Linking.openSettings(),
  };
}
