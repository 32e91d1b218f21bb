import type { Catalogue } from '@/domain/catalogue';
import type { CompletionResult } from '@/domain/completion';
import type { Course } from '@/domain/course';
import type { LocalTime } from '@/domain/local-time';
import type { Records } from '@/domain/records';
import type { NotificationKind } from '@/domain/services/notification-service';

type LoadStatus = 'loading' | 'ready' | 'failed' | 'newer-format';

export type Message = { id: string; text: string; undoAction?: () => Promise<unknown> };

/** activityId is null if nothing was eligible. packId is set for a pick within one pack. */
export type PickResult = { id: string; activityId: string | null; packId: string | null };

export type AppState = {
  catalogue: Catalogue;
  loadStatus: LoadStatus;
  /** A read-only copy of the database. The fields below it are not persisted. */
  records: Records;

  /** Accurate to the minute, so that derived data is not recomputed on every action. */
  now: LocalTime;
  is24HourClock: boolean;
  regionCode: string | null;

  selectedCourse: Course | null;
  /** The courses that show every row under All. */
  expandedCourses: Course[];
  /** The activity that the Menu scrolls to when it next has focus. */
  scrollTargetId: string | null;
  latestPick: PickResult | null;
  latestCompletion: CompletionResult | null;
  message: Message | null;
  /** The notifications that were switched off for lack of the system permission. */
  deniedNotifications: NotificationKind[];
  /** Increments whenever the completions table changes. */
  historyRevision: number;
  /** Increments whenever the store confirms a subscription. */
  premiumGrantCount: number;
};

/** The transient state that Erase and restore reset. */
export const INITIAL_VIEW_STATE = {
  selectedCourse: null,
  expandedCourses: [],
  scrollTargetId: null,
  latestPick: null,
  latestCompletion: null,
  message: null,
  deniedNotifications: [],
} satisfies Partial<AppState>;
