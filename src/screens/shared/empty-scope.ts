import type { Course } from '@/domain/course';
import { useAppState } from '@/state/app-provider';
import { selectVisibleActivities } from '@/state/selectors/activity-selectors';

export const EMPTY_COURSE_TEXT = 'Nothing left on this course – restore items or add your own.';

/** Whether the course or pack has visible activities when energy and location are ignored. */
export function useHasVisibleActivities(course: Course | null, packId: string | null): boolean {
  return useAppState(selectVisibleActivities).some((activity) =>
    packId === null ? course === null || activity.course === course : activity.packId === packId,
  );
}
