import type {
  NotificationKind,
  NotificationPermission,
  NotificationService,
} from '@/domain/services/notification-service';

import { createEventEmitter } from './event-emitter';

/** reminder is "HH:mm". timer is in milliseconds since the Unix epoch. */
type Schedule = { reminder: string | null; timer: number | null };

type RequestCounts = { notifications: number; exactAlarms: number };

export type FakeNotifications = NotificationService & {
  setPermission(permission: NotificationPermission): void;
  getPermissionRequestCounts(): RequestCounts;
  getSchedule(): Schedule;
  emitTap(kind: NotificationKind): void;
};

export function createFakeNotifications(
  initialPermission: NotificationPermission,
): FakeNotifications {
  const tapEvents = createEventEmitter<NotificationKind>();
  const schedule: Schedule = { reminder: null, timer: null };
  const requestCounts: RequestCounts = { notifications: 0, exactAlarms: 0 };
  let permission = initialPermission;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      requestCounts.notifications += 1;
      if (permission === 'undetermined') permission = 'granted';
      return permission === 'granted';
    },
    async requestExactAlarmPermission() {
      requestCounts.exactAlarms += 1;
    },
    async scheduleDailyReminder(timeOfDay) {
      schedule.reminder = timeOfDay;
    },
    async scheduleTimerAlert(timestamp) {
      schedule.timer = timestamp;
    },
    async cancelNotification(kind) {
      schedule[kind] = null;
    },
    addTapListener: tapEvents.addListener,
    openSystemSettings: async () => {},

    setPermission(newPermission) {
      permission = newPermission;
    },
    getPermissionRequestCounts: () => ({ ...requestCounts }),
    getSchedule: () => ({ ...schedule }),
    emitTap: tapEvents.emitEvent,
  };
}
