import type * as v from 'valibot';

import * as schemas from './record-schemas';

/** The row id in each table that holds at most one record. */
export const SINGLETON_ROW_ID = 'singleton';

type TableDefinition<Item> = {
  schema: v.GenericSchema<unknown, Item>;
  getRowId(record: Item): string;
};

function defineTable<Item>(
  schema: v.GenericSchema<unknown, Item>,
  getRowId: (record: Item) => string = () => SINGLETON_ROW_ID,
): TableDefinition<Item> {
  return { schema, getRowId };
}

const definitions = {
  profile: defineTable(schemas.ProfileSchema),
  preferences: defineTable(schemas.PreferencesSchema),
  packStates: defineTable(schemas.PackStateSchema, (record) => record.packId),
  hiddenPacks: defineTable(schemas.HiddenPackSchema, (record) => record.packId),
  ownActivities: defineTable(schemas.OwnActivitySchema, (record) => record.id),
  hiddenActivities: defineTable(schemas.HiddenActivitySchema, (record) => record.activityId),
  restoredActivities: defineTable(schemas.RestoredActivitySchema, (record) => record.activityId),
  favourites: defineTable(schemas.FavouriteSchema, (record) => record.activityId),
  completions: defineTable(schemas.CompletionSchema, (record) => record.id),
  pickUsage: defineTable(schemas.PickUsageSchema, (record) => record.localDate),
  recentPicks: defineTable(schemas.RecentPicksSchema),
  pickFilters: defineTable(schemas.PickFiltersSchema),
  currentActivity: defineTable(schemas.CurrentActivitySchema),
  catalogueMeta: defineTable(schemas.CatalogueMetaSchema),
};

export type TableId = keyof typeof definitions;

export type TableRecord<Id extends TableId> = v.InferOutput<(typeof definitions)[Id]['schema']>;

/** The mapped type lets generic code relate a table id to its record type. */
export const TABLES: { [Id in TableId]: TableDefinition<TableRecord<Id>> } = definitions;

export const TABLE_IDS = Object.keys(TABLES) as TableId[];

/** Completions grow without bound, so they stay on disk. */
export type MemoryTableId = Exclude<TableId, 'completions'>;

export const MEMORY_TABLE_IDS = TABLE_IDS.filter((tableId) => tableId !== 'completions');

/** One row to write. A null record deletes the row. */
export type RecordChange = { tableId: TableId; rowId: string; record: object | null };

export function putRecord<Id extends TableId>(tableId: Id, record: TableRecord<Id>): RecordChange {
  return { tableId, rowId: TABLES[tableId].getRowId(record), record };
}

export function deleteRecord(tableId: TableId, rowId: string = SINGLETON_ROW_ID): RecordChange {
  return { tableId, rowId, record: null };
}
