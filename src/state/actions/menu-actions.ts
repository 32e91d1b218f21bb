import { hasContextFilter, getContextFilters, type ContextFilters } from '@/domain/activity-filter';
import { getPackActivities } from '@/domain/catalogue';
import { COURSES, type Course } from '@/domain/course';
import { deleteRecord, putRecord } from '@/domain/tables';

import type { AppContext } from '../app-context';
import { saveChanges } from './run-action';
import { selectContextFilters, selectCourseFilter } from '../selectors/menu-selectors';

export function setCourseFilter(app: AppContext, selectedCourse: Course | null): void {
  app.store.setState({ selectedCourse });
}

/** Any change restarts the lifetime of both filters. */
export function updateContextFilters(
  app: AppContext,
  patch: Partial<ContextFilters>,
): Promise<boolean> {
  return saveChanges(app, (records, now) => [
    putRecord('pickFilters', {
      ...getContextFilters(records, now),
      ...patch,
      updatedAt: now.isoTimestamp,
    }),
  ]);
}

export function clearContextFilters(app: AppContext): Promise<boolean> {
  return saveChanges(app, () => [deleteRecord('pickFilters')]);
}

/** Makes the Menu show the top of course, where new activities are listed. */
export function scrollMenuToCourse(app: AppContext, course: Course): void {
  app.store.setState((state) => ({
    selectedCourse: selectCourseFilter(state) === null ? null : course,
    menuScrollTarget: course,
  }));
}

/** Clears every filter, and scrolls to the first course that has an activity of packId. */
export async function scrollMenuToPack(app: AppContext, packId: string): Promise<void> {
  const state = app.store.getState();
  if (hasContextFilter(selectContextFilters(state))) await clearContextFilters(app);
  const packCourses = getPackActivities(state.catalogue, packId).map((activity) => activity.course);
  const firstCourse = COURSES.find((course) => packCourses.includes(course)) ?? null;
  app.store.setState({ selectedCourse: null, menuScrollTarget: firstCourse });
}

export function clearMenuScrollTarget(app: AppContext): void {
  app.store.setState({ menuScrollTarget: null });
}
