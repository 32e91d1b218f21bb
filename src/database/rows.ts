import type { Changes, Store } from 'tinybase/store';
import * as v from 'valibot';

import type { Records } from '@/domain/records';
import {
  TABLES,
  type MemoryTableId,
  type RecordChange,
  type TableId,
  type TableRecord,
} from '@/domain/tables';

/** Holds a copy of each invalid row that a later write replaced. */
export const INVALID_RECORDS_TABLE = 'invalidRecords';

/** A RecordChange in its stored form. A null json deletes the row. */
export type RowChange = { tableId: string; rowId: string; json: string | null };

export function serializeChange({ tableId, rowId, record }: RecordChange): RowChange {
  return { tableId, rowId, json: record && JSON.stringify(record) };
}

export function toTinyBaseChanges(rowChanges: RowChange[]): Changes {
  const tables: Changes[0] = {};
  for (const { tableId, rowId, json } of rowChanges) {
    (tables[tableId] ??= {})[rowId] = json === null ? undefined : { json };
  }
  return [tables, {}, 1];
}

/** Returns null if json is malformed, violates the table's schema or belongs to another rowId. */
export function parseRow<Id extends TableId>(
  tableId: Id,
  rowId: string,
  json: unknown,
): TableRecord<Id> | null {
  const { schema, getRowId } = TABLES[tableId];
  try {
    const record = v.parse(schema, JSON.parse(String(json)));
    return getRowId(record) === rowId ? record : null;
  } catch {
    return null;
  }
}

/** Throws a ValiError for a record that would be stored but then skipped by every read. */
export function assertValidChanges(changes: RecordChange[]): void {
  for (const { tableId, record } of changes) {
    if (record) v.assert(TABLES[tableId].schema, record);
  }
}

function readTable(store: Store, tableId: MemoryTableId): Map<string, object> {
  const table = new Map<string, object>();
  for (const [rowId, row] of Object.entries(store.getTable(tableId))) {
    const record = parseRow(tableId, rowId, row.json);
    if (record) table.set(rowId, record);
  }
  return table;
}

/** Skips invalid rows, which stay in the store and on disk. */
export function readRecords(store: Store, tableIds: MemoryTableId[]): Partial<Records> {
  return Object.fromEntries(tableIds.map((tableId) => [tableId, readTable(store, tableId)]));
}

/** Copies of the invalid rows that changes would overwrite or delete. */
export function copyInvalidRows(
  store: Store,
  changes: RecordChange[],
  createId: () => string,
): RowChange[] {
  return changes.flatMap(({ tableId, rowId }) => {
    const json = store.getCell(tableId, rowId, 'json');
    if (json === undefined || parseRow(tableId, rowId, json)) return [];
    return {
      tableId: INVALID_RECORDS_TABLE,
      rowId: createId(),
      json: JSON.stringify({ tableId, rowId, json }),
    };
  });
}
