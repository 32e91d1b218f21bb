import type { AppState } from '../app-state';
import { selectCurrentActivity } from './activity-selectors';
import { selectPreferences, selectProfile } from './profile-selectors';

/** The "HH:mm" at which the daily reminder is due, or null if it is off. */
export function selectReminderTime(state: AppState): string | null {
  const { reminderEnabled, reminderTime } = selectProfile(state);
  return reminderEnabled ? reminderTime : null;
}

/** The end of the running timer, or null if there is none or the alert is off. */
export function selectTimerAlertTimestamp(state: AppState): number | null {
  if (!selectPreferences(state).timerAlertEnabled) return null;
  const timer = selectCurrentActivity(state)?.timer;
  return timer?.status === 'running' ? Date.parse(timer.endsAt) : null;
}
