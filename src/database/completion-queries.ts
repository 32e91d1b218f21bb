import { COURSES } from '@/domain/course';
import { getTotalCount, type CompletionPage, type CourseCounts } from '@/domain/history';
import type { Completion } from '@/domain/record-schemas';
import type { SqlConnection } from '@/domain/services/sqlite-service';

import { parseRow } from './rows';

/** SQLite uses the completionsByTime index only if this is the indexed expression. */
const SORT_KEY = `(json ->> 'localDate') || (json ->> 'completedAt') || _id`;

/** Sorts after every valid key, since those start with a digit. */
const FIRST_PAGE_CURSOR = 'A';

const EXPORT_PAGE_SIZE = 1000;

type CompletionRow = { _id: string; json: string };

export type CompletionQueries = {
  findCompletion(completionId: string): Promise<Completion | null>;
  /** A null cursor reads the newest page. */
  readCompletionPage(cursor: string | null, pageSize: number): Promise<CompletionPage>;
  /** Newest first. */
  readAllCompletions(onProgress?: (fraction: number) => void): Promise<Completion[]>;
  countCompletionsByCourse(): Promise<CourseCounts>;
};

export function createCompletionQueries(connection: SqlConnection): CompletionQueries {
  async function findCompletion(completionId: string): Promise<Completion | null> {
    const [row] = await connection.getAllAsync<CompletionRow>(
      'SELECT _id, json FROM completions WHERE _id = ?',
      [completionId],
    );
    return row ? parseRow('completions', row._id, row.json) : null;
  }

  async function readCompletionPage(
    cursor: string | null,
    pageSize: number,
  ): Promise<CompletionPage> {
    const rows = await connection.getAllAsync<CompletionRow & { sortKey: string }>(
      `SELECT _id, json, ${SORT_KEY} AS sortKey FROM completions
       WHERE json_valid(json) AND ${SORT_KEY} < ? ORDER BY ${SORT_KEY} DESC LIMIT ?`,
      [cursor ?? FIRST_PAGE_CURSOR, pageSize],
    );
    return {
      completions: rows.flatMap((row) => parseRow('completions', row._id, row.json) ?? []),
      nextCursor: rows[pageSize - 1]?.sortKey ?? null,
    };
  }

  async function countCompletionsByCourse(): Promise<CourseCounts> {
    const rows = await connection.getAllAsync<{ course: string; count: number }>(
      `SELECT json ->> 'course' AS course, count(*) AS count FROM completions
       WHERE json_valid(json) GROUP BY json ->> 'course'`,
      [],
    );
    const counts = new Map(rows.map((row) => [row.course, row.count]));
    return Object.fromEntries(
      COURSES.map((course) => [course, counts.get(course) ?? 0]),
    ) as CourseCounts;
  }

  async function readAllCompletions(
    onProgress?: (fraction: number) => void,
  ): Promise<Completion[]> {
    const totalCount = getTotalCount(await countCompletionsByCourse());
    const completions: Completion[] = [];
    let cursor: string | null = null;
    do {
      const page: CompletionPage = await readCompletionPage(cursor, EXPORT_PAGE_SIZE);
      completions.push(...page.completions);
      cursor = page.nextCursor;
      onProgress?.(completions.length / Math.max(totalCount, 1));
    } while (cursor !== null);
    return completions;
  }

  return { findCompletion, readCompletionPage, readAllCompletions, countCompletionsByCourse };
}
