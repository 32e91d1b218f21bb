import type { Activity } from '@/domain/activity';
import { createCompletion } from '@/domain/completion';
import { MINUTE_MS, toLocalTime } from '@/domain/local-time';
import { getUnlockProgress } from '@/domain/points';
import type { Completion } from '@/domain/record-schemas';
import { DEFAULT_PROFILE } from '@/domain/records';
import type { DateTime } from 'luxon';

/** The age in days of each of the newest completions. Older ones follow at a constant rate. */
const RECENT_DAY_OFFSETS = [0, 0, 1, 3, 3, 4, 6, 6];
const RECENT_DAY_COUNT = 7;
const DAILY_COMPLETION_COUNT = 6;

const MAX_INTERVAL_MS = 97 * MINUTE_MS;

/** A prime, so that consecutive completions vary in course and every activity is reached. */
const ACTIVITY_INDEX_STEP = 17;

function getDayOffset(index: number): number {
  const olderIndex = index - RECENT_DAY_OFFSETS.length;
  return (
    RECENT_DAY_OFFSETS[index] ?? RECENT_DAY_COUNT + Math.floor(olderIndex / DAILY_COMPLETION_COUNT)
  );
}

/** Newest first. None is later than now, and each stays within its own calendar day. */
function createCompletionTimes(count: number, now: DateTime<true>): DateTime<true>[] {
  const times: DateTime<true>[] = [];
  while (times.length < count) {
    const dayOffset = getDayOffset(times.length);
    const evening = { hour: 20, minute: (dayOffset * 23) % 60 };
    let time = dayOffset === 0 ? now : now.minus({ days: dayOffset }).set(evening);
    const elapsedMs = time.toMillis() - time.startOf('day').toMillis();
    const intervalMs = Math.min(MAX_INTERVAL_MS, Math.floor(elapsedMs / DAILY_COMPLETION_COUNT));
    while (times.length < count && getDayOffset(times.length) === dayOffset) {
      time = time.minus(intervalMs);
      times.push(time);
    }
  }
  return times;
}

/** Has the length of the UUIDs that the app generates, so that stored sizes are realistic. */
export function getSeedCompletionId(index: number): string {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Oldest first. activities must not be empty. */
export function createSeedCompletions(
  count: number,
  activities: Activity[],
  now: DateTime<true>,
): Completion[] {
  return createCompletionTimes(count, now)
    .reverse()
    .map((time, index) => {
      const activity = activities[(index * ACTIVITY_INDEX_STEP) % activities.length];
      if (!activity) throw new Error(`Cannot seed ${count} completions: activities is empty`);
      return createCompletion(getSeedCompletionId(index), activity, toLocalTime(time));
    });
}

/** The number of completions with which a new user earns packCount packs. */
export function getRequiredCompletionCount(packCount: number): number {
  if (packCount === 0) return 0;
  const { remainingCompletionCount } = getUnlockProgress(DEFAULT_PROFILE, packCount - 1);
  return getRequiredCompletionCount(packCount - 1) + remainingCompletionCount;
}
