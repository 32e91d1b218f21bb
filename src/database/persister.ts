import type { SQLiteDatabase } from 'expo-sqlite';
import { createExpoSqlitePersister } from 'tinybase/persisters/persister-expo-sqlite';
import type { Changes, Store } from 'tinybase/store';

import type { SqlConnection, SqlParameter } from '@/domain/services/sqlite-service';
import { MEMORY_TABLE_IDS, TABLE_IDS } from '@/domain/tables';
import { createTaskQueue } from '@/domain/task-queue';

import { INVALID_RECORDS_TABLE } from './rows';
import { rollBackTransaction } from './transaction';

/** Both calls run in one transaction and reject on failure. Calls must not overlap. */
export type Persister = {
  loadStore(): Promise<void>;
  saveChanges(changes: Changes): Promise<void>;
};

function createTableMapping(tableIds: string[]): Record<string, string> {
  return Object.fromEntries(tableIds.map((tableId) => [tableId, tableId]));
}

export function createPersister(store: Store, connection: SqlConnection): Persister {
  const enqueueStatement = createTaskQueue();
  let errors: unknown[] = [];

  // TinyBase issues a save's statements concurrently. A full disk ends the transaction at the
  // first failure, so any later statement would be committed on its own.
  function executeStatement(sql: string, parameters: SqlParameter[]): Promise<unknown[]> {
    return enqueueStatement(async () => {
      if (errors.length > 0 && sql !== 'ROLLBACK') throw errors[0];
      try {
        return await connection.getAllAsync(sql, parameters);
      } catch (error) {
        errors.push(error);
        throw error;
      }
    });
  }

  const persister = createExpoSqlitePersister(
    store,
    { getAllAsync: executeStatement } as SQLiteDatabase,
    {
      mode: 'tabular',
      tables: {
        load: createTableMapping(MEMORY_TABLE_IDS),
        save: createTableMapping([...TABLE_IDS, INVALID_RECORDS_TABLE]),
      },
    },
    undefined,
    (error) => errors.push(error),
  );

  // TinyBase's load and save resolve on failure, and report only to onIgnoredError.
  async function rethrowErrors(operation: () => Promise<unknown>): Promise<void> {
    errors = [];
    await operation();
    if (errors.length === 0) return;
    // TinyBase ignores a failure of its own ROLLBACK, which would block every later write.
    await rollBackTransaction(connection);
    throw errors[0];
  }

  // TinyBase 10.0.1's typings omit the parameter. Remove the cast when they declare it.
  const save = persister.save as (changes: Changes) => Promise<unknown>;

  return {
    loadStore: () => rethrowErrors(() => persister.load()),
    saveChanges: (changes) => rethrowErrors(() => save(changes)),
  };
}
