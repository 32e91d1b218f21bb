import type { Activity } from './activity';
import type { Course } from './course';
import {
  compareIsoTimestamps,
  DAY_MS,
  getEpochDay,
  isWithinDuration,
  type LocalTime,
} from './local-time';
import type { Records } from './records';

const COLLAPSED_ROW_COUNT = 5;

export type MenuSection = {
  course: Course;
  activities: Activity[];
  /** The number of leading activities that show while the section is collapsed. */
  collapsedRowCount: number;
};

export type MenuOrder = {
  /** Newest first. */
  newActivityIds: string[];
  favourites: Records['favourites'];
  /** The local date that rotates the remaining activities, or null for a fixed order. */
  rotationDate: string | null;
};

/** The activities added, restored or unlocked with points in the last 24 hours, newest first. */
export function getNewActivityIds(
  catalogueActivities: Activity[],
  tables: Pick<Records, 'ownActivities' | 'restoredActivities' | 'packStates'>,
  now: LocalTime,
): string[] {
  const events = [
    ...[...tables.ownActivities.values()].map(({ id, createdAt }) => ({ id, time: createdAt })),
    ...[...tables.restoredActivities].map(([id, { restoredAt }]) => ({ id, time: restoredAt })),
    ...catalogueActivities.flatMap(({ id, packId }) => {
      const packState = packId === null ? undefined : tables.packStates.get(packId);
      return packState && !packState.wasAlreadyAvailable ? { id, time: packState.unlockedAt } : [];
    }),
  ];
  const recentEvents = events
    .filter((event) => isWithinDuration(event.time, now, DAY_MS))
    .sort((first, second) => compareIsoTimestamps(second.time, first.time));
  return [...new Set(recentEvents.map((event) => event.id))];
}

function rotateArray<Item>(items: Item[], offset: number): Item[] {
  const startIndex = offset % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

/** Orders a course as new activities, favourites, own activities, then the rest. */
export function createMenuSection(
  course: Course,
  activities: Activity[],
  order: MenuOrder,
): MenuSection {
  const newIndexes = new Map(order.newActivityIds.map((id, index) => [id, index]));
  const getNewIndex = (activity: Activity): number => newIndexes.get(activity.id) ?? 0;
  const newActivities: Activity[] = [];
  const favourites: Activity[] = [];
  const ownActivities: Activity[] = [];
  const otherActivities: Activity[] = [];

  for (const activity of activities) {
    if (activity.course !== course) continue;
    if (newIndexes.has(activity.id)) newActivities.push(activity);
    else if (order.favourites.has(activity.id)) favourites.push(activity);
    else if (activity.source === 'own') ownActivities.push(activity);
    else otherActivities.push(activity);
  }
  newActivities.sort((first, second) => getNewIndex(first) - getNewIndex(second));

  // Each day advances by the rows left for otherActivities, so that none is skipped.
  // If pinnedActivities fill the collapsed rows, only the expanded order changes.
  const pinnedActivities = [...newActivities, ...favourites, ...ownActivities];
  const dailyStep = Math.max(COLLAPSED_ROW_COUNT - pinnedActivities.length, 1);
  const offset = order.rotationDate === null ? 0 : getEpochDay(order.rotationDate) * dailyStep;
  return {
    course,
    activities: [...pinnedActivities, ...rotateArray(otherActivities, offset)],
    collapsedRowCount: Math.max(COLLAPSED_ROW_COUNT, newActivities.length),
  };
}
