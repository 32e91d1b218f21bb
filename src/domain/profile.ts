import { sumPoints } from './completion';
import type { LocalTime } from './local-time';
import type { Completion, Profile } from './record-schemas';
import { DEFAULT_PROFILE, type Records } from './records';

export function createProfile(id: string, now: LocalTime, nextPackId: string | null): Profile {
  return { ...DEFAULT_PROFILE, id, createdAt: now.isoTimestamp, nextPackId, onboardingDone: true };
}

/** Derives points and pointsAtLastUnlock from the other records. The remaining fields are reset. */
export function rebuildProfile(
  id: string,
  now: LocalTime,
  records: Records,
  completions: Completion[],
): Profile {
  const unlockTimes = [...records.packStates.values()].map((state) => state.unlockedAt).sort();
  const lastUnlockedAt = unlockTimes.at(-1) ?? '';
  return {
    ...createProfile(id, now, null),
    points: sumPoints(completions),
    pointsAtLastUnlock: sumPoints(
      completions.filter(({ completedAt }) => completedAt <= lastUnlockedAt),
    ),
  };
}
