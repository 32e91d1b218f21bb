import type { SqlConnection } from '@/domain/services/sqlite-service';
import type { RecordChange } from '@/domain/tables';

import { serializeChange } from './rows';
import { runInTransaction } from './transaction';

const BATCH_SIZE = 500;

/**
 * Empties tableIds and inserts rows, in one transaction. It bypasses the persister, which cannot
 * both empty and fill a table in one save, and which issues a statement per row.
 */
export function replaceRows(
  connection: SqlConnection,
  tableIds: string[],
  rows: RecordChange[],
  onProgress?: (fraction: number) => void,
): Promise<void> {
  return runInTransaction(connection, async () => {
    let insertedRowCount = 0;
    for (const tableId of tableIds) {
      await connection.getAllAsync(`DELETE FROM ${tableId}`, []);
      const tableRows = rows.filter((row) => row.tableId === tableId);
      for (let index = 0; index < tableRows.length; index += BATCH_SIZE) {
        const batch = tableRows.slice(index, index + BATCH_SIZE).map(serializeChange);
        await connection.getAllAsync(
          `INSERT INTO ${tableId} (_id, json) VALUES ${batch.map(() => '(?, ?)').join(', ')}`,
          batch.flatMap((row) => [row.rowId, row.json]),
        );
        insertedRowCount += batch.length;
        onProgress?.(insertedRowCount / rows.length);
      }
    }
  });
}
