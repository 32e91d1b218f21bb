import { loadCatalogue } from '@/catalogue/load-catalogue';
import type { Activity } from '@/domain/activity';
import type { Pack } from '@/domain/catalogue';
import { sumPoints } from '@/domain/completion';
import { toLocalTime, type LocalTime } from '@/domain/local-time';
import { toActivity } from '@/domain/own-activity';
import { FREE_PACK_LIMIT, getPackAccess } from '@/domain/pack-access';
import { DAILY_PICK_LIMIT } from '@/domain/pick';
import { POINTS_PER_COMPLETION } from '@/domain/points';
import { createProfile } from '@/domain/profile';
import type { Completion, OwnActivity, Preferences, Profile } from '@/domain/record-schemas';
import { DEFAULT_PREFERENCES, type Records } from '@/domain/records';
import { putRecord, type RecordChange } from '@/domain/tables';
import type { DateTime } from 'luxon';

import { createSeedCompletions, getRequiredCompletionCount } from './seed-history';

export type SeedOptions = {
  /** false seeds nothing, as on a fresh install. Defaults to true. */
  isOnboardingDone?: boolean;
  isPremium?: boolean;
  /** Defaults to the fewest completions that earn earnedPackCount packs. */
  completionCount?: number;
  /** Defaults to the number that completionCount earns, within the tier's limit. */
  earnedPackCount?: number;
  /** The activities that the completions cycle through. Defaults to the core activities. */
  completedActivityIds?: string[];
  usedPickCount?: number;
  /** Generates activities with the ids own-1, own-2 and so on. */
  ownActivityCount?: number;
  ownActivities?: Omit<OwnActivity, 'createdAt'>[];
  favouriteIds?: string[];
  hiddenActivityIds?: string[];
  hiddenPackIds?: string[];
  profile?: Partial<Pick<Profile, 'nextPackId' | 'reminderEnabled' | 'reminderTime'>>;
  preferences?: Partial<Preferences>;
  /** Must not repeat a row that another option creates. */
  createExtraRecords?: (now: LocalTime) => RecordChange[];
};

const OWN_ACTIVITY_COURSES = ['starter', 'main', 'dessert', 'amuse'] as const;

/** Old enough that no seeded own activity is marked as new. */
const RECORD_AGE = { days: 7 };

function createOwnActivities(options: SeedOptions, createdAt: string): OwnActivity[] {
  const generatedActivities = Array.from({ length: options.ownActivityCount ?? 0 }, (_, index) => ({
    id: `own-${index + 1}`,
    title: `Water plant number ${index + 1}`,
    instructions: 'Fill a glass and pour it slowly onto the soil.',
    course: OWN_ACTIVITY_COURSES[index % OWN_ACTIVITY_COURSES.length] ?? 'starter',
    durationLabel: '5 min',
  }));
  return [...generatedActivities, ...(options.ownActivities ?? [])].map((activity) => ({
    ...activity,
    createdAt,
  }));
}

/** Earns packs in order, each at the completion that reaches its cost. */
function createPackStates(
  { earnedPackCount, isPremium = false }: SeedOptions,
  packs: Pack[],
  completions: Completion[],
): Records['packStates'] {
  const packLimit = earnedPackCount ?? (isPremium ? packs.length : FREE_PACK_LIMIT);
  const packStates = packs.slice(0, packLimit).flatMap((pack, index) => {
    const unlockIndex = index + 1;
    const unlockedAt = completions[getRequiredCompletionCount(unlockIndex) - 1]?.completedAt;
    const wasAlreadyAvailable = isPremium || unlockIndex > FREE_PACK_LIMIT;
    return unlockedAt ? { packId: pack.id, unlockedAt, unlockIndex, wasAlreadyAvailable } : [];
  });
  if (earnedPackCount !== undefined && packStates.length < earnedPackCount) {
    throw new Error(
      `completionCount ${completions.length} is too low for earnedPackCount ${earnedPackCount}`,
    );
  }
  return new Map(packStates.map((packState) => [packState.packId, packState]));
}

function createPickUsageRows(
  count: number,
  activities: Activity[],
  now: LocalTime,
): RecordChange[] {
  if (count === 0) return [];
  const activityIds = activities.slice(0, Math.min(count, DAILY_PICK_LIMIT)).map(({ id }) => id);
  return [putRecord('pickUsage', { localDate: now.localDate, count, activityIds })];
}

function createCustomisationRows(options: SeedOptions, isoTimestamp: string): RecordChange[] {
  const { favouriteIds = [], hiddenActivityIds = [], hiddenPackIds = [], preferences } = options;
  return [
    ...favouriteIds.map((activityId) =>
      putRecord('favourites', { activityId, addedAt: isoTimestamp }),
    ),
    ...hiddenActivityIds.map((activityId) =>
      putRecord('hiddenActivities', { activityId, hiddenAt: isoTimestamp }),
    ),
    ...hiddenPackIds.map((packId) => putRecord('hiddenPacks', { packId, hiddenAt: isoTimestamp })),
    ...(preferences ? [putRecord('preferences', { ...DEFAULT_PREFERENCES, ...preferences })] : []),
  ];
}

/** Every row of a consistent database: points, packs and the target follow from the completions. */
export function createSeedRows(options: SeedOptions, currentTime: DateTime<true>): RecordChange[] {
  const { isOnboardingDone = true, isPremium = false, completedActivityIds } = options;
  if (!isOnboardingDone) return [];

  const { version, packs, activities } = loadCatalogue();
  const now = toLocalTime(currentTime);
  const recordTime = toLocalTime(currentTime.minus(RECORD_AGE));
  const ownActivities = createOwnActivities(options, recordTime.isoTimestamp);
  const coreActivities = activities.filter(({ packId, specialMonth }) => !packId && !specialMonth);
  const completedActivities = completedActivityIds
    ? [...activities, ...ownActivities.map(toActivity)].filter(({ id }) =>
        completedActivityIds.includes(id),
      )
    : coreActivities;
  const completions = createSeedCompletions(
    options.completionCount ?? getRequiredCompletionCount(options.earnedPackCount ?? 0),
    completedActivities,
    currentTime,
  );
  const packStates = createPackStates(options, packs, completions);
  const { targetPack } = getPackAccess(packs, packStates, isPremium, null);

  return [
    putRecord('profile', {
      ...createProfile('seed-profile', recordTime, targetPack?.id ?? null),
      points: sumPoints(completions),
      pointsAtLastUnlock: getRequiredCompletionCount(packStates.size) * POINTS_PER_COMPLETION,
      isPremium,
      ...options.profile,
    }),
    putRecord('catalogueMeta', { version, loadedAt: recordTime.isoTimestamp }),
    ...[...packStates.values()].map((packState) => putRecord('packStates', packState)),
    ...ownActivities.map((activity) => putRecord('ownActivities', activity)),
    ...completions.map((completion) => putRecord('completions', completion)),
    ...createPickUsageRows(options.usedPickCount ?? 0, coreActivities, now),
    ...createCustomisationRows(options, recordTime.isoTimestamp),
    ...(options.createExtraRecords?.(now) ?? []),
  ];
}
