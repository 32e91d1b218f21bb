import { FORMAT_VERSION } from '@/domain/format-version';
import type { SqlConnection } from '@/domain/services/sqlite-service';

import { runInTransaction } from './transaction';

const VERSION_1_TABLES = [
  'profile',
  'preferences',
  'packStates',
  'hiddenPacks',
  'ownActivities',
  'hiddenActivities',
  'restoredActivities',
  'favourites',
  'completions',
  'pickUsage',
  'recentPicks',
  'pickFilters',
  'currentActivity',
  'catalogueMeta',
  'invalidRecords',
];

/** The statements at index n migrate version n to n + 1. A released migration never changes. */
const MIGRATIONS: string[][] = [
  [
    ...VERSION_1_TABLES.map(
      (table) => `CREATE TABLE ${table} (_id TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)`,
    ),
    `CREATE INDEX completionsByTime ON completions (
      (json ->> 'localDate') || (json ->> 'completedAt') || _id
    ) WHERE json_valid(json)`,
    `CREATE INDEX completionsByCourse ON completions (json ->> 'course') WHERE json_valid(json)`,
  ],
];

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`Database user_version ${storedVersion} exceeds FORMAT_VERSION ${FORMAT_VERSION}`);
  }
}

/** Writes nothing if the database is current. Throws NewerFormatError if it is newer. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);
  if (storedVersion === FORMAT_VERSION) return;

  await runInTransaction(connection, async () => {
    for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
      await connection.getAllAsync(statement, []);
    }
    await connection.getAllAsync(`PRAGMA user_version = ${FORMAT_VERSION}`, []);
  });
}
