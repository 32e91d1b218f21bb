import type { SqlConnection } from '@/domain/services/sqlite-service';

export async function runInTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  await connection.getAllAsync('BEGIN', []);
  try {
    await task();
    await connection.getAllAsync('COMMIT', []);
  } catch (error) {
    // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
    await connection.getAllAsync('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
