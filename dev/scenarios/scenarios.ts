import { loadCatalogue } from '@/catalogue/load-catalogue';
import type { Activity } from '@/domain/activity';
import { FORMAT_VERSION } from '@/domain/format-version';
import type { LocalTime } from '@/domain/local-time';
import { DAILY_PICK_LIMIT } from '@/domain/pick';
import type { NotificationPermission } from '@/domain/services/notification-service';
import { putRecord, type RecordChange } from '@/domain/tables';

import { LONG_TEXT_ACTIVITIES } from './long-text-activities';
import type { SeedOptions } from './seed';
import type { FakePurchaseStatus, StoreConnection } from '../fakes/fake-billing';

/** The stored data and the behaviour of the services at launch. */
export type Scenario = SeedOptions & {
  storeConnection?: StoreConnection;
  purchaseStatus?: FakePurchaseStatus;
  notificationPermission?: NotificationPermission;
  /** Every SQL statement that matches rejects. */
  failingSql?: RegExp;
  /** Every SQL statement that matches never settles. */
  pendingSql?: RegExp;
  /** Overrides the database's user_version. */
  formatVersion?: number;
};

function hideActivities(
  predicate: (activity: Activity) => boolean,
): (now: LocalTime) => RecordChange[] {
  return (now) =>
    loadCatalogue()
      .activities.filter(predicate)
      .map(({ id }) =>
        putRecord('hiddenActivities', { activityId: id, hiddenAt: now.isoTimestamp }),
      );
}

export const SCENARIOS = {
  regular: { completionCount: 8, favouriteIds: ['core-starter-01'] },
  'near-unlock': { completionCount: 4 },
  'pick-limit': { completionCount: 3, usedPickCount: DAILY_PICK_LIMIT },
  'free-limit': { completionCount: 26 },
  premium: { completionCount: 16, isPremium: true },
  'premium-near-unlock': { completionCount: 4, isPremium: true },
  'all-packs': { earnedPackCount: 22, isPremium: true },
  lapsed: { completionCount: 54, earnedPackCount: 5 },
  'long-history': { completionCount: 2000 },
  'long-text': {
    completionCount: 3,
    ownActivities: LONG_TEXT_ACTIVITIES,
    completedActivityIds: LONG_TEXT_ACTIVITIES.map(({ id }) => id),
  },
  'empty-course': {
    completionCount: 8,
    hiddenPackIds: ['fresh-air'],
    preferences: { excludedRequirements: ['noise'] },
    createExtraRecords: hideActivities(
      ({ course, packId }) => course === 'amuse' && (packId === null || packId === 'fresh-air'),
    ),
  },
  // No dessert has a high energy level, and the earned pack has no visible activity.
  'no-matches': {
    completionCount: 8,
    createExtraRecords: hideActivities(
      ({ course, energyLevel, packId }) =>
        packId === 'fresh-air' || (course === 'dessert' && energyLevel === 'high'),
    ),
  },
  'store-offline': { storeConnection: 'offline' },
  'store-slow': { storeConnection: 'unresponsive' },
  'purchase-pending': { purchaseStatus: 'pending' },
  'purchase-unconfirmed': { purchaseStatus: 'unconfirmed' },
  'purchase-cancelled': { purchaseStatus: 'cancelled' },
  'purchase-refused': { purchaseStatus: 'refused' },
  'purchase-slow': { purchaseStatus: 'sheet-open' },
  'permission-denied': { notificationPermission: 'denied' },
  'load-error': { completionCount: 8, failingSql: /^SELECT/ },
  'save-error': { completionCount: 8, failingSql: /^(INSERT|DELETE)/ },
  'history-error': { completionCount: 8, failingSql: /^SELECT.* FROM completions/s },
  'storage-slow': { completionCount: 8, pendingSql: /^(SELECT|DELETE).* FROM "?completions/s },
  'newer-format': { formatVersion: FORMAT_VERSION + 1 },
} satisfies Record<string, Scenario>;
