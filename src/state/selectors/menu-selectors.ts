import { shallow } from 'zustand/shallow';

import type { Activity } from '@/domain/activity';
import { filterActivities, getContextFilters, type ContextFilters } from '@/domain/activity-filter';
import { COURSES, type Course } from '@/domain/course';
import { createMenuSection, getNewActivityIds } from '@/domain/menu-sections';
import { getRemainingPickCount } from '@/domain/pick';

import type { AppState } from '../app-state';
import { selectAvailableActivities, selectVisibleActivities } from './activity-selectors';
import { createSelector } from './create-selector';

/** The courses that have a section and a filter chip. */
export const selectMenuCourses = createSelector([selectAvailableActivities], (activities) => {
  const hasSpecials = activities.some((activity) => activity.course === 'special');
  return COURSES.filter((course) => course !== 'special' || hasSpecials);
});

/** Returns null for All, and for a selected course that has since left the menu. */
export function selectCourseFilter(state: AppState): Course | null {
  return selectMenuCourses(state).find((course) => course === state.selectedCourse) ?? null;
}

export function selectContextFilters(state: AppState): ContextFilters {
  return getContextFilters(state.records, state.now);
}

const selectFilteredActivities = createSelector(
  [selectVisibleActivities, selectContextFilters, selectCourseFilter],
  (activities, filters, course) => filterActivities(activities, { ...filters, course }),
);

/** The activities that a pick draws from. A packId replaces the course filter. */
export function selectEligibleActivities(state: AppState, packId: string | null): Activity[] {
  if (packId === null) return selectFilteredActivities(state);
  const packActivities = selectVisibleActivities(state).filter(
    (activity) => activity.packId === packId,
  );
  return filterActivities(packActivities, { ...selectContextFilters(state), course: null });
}

export function selectRemainingPickCount(state: AppState): number | null {
  return getRemainingPickCount(state.records, state.now.localDate);
}

export function selectIsAtPickLimit(state: AppState): boolean {
  return selectRemainingPickCount(state) === 0;
}

export const selectNewActivityIds = createSelector(
  [
    (state) => state.catalogue.activities,
    (state) => state.records.ownActivities,
    (state) => state.records.restoredActivities,
    (state) => state.records.packStates,
    (state) => state.now,
  ],
  (activities, ownActivities, restoredActivities, packStates, now) =>
    getNewActivityIds(activities, { ownActivities, restoredActivities, packStates }, now),
  // Keeps the result's identity when only the minute has changed.
  { memoizeOptions: { resultEqualityCheck: shallow } },
);

export const selectMenuSections = createSelector(
  [
    selectMenuCourses,
    selectCourseFilter,
    selectFilteredActivities,
    selectNewActivityIds,
    (state) => state.records.favourites,
    (state) => state.now.localDate,
  ],
  (menuCourses, courseFilter, activities, newActivityIds, favourites, localDate) => {
    const order = { newActivityIds, favourites, rotationDate: courseFilter ? null : localDate };
    const courses = courseFilter ? [courseFilter] : menuCourses;
    return courses.map((course) => createMenuSection(course, activities, order));
  },
);
