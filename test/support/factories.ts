import { DateTime } from 'luxon';

import type { Activity } from '@/domain/activity';
import type { Pack } from '@/domain/catalogue';
import { createCompletion } from '@/domain/completion';
import { toLocalTime } from '@/domain/local-time';
import type { Completion, Profile } from '@/domain/record-schemas';
import { DEFAULT_PROFILE, EMPTY_RECORDS, type Records } from '@/domain/records';
import { putRecord, type RecordChange } from '@/domain/tables';

export function buildLocalTime(isoTime: string, zone = 'utc', locale = 'en-GB') {
  return toLocalTime(DateTime.fromISO(isoTime, { zone, locale }) as DateTime<true>);
}

export const NOW = buildLocalTime('2027-01-09T15:00');

export function buildActivity(overrides: Partial<Activity> = {}): Activity {
  return {
    id: 'activity',
    title: 'Draw a mug',
    instructions: '',
    course: 'starter',
    durationLabel: '',
    source: 'catalogue',
    packId: null,
    specialMonth: null,
    energyLevel: 'medium',
    locations: ['home'],
    requirements: [],
    ...overrides,
  };
}

/** The ids are a1, a2 and so on. */
export function buildActivities(count: number) {
  return Array.from({ length: count }, (_, index) => buildActivity({ id: `a${index + 1}` }));
}

/** The ids are p1, p2 and so on. */
export function buildPacks(count: number, overridesById: Record<string, Partial<Pack>> = {}) {
  return Array.from({ length: count }, (_, index): Pack => {
    const id = `p${index + 1}`;
    const flags = { isCore: false, premiumOnly: false };
    return { id, name: id, description: '', order: index + 1, ...flags, ...overridesById[id] };
  });
}

export function buildCompletion(overrides: Partial<Completion> = {}): Completion {
  return { ...createCompletion('completion', buildActivity(), NOW), ...overrides };
}

export function buildProfileRow(overrides: Partial<Profile> = {}) {
  return putRecord('profile', { ...DEFAULT_PROFILE, onboardingDone: true, ...overrides });
}

/** The packs are earned at NOW, in the order of packIds. */
export function buildPackStateRows(packIds: string[], wasAlreadyAvailable = false) {
  const unlockedAt = NOW.isoTimestamp;
  return packIds.map((packId, index) =>
    putRecord('packStates', { packId, unlockedAt, unlockIndex: index + 1, wasAlreadyAvailable }),
  );
}

/** Applies changes to baseRecords in memory, without a database. */
export function buildRecords(changes: RecordChange[], baseRecords = EMPTY_RECORDS): Records {
  return changes.reduce((records, { tableId, rowId, record }) => {
    if (tableId === 'completions') return records;
    const table = new Map<string, object>(records[tableId]);
    if (record) table.set(rowId, record);
    else table.delete(rowId);
    return { ...records, [tableId]: table };
  }, baseRecords);
}

export function getIds(items: { id: string }[]) {
  return items.map(({ id }) => id);
}
