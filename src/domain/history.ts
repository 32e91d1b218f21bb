import type { Course } from './course';
import type { Completion } from './record-schemas';

export type CourseCounts = Record<Course, number>;

export type CompletionPage = {
  /** Newest first. */
  completions: Completion[];
  /** The cursor of the following page, or null on the last page. */
  nextCursor: string | null;
};

export function getTotalCount(counts: CourseCounts): number {
  return Object.values(counts).reduce((total, count) => total + count, 0);
}
