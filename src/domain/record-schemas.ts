import * as v from 'valibot';

import { ACTIVITY_FIELDS, LOCATIONS, REQUIREMENTS } from './activity';
import {
  CountSchema,
  CourseSchema,
  IdSchema,
  IsoTimestampSchema,
  LocalDateSchema,
  TimeOfDaySchema,
} from './field-schemas';

// These schemas are the stored format. A change to one needs a migration: see docs/data.md.

export const ProfileSchema = v.object({
  id: IdSchema,
  createdAt: IsoTimestampSchema,
  points: CountSchema,
  pointsAtLastUnlock: CountSchema,
  nextPackId: v.nullable(IdSchema),
  isPremium: v.boolean(),
  premiumCheckedAt: v.nullable(IsoTimestampSchema),
  reminderEnabled: v.boolean(),
  reminderTime: TimeOfDaySchema,
  onboardingDone: v.boolean(),
});

export const PreferencesSchema = v.object({
  excludedRequirements: v.array(v.picklist(REQUIREMENTS)),
  /** null follows the device region. */
  hemisphere: v.nullable(v.picklist(['northern', 'southern'])),
  hapticsEnabled: v.boolean(),
  timerAlertEnabled: v.boolean(),
});

/** Exists only for a pack that was earned with points. unlockIndex starts at 1. */
export const PackStateSchema = v.object({
  packId: IdSchema,
  unlockedAt: IsoTimestampSchema,
  unlockIndex: CountSchema,
  /** True if Premium had put the pack on the menu before it was earned. */
  wasAlreadyAvailable: v.boolean(),
});

export const HiddenPackSchema = v.object({ packId: IdSchema, hiddenAt: IsoTimestampSchema });

export const OwnActivitySchema = v.object({ ...ACTIVITY_FIELDS, createdAt: IsoTimestampSchema });

export const HiddenActivitySchema = v.object({
  activityId: IdSchema,
  hiddenAt: IsoTimestampSchema,
});

export const RestoredActivitySchema = v.object({
  activityId: IdSchema,
  restoredAt: IsoTimestampSchema,
});

export const FavouriteSchema = v.object({ activityId: IdSchema, addedAt: IsoTimestampSchema });

export const CompletionSchema = v.object({
  id: IdSchema,
  activityId: IdSchema,
  activityTitle: ACTIVITY_FIELDS.title,
  course: CourseSchema,
  completedAt: IsoTimestampSchema,
  localDate: LocalDateSchema,
  timeOfDay: TimeOfDaySchema,
  pointsAwarded: CountSchema,
});

export const PickUsageSchema = v.object({
  localDate: LocalDateSchema,
  count: CountSchema,
  activityIds: v.array(IdSchema),
});

export const RecentPicksSchema = v.object({ activityIds: v.array(IdSchema) });

export const PickFiltersSchema = v.object({
  energyLevel: v.nullable(v.picklist(['low', 'high'])),
  location: v.nullable(v.picklist(LOCATIONS)),
  updatedAt: IsoTimestampSchema,
});

const TimerSchema = v.variant('status', [
  v.object({ status: v.literal('running'), durationMs: CountSchema, endsAt: IsoTimestampSchema }),
  v.object({ status: v.literal('paused'), durationMs: CountSchema, remainingMs: CountSchema }),
]);

export const CurrentActivitySchema = v.object({
  activityId: IdSchema,
  startedAt: IsoTimestampSchema,
  timer: v.nullable(TimerSchema),
});

export const CatalogueMetaSchema = v.object({ version: CountSchema, loadedAt: IsoTimestampSchema });

export type Profile = v.InferOutput<typeof ProfileSchema>;
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type OwnActivity = v.InferOutput<typeof OwnActivitySchema>;
export type Completion = v.InferOutput<typeof CompletionSchema>;
export type PickFilters = v.InferOutput<typeof PickFiltersSchema>;
export type Timer = v.InferOutput<typeof TimerSchema>;
export type CurrentActivity = v.InferOutput<typeof CurrentActivitySchema>;
