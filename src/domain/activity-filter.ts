import type { Activity } from './activity';
import type { Course } from './course';
import { HOUR_MS, isWithinDuration, type LocalTime } from './local-time';
import type { PickFilters } from './record-schemas';
import { getSingleton, type Records } from './records';

const FILTER_LIFETIME_MS = 2 * HOUR_MS;

/** The filters that describe the user's situation, and that expire. null matches everything. */
export type ContextFilters = Pick<PickFilters, 'energyLevel' | 'location'>;

export type ActivityFilter = ContextFilters & { course: Course | null };

export const NO_CONTEXT_FILTERS: ContextFilters = { energyLevel: null, location: null };

export function getContextFilters(records: Records, now: LocalTime): ContextFilters {
  const filters = getSingleton(records.pickFilters);
  return filters && isWithinDuration(filters.updatedAt, now, FILTER_LIFETIME_MS)
    ? filters
    : NO_CONTEXT_FILTERS;
}

export function hasContextFilter({ energyLevel, location }: ContextFilters): boolean {
  return energyLevel !== null || location !== null;
}

function matchesContext(activity: Activity, { energyLevel, location }: ContextFilters): boolean {
  if (activity.source === 'own') return true;
  return (
    (energyLevel === null || activity.energyLevel === energyLevel) &&
    (location === null || activity.locations.includes(location))
  );
}

export function filterActivities(activities: Activity[], filter: ActivityFilter): Activity[] {
  return activities.filter(
    (activity) =>
      (filter.course === null || activity.course === filter.course) &&
      matchesContext(activity, filter),
  );
}
