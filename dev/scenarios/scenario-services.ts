import { migrateDatabase } from '@/database/migrations';
import { replaceRows } from '@/database/replace-rows';
import type { SqlConnection, SqliteService } from '@/domain/services/sqlite-service';
import { TABLE_IDS } from '@/domain/tables';
import type { DateTime } from 'luxon';

import type { Scenario } from './scenarios';
import { createSeedRows } from './seed';
import {
  createFakeBilling,
  createMemorySubscription,
  YEARLY_PRODUCT_ID,
  type FakeBilling,
} from '../fakes/fake-billing';

async function seedDatabase(
  sqlite: SqliteService,
  scenario: Scenario,
  now: DateTime<true>,
): Promise<void> {
  await sqlite.deleteDatabaseFile();
  const rows = createSeedRows(scenario, now);
  if (rows.length === 0) return;

  const connection = await sqlite.openConnection();
  try {
    await migrateDatabase(connection);
    await replaceRows(connection, TABLE_IDS, rows);
    if (scenario.formatVersion !== undefined) {
      await connection.getAllAsync(`PRAGMA user_version = ${scenario.formatVersion}`, []);
    }
  } finally {
    await connection.closeAsync();
  }
}

type SqlFaults = Pick<Scenario, 'failingSql' | 'pendingSql'>;

function injectFaults(connection: SqlConnection, faults: SqlFaults): SqlConnection {
  const { failingSql, pendingSql } = faults;
  return {
    async getAllAsync(sql, parameters) {
      if (failingSql?.test(sql)) throw new Error(`Statement matches failingSql ${failingSql}`);
      if (pendingSql?.test(sql)) return new Promise(() => {});
      return connection.getAllAsync(sql, parameters);
    },
    closeAsync: () => connection.closeAsync(),
  };
}

/** Replaces the content of sqlite's file with the scenario's data before it is first opened. */
export function createScenarioSqlite(
  sqlite: SqliteService,
  scenario: Scenario,
  now: DateTime<true>,
): SqliteService & { seeding: Promise<void> } {
  const seeding = seedDatabase(sqlite, scenario, now);
  let faults: SqlFaults = scenario;
  return {
    ...sqlite,
    seeding,
    async openConnection() {
      await seeding;
      return injectFaults(await sqlite.openConnection(), faults);
    },
    async deleteDatabaseFile() {
      await sqlite.deleteDatabaseFile();
      // The faults simulate a damaged file, so a new file does not have them.
      faults = {};
    },
  };
}

export function createScenarioBilling(scenario: Scenario): FakeBilling {
  const productId = scenario.isPremium ? YEARLY_PRODUCT_ID : null;
  const billing = createFakeBilling(createMemorySubscription(productId));
  billing.setConnection(scenario.storeConnection ?? 'online');
  billing.setPurchaseStatus(scenario.purchaseStatus ?? 'purchased');
  return billing;
}
