import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import type { SqlConnection, SqliteService, SqlParameter } from '@/domain/services/sqlite-service';

const EXPO_SQLITE_LIMITS = { variableNumber: 32766 };
const UNLIMITED_PAGE_COUNT = 2 ** 30;

const temporaryDirectories: string[] = [];

/** test/jest-setup.ts calls this after each test file. */
export function deleteTestDatabases() {
  for (const directory of temporaryDirectories.splice(0)) rmSync(directory, { recursive: true });
}

/** A SqliteService on a real file in a temporary directory. */
export function createTestSqlite() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dopamine-menu-'));
  temporaryDirectories.push(directory);
  const filePath = path.join(directory, 'test.db');
  /** Every statement that a connection has received, in order. */
  const statements: string[] = [];
  let isFailingStatement = (_sql: string, _index: number) => false;
  let latestDatabase: DatabaseSync | undefined;

  function openFile() {
    const database = new DatabaseSync(filePath, { limits: EXPO_SQLITE_LIMITS });
    try {
      // No test cuts the power, and fsync would dominate the run time.
      database.exec('PRAGMA synchronous = OFF');
    } catch {
      // A corrupt file must fail at the app's first statement, as it does with expo-sqlite.
    }
    return database;
  }

  function withDatabase<Result>(task: (database: DatabaseSync) => Result) {
    const database = openFile();
    try {
      return task(database);
    } finally {
      database.close();
    }
  }

  async function openConnection(): Promise<SqlConnection> {
    const database = openFile();
    latestDatabase = database;
    return {
      async getAllAsync<Row>(sql: string, parameters: SqlParameter[]) {
        const index = statements.push(sql) - 1;
        if (isFailingStatement(sql, index)) throw new Error(`Injected failure in: ${sql}`);
        return database.prepare(sql).all(...parameters) as Row[];
      },
      closeAsync: async () => database.close(),
    };
  }

  const service: SqliteService = {
    openConnection,
    shareDatabaseFile: async () => {},
    deleteDatabaseFile: async () => rmSync(filePath, { force: true }),
  };

  return {
    ...service,
    filePath,
    statements,
    /** Uses a separate connection, so it reads only committed data. */
    queryRows: (sql: string, ...parameters: SqlParameter[]) =>
      withDatabase((database) => database.prepare(sql).all(...parameters)),
    executeScript: (script: string) => withDatabase((database) => database.exec(script)),
    /** Fails one statement. An offset of 0 is the next statement. */
    failStatementAt(offset: number) {
      const failingIndex = statements.length + offset;
      isFailingStatement = (_sql, index) => index === failingIndex;
    },
    failMatchingStatements(pattern: RegExp) {
      isFailingStatement = (sql) => pattern.test(sql);
    },
    clearFailures() {
      isFailingStatement = () => false;
    },
    /** While isFull, a write that needs a new page on the open connection gets SQLITE_FULL. */
    setDiskFull(isFull: boolean) {
      // SQLite raises a limit that is below the file's page count to that count.
      latestDatabase?.exec(`PRAGMA max_page_count = ${isFull ? 1 : UNLIMITED_PAGE_COUNT}`);
    },
  };
}
