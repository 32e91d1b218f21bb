import type { SqlConnection } from '@/domain/services/sqlite-service';

/** Also called after a failed BEGIN, whose cause can be a transaction that was left open. */
export async function rollBackTransaction(connection: SqlConnection): Promise<void> {
  // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
  await connection.getAllAsync('ROLLBACK', []).catch(() => undefined);
}

export async function runInTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  try {
    await connection.getAllAsync('BEGIN', []);
    await task();
    await connection.getAllAsync('COMMIT', []);
  } catch (error) {
    await rollBackTransaction(connection);
    throw error;
  }
}
