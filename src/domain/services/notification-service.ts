import type { Unsubscribe } from './unsubscribe';

export type NotificationKind = 'reminder' | 'timer';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** Scheduling replaces the pending notification of the same kind. */
export type NotificationService = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<boolean>;
  /** Asks for exact alarms on Android versions that restrict them. Elsewhere it does nothing. */
  requestExactAlarmPermission(): Promise<void>;
  /** timeOfDay is "HH:mm" in the device's time zone. */
  scheduleDailyReminder(timeOfDay: string): Promise<void>;
  /** timestamp is in milliseconds since the Unix epoch. */
  scheduleTimerAlert(timestamp: number): Promise<void>;
  cancelNotification(kind: NotificationKind): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  addTapListener(listener: (kind: NotificationKind) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
};
