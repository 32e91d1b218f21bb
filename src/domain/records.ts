import type { Preferences, Profile } from './record-schemas';
import {
  MEMORY_TABLE_IDS,
  putRecord,
  SINGLETON_ROW_ID,
  type MemoryTableId,
  type RecordChange,
  type TableRecord,
} from './tables';

/** The valid records of each in-memory table, by row id. */
export type Records = { [Id in MemoryTableId]: ReadonlyMap<string, TableRecord<Id>> };

export const EMPTY_RECORDS = Object.fromEntries(
  MEMORY_TABLE_IDS.map((tableId): [string, unknown] => [tableId, new Map()]),
) as Records;

/** The profile until Onboarding stores one. */
export const DEFAULT_PROFILE: Profile = {
  id: 'default',
  createdAt: new Date(0).toISOString(),
  points: 0,
  pointsAtLastUnlock: 0,
  nextPackId: null,
  isPremium: false,
  premiumCheckedAt: null,
  reminderEnabled: false,
  reminderTime: '18:00',
  onboardingDone: false,
};

export const DEFAULT_PREFERENCES: Preferences = {
  excludedRequirements: [],
  hemisphere: null,
  hapticsEnabled: true,
  timerAlertEnabled: false,
};

export function getSingleton<Item>(table: ReadonlyMap<string, Item>): Item | undefined {
  return table.get(SINGLETON_ROW_ID);
}

export function getProfile(records: Records): Profile {
  return getSingleton(records.profile) ?? DEFAULT_PROFILE;
}

export function getPreferences(records: Records): Preferences {
  return getSingleton(records.preferences) ?? DEFAULT_PREFERENCES;
}

export function patchProfile(records: Records, patch: Partial<Profile>): RecordChange {
  return putRecord('profile', { ...getProfile(records), ...patch });
}

export function patchPreferences(records: Records, patch: Partial<Preferences>): RecordChange {
  return putRecord('preferences', { ...getPreferences(records), ...patch });
}
