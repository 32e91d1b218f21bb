import type { Services } from '@/domain/services/services';

import { createTestDevice, type DeviceOptions } from './test-device';
import { createTestFiles } from './test-files';
import { createTestSqlite } from './test-sqlite';
import { createFakeNotifications } from '../../dev/fakes/fake-notifications';
import { createScenarioBilling, createScenarioSqlite } from '../../dev/scenarios/scenario-services';
import type { Scenario } from '../../dev/scenarios/scenarios';

export type TestOptions = Scenario & DeviceOptions & Partial<Pick<Services, 'TimePicker'>>;

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Resolves once the database is seeded. The default is a new user who has finished Onboarding. */
export async function createTestServices(options: TestOptions = {}) {
  const device = createTestDevice(options);
  const sqlite = createTestSqlite();
  const scenarioSqlite = createScenarioSqlite(sqlite, options, device.getCurrentTime());
  await scenarioSqlite.seeding;
  return {
    billing: createScenarioBilling(options),
    device,
    files: createTestFiles(),
    notifications: createFakeNotifications(options.notificationPermission ?? 'granted'),
    sqlite: { ...sqlite, ...scenarioSqlite },
    TimePicker: options.TimePicker ?? (() => null),
  } satisfies Services;
}
