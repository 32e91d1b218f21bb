import { DAY_MS, isWithinDuration, type LocalTime } from './local-time';
import type { CurrentActivity } from './record-schemas';
import { getSingleton, type Records } from './records';
import { deleteRecord, type RecordChange } from './tables';

const CURRENT_ACTIVITY_LIFETIME_MS = DAY_MS;

/** Returns null if no activity is current or the record has expired. */
export function getCurrentActivity(records: Records, now: LocalTime): CurrentActivity | null {
  const current = getSingleton(records.currentActivity);
  return current && isWithinDuration(current.startedAt, now, CURRENT_ACTIVITY_LIFETIME_MS)
    ? current
    : null;
}

/** Returns no change unless activityId is the current activity. */
export function planCurrentActivityRemoval(records: Records, activityId: string): RecordChange[] {
  const isCurrent = getSingleton(records.currentActivity)?.activityId === activityId;
  return isCurrent ? [deleteRecord('currentActivity')] : [];
}
