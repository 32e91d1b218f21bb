import { createStore } from 'tinybase/store';

import type { Records } from '@/domain/records';
import type { SqlConnection, SqliteService } from '@/domain/services/sqlite-service';
import { MEMORY_TABLE_IDS, TABLE_IDS, type RecordChange } from '@/domain/tables';

import { createCompletionQueries, type CompletionQueries } from './completion-queries';
import { migrateDatabase } from './migrations';
import { createPersister } from './persister';
import { replaceRows } from './replace-rows';
import {
  assertValidChanges,
  copyInvalidRows,
  INVALID_RECORDS_TABLE,
  readRecords,
  serializeChange,
  toTinyBaseChanges,
} from './rows';

/** Each write commits to SQLite before it changes memory, or rejects. Calls must not overlap. */
export type Database = CompletionQueries & {
  commitChanges(changes: RecordChange[]): Promise<void>;
  replaceAllRecords(rows: RecordChange[], onProgress?: (fraction: number) => void): Promise<void>;
  deleteAllRecords(): Promise<void>;
  /** True if a profile row is stored, even an invalid one. */
  hasProfileRow(): boolean;
  closeConnection(): Promise<void>;
};

type DatabaseOptions = {
  createId(): string;
  /** Receives the new content of each changed table, after the load and after each write. */
  onRecordsChange(changedTables: Partial<Records>): void;
};

async function loadDatabase(
  connection: SqlConnection,
  { createId, onRecordsChange }: DatabaseOptions,
): Promise<Database> {
  // Overwrites deleted content, so that erased text does not remain in free pages.
  await connection.getAllAsync('PRAGMA secure_delete = ON', []);
  await migrateDatabase(connection);

  const store = createStore();
  const persister = createPersister(store, connection);
  await persister.loadStore();

  onRecordsChange(readRecords(store, MEMORY_TABLE_IDS));
  store.addDidFinishTransactionListener(() => {
    const [changedTables] = store.getTransactionChanges();
    onRecordsChange(
      readRecords(
        store,
        MEMORY_TABLE_IDS.filter((tableId) => tableId in changedTables),
      ),
    );
  });

  function applyToStore(changes: RecordChange[]): void {
    const memoryChanges = changes.filter((change) => change.tableId !== 'completions');
    store.applyChanges(toTinyBaseChanges(memoryChanges.map(serializeChange)));
  }

  return {
    ...createCompletionQueries(connection),

    async commitChanges(changes) {
      if (changes.length === 0) return;
      assertValidChanges(changes);
      const rowChanges = [
        ...copyInvalidRows(store, changes, createId),
        ...changes.map(serializeChange),
      ];
      await persister.saveChanges(toTinyBaseChanges(rowChanges));
      applyToStore(changes);
    },

    async replaceAllRecords(rows, onProgress) {
      await replaceRows(connection, TABLE_IDS, rows, onProgress);
      store.transaction(() => {
        store.delTables();
        applyToStore(rows);
      });
    },

    async deleteAllRecords() {
      await replaceRows(connection, [...TABLE_IDS, INVALID_RECORDS_TABLE], []);
      store.delTables();
    },

    hasProfileRow: () => store.hasTable('profile'),
    closeConnection: () => connection.closeAsync(),
  };
}

/** Rejects, with the connection closed, if the database cannot be migrated or read. */
export async function openDatabase(
  sqlite: SqliteService,
  options: DatabaseOptions,
): Promise<Database> {
  const connection = await sqlite.openConnection();
  try {
    return await loadDatabase(connection, options);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
