import { patchPreferences, patchProfile } from '@/domain/records';
import type { NotificationKind } from '@/domain/services/notification-service';

import type { AppContext } from '../app-context';
import { refreshTime } from './device-actions';
import { reportFailure, showMessage } from './message-actions';
import { saveChanges } from './run-action';
import { selectReminderTime, selectTimerAlertTimestamp } from '../selectors/notification-selectors';

const FAILURE_TEXT = 'Your phone couldn’t update that notification. Please try again.';
const NOT_REQUESTED_TEXT = 'Notifications are off on this phone until you switch them on again.';

function setPermissionDenied(app: AppContext, kind: NotificationKind): void {
  app.store.setState((state) => ({
    deniedNotifications: [...new Set([...state.deniedNotifications, kind])],
  }));
}

function saveEnabledState(
  app: AppContext,
  kind: NotificationKind,
  isEnabled: boolean,
): Promise<boolean> {
  return saveChanges(app, (records) => [
    kind === 'reminder'
      ? patchProfile(records, { reminderEnabled: isEnabled })
      : patchPreferences(records, { timerAlertEnabled: isEnabled }),
  ]);
}

/** Calls schedule if the permission allows it. The toggle turns off unless that succeeds. */
async function scheduleOrDisable(
  app: AppContext,
  kind: NotificationKind,
  schedule: () => Promise<void>,
): Promise<void> {
  const permission = await app.services.notifications.getPermission();
  if (permission === 'denied') setPermissionDenied(app, kind);
  // A restored backup can enable a notification on a phone that has never been asked.
  if (permission === 'undetermined') showMessage(app, NOT_REQUESTED_TEXT);
  const isScheduled =
    permission === 'granted' && (await reportFailure(app, FAILURE_TEXT, schedule())) !== null;
  if (!isScheduled) await saveEnabledState(app, kind, false);
}

/** Tasks run in order and read the state when they start, so the latest state always wins. */
async function runNotificationTask(app: AppContext, task: () => Promise<void>): Promise<void> {
  await reportFailure(app, FAILURE_TEXT, app.enqueueNotificationTask(task));
}

/** Makes the system's schedule match the profile. The lifecycle calls it on every change. */
export function reconcileReminder(app: AppContext): Promise<void> {
  const { notifications } = app.services;
  return runNotificationTask(app, () => {
    const timeOfDay = selectReminderTime(app.store.getState());
    return timeOfDay === null
      ? notifications.cancelNotification('reminder')
      : scheduleOrDisable(app, 'reminder', () => notifications.scheduleDailyReminder(timeOfDay));
  });
}

/** Makes the system's schedule match the timer. The lifecycle calls it on every change. */
export function reconcileTimerAlert(app: AppContext): Promise<void> {
  const { notifications } = app.services;
  return runNotificationTask(app, () => {
    const timestamp = selectTimerAlertTimestamp(app.store.getState());
    return timestamp === null || timestamp <= refreshTime(app).timestamp
      ? notifications.cancelNotification('timer')
      : scheduleOrDisable(app, 'timer', () => notifications.scheduleTimerAlert(timestamp));
  });
}

/** Removes the denied note once the user has granted the permission in the system settings. */
export function reconcileDeniedNotifications(app: AppContext): Promise<void> {
  return runNotificationTask(app, async () => {
    if (app.store.getState().deniedNotifications.length === 0) return;
    const permission = await app.services.notifications.getPermission();
    if (permission === 'granted') app.store.setState({ deniedNotifications: [] });
  });
}

async function enableNotification(app: AppContext, kind: NotificationKind): Promise<void> {
  const { notifications } = app.services;
  if (!(await notifications.requestPermission())) {
    setPermissionDenied(app, kind);
    return;
  }
  app.store.setState({ deniedNotifications: [] });
  const isSaved = await saveEnabledState(app, kind, true);
  if (isSaved && kind === 'timer') await notifications.requestExactAlarmPermission();
}

/** The only action that requests a system permission. */
export async function setNotificationEnabled(
  app: AppContext,
  kind: NotificationKind,
  isEnabled: boolean,
): Promise<void> {
  if (isEnabled) await reportFailure(app, FAILURE_TEXT, enableNotification(app, kind));
  else await saveEnabledState(app, kind, false);
}

export function setReminderTime(app: AppContext, reminderTime: string): Promise<boolean> {
  return saveChanges(app, (records) => [patchProfile(records, { reminderTime })]);
}

export async function openSystemSettings(app: AppContext): Promise<void> {
  await reportFailure(
    app,
    'Your phone’s settings didn’t open from here.',
    app.services.notifications.openSystemSettings(),
  );
}
