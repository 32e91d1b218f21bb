import type { Activity } from './activity';
import { getProfile, getSingleton, type Records } from './records';
import { deleteRecord, putRecord, type RecordChange } from './tables';

export const DAILY_PICK_LIMIT = 5;

const RECENT_PICK_COUNT = 3;

/** Other dates are retained because travel or a clock change can return to one. */
const RETAINED_DATE_COUNT = 7;

/** Returns null for Premium, which has no limit. */
export function getRemainingPickCount(records: Records, localDate: string): number | null {
  if (getProfile(records).isPremium) return null;
  return Math.max(0, DAILY_PICK_LIMIT - (records.pickUsage.get(localDate)?.count ?? 0));
}

export function getRecentPickIds(records: Records): string[] {
  return getSingleton(records.recentPicks)?.activityIds ?? [];
}

/** randomNumber is in [0, 1). Returns undefined if eligibleActivities is empty. */
export function drawActivity(
  eligibleActivities: Activity[],
  recentPickIds: string[],
  randomNumber: number,
): Activity | undefined {
  const candidates =
    eligibleActivities.length > RECENT_PICK_COUNT
      ? eligibleActivities.filter((activity) => !recentPickIds.includes(activity.id))
      : eligibleActivities;
  return candidates[Math.floor(randomNumber * candidates.length)];
}

export function planPick(records: Records, activityId: string, localDate: string): RecordChange[] {
  const usage = records.pickUsage.get(localDate) ?? { count: 0, activityIds: [] };
  const otherDates = [...records.pickUsage.keys()].filter((date) => date !== localDate).sort();
  return [
    putRecord('pickUsage', {
      localDate,
      count: usage.count + 1,
      activityIds: [...usage.activityIds, activityId].slice(-DAILY_PICK_LIMIT),
    }),
    putRecord('recentPicks', {
      activityIds: [...getRecentPickIds(records), activityId].slice(-RECENT_PICK_COUNT),
    }),
    ...otherDates.slice(0, -RETAINED_DATE_COUNT).map((date) => deleteRecord('pickUsage', date)),
  ];
}
