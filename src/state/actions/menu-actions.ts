import type { Activity } from '@/domain/activity';
import { hasContextFilter, getContextFilters, type ContextFilters } from '@/domain/activity-filter';
import type { Course } from '@/domain/course';
import { deleteRecord, putRecord } from '@/domain/tables';

import type { AppContext } from '../app-context';
import { showMessage } from './message-actions';
import { saveChanges } from './run-action';
import {
  selectContextFilters,
  selectCourseFilter,
  selectMenuSections,
} from '../selectors/menu-selectors';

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

export function setCourseExpanded(app: AppContext, course: Course, isExpanded: boolean): void {
  const otherCourses = app.store.getState().expandedCourses.filter((other) => other !== course);
  app.store.setState({ expandedCourses: isExpanded ? [...otherCourses, course] : otherCourses });
}

/** Scrolls to the first row that matches predicate, and expands its course if that is needed. */
function scrollMenuToRow(app: AppContext, predicate: (activity: Activity) => boolean): void {
  for (const { course, activities, collapsedRowCount } of selectMenuSections(
    app.store.getState(),
  )) {
    const activity = activities.find(predicate);
    if (!activity) continue;
    if (activities.indexOf(activity) >= collapsedRowCount) setCourseExpanded(app, course, true);
    app.store.setState({ scrollTargetId: activity.id });
    return;
  }
}

/** Keeps All selected. Any other course filter changes to course. */
export function scrollMenuToActivity(app: AppContext, activityId: string, course: Course): void {
  const state = app.store.getState();
  if (state.records.hiddenActivities.has(activityId)) {
    showMessage(app, 'You’ll find that one in Hidden items.');
    return;
  }
  if (selectCourseFilter(state) !== null) setCourseFilter(app, course);
  scrollMenuToRow(app, (activity) => activity.id === activityId);
}

/** Clears every filter, and scrolls to the first activity of packId. */
export async function scrollMenuToPack(app: AppContext, packId: string): Promise<void> {
  if (hasContextFilter(selectContextFilters(app.store.getState()))) await clearContextFilters(app);
  setCourseFilter(app, null);
  scrollMenuToRow(app, (activity) => activity.packId === packId);
}

export function clearMenuScrollTarget(app: AppContext): void {
  app.store.setState({ scrollTargetId: null });
}
