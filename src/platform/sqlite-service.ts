import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteService } from '@/domain/services/sqlite-service';

function getDatabaseFile(databaseName: string): File {
  // defaultDatabaseDirectory is a path, not a URI. File encodes every segment after the first.
  return new File('file:///', defaultDatabaseDirectory, databaseName);
}

async function deleteDatabaseFile(databaseName: string): Promise<void> {
  try {
    await deleteDatabaseAsync(databaseName);
  } catch (error) {
    // deleteDatabaseAsync also rejects when the file does not exist.
    if (getDatabaseFile(databaseName).exists) throw error;
  }
}

export function createSqliteService(databaseName: string): SqliteService {
  return {
    openConnection: () => openDatabaseAsync(databaseName),
    shareDatabaseFile: async () =>
      shareAsync(getDatabaseFile(databaseName).uri, { mimeType: 'application/vnd.sqlite3' }),
    deleteDatabaseFile: () => deleteDatabaseFile(databaseName),
  };
}
