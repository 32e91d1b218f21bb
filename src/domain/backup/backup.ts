import * as v from 'valibot';

import { sumPoints } from '../completion';
import { IsoTimestampSchema, LocalDateSchema } from '../field-schemas';
import { FORMAT_VERSION } from '../format-version';
import type { LocalTime } from '../local-time';
import * as schemas from '../record-schemas';
import { getProfile, type Records } from '../records';
import { putRecord, type RecordChange } from '../tables';

export const BACKUP_FORMAT = 'dopamine-menu-backup';

/** The tables that a backup copies whole. pickUsage and catalogueMeta belong to the device. */
const BackupTablesSchema = v.object({
  preferences: v.array(schemas.PreferencesSchema),
  packStates: v.array(schemas.PackStateSchema),
  hiddenPacks: v.array(schemas.HiddenPackSchema),
  ownActivities: v.array(schemas.OwnActivitySchema),
  hiddenActivities: v.array(schemas.HiddenActivitySchema),
  restoredActivities: v.array(schemas.RestoredActivitySchema),
  favourites: v.array(schemas.FavouriteSchema),
  recentPicks: v.array(schemas.RecentPicksSchema),
  pickFilters: v.array(schemas.PickFiltersSchema),
  currentActivity: v.array(schemas.CurrentActivitySchema),
  completions: v.array(schemas.CompletionSchema),
});

export const BackupSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.literal(FORMAT_VERSION),
  createdAt: IsoTimestampSchema,
  localDate: LocalDateSchema,
  profile: v.omit(schemas.ProfileSchema, ['isPremium', 'premiumCheckedAt', 'onboardingDone']),
  tables: BackupTablesSchema,
});

export type Backup = v.InferOutput<typeof BackupSchema>;

const BACKUP_TABLE_IDS = v.keyof(BackupTablesSchema).options;

export function createBackup(
  records: Records,
  completions: schemas.Completion[],
  now: LocalTime,
): Backup {
  const { isPremium, premiumCheckedAt, onboardingDone, ...profile } = getProfile(records);
  const tableEntries = BACKUP_TABLE_IDS.map((tableId) => [
    tableId,
    tableId === 'completions' ? completions : [...records[tableId].values()],
  ]);
  return {
    format: BACKUP_FORMAT,
    version: FORMAT_VERSION,
    createdAt: now.isoTimestamp,
    localDate: now.localDate,
    // completions omits invalid rows. Recomputing points keeps such a backup restorable.
    profile: { ...profile, points: sumPoints(completions) },
    tables: Object.fromEntries(tableEntries),
  };
}

export function getBackupRows(backup: Backup): RecordChange[] {
  return BACKUP_TABLE_IDS.flatMap((tableId) =>
    backup.tables[tableId].map((record) => putRecord(tableId, record)),
  );
}

/** Every row of the database after the restore. Premium status and pick usage stay as they are. */
export function planRestore(records: Records, backup: Backup): RecordChange[] {
  const { isPremium, premiumCheckedAt } = getProfile(records);
  return [
    putRecord('profile', { ...backup.profile, isPremium, premiumCheckedAt, onboardingDone: true }),
    ...[...records.pickUsage.values()].map((usage) => putRecord('pickUsage', usage)),
    ...[...records.catalogueMeta.values()].map((meta) => putRecord('catalogueMeta', meta)),
    ...getBackupRows(backup),
  ];
}
