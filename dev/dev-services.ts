import type { Services } from '@/domain/services/services';
import { createDeviceService } from '@/platform/device-service';
import { createFileService } from '@/platform/file-service';
import { createNotificationService } from '@/platform/notification-service';
import { createSqliteService } from '@/platform/sqlite-service';
import { TimePicker } from '@/platform/time-picker';
import { Storage } from 'expo-sqlite/kv-store';
import { Platform } from 'react-native';

import { createBrowserFileService, downloadDatabase } from './browser/browser-files';
import { BrowserTimePicker } from './browser/browser-time-picker';
import { createFakeBilling, type SubscriptionStorage } from './fakes/fake-billing';
import { createFakeNotifications } from './fakes/fake-notifications';
import { createScenarioBilling, createScenarioSqlite } from './scenarios/scenario-services';
import type { Scenario } from './scenarios/scenarios';

const DATABASE_NAME = 'dev.db';

/** Every scenario reuses one file, because expo-sqlite holds at most six files in a browser. */
const SCENARIO_DATABASE_NAME = 'scenario.db';

const SUBSCRIPTION_KEY = 'subscribedProductId';

/** Kept outside the app's database, so that a subscription survives a restart and an erase. */
const persistentSubscription: SubscriptionStorage = {
  readProductId: async () => (await Storage.getItem(SUBSCRIPTION_KEY)) || null,
  writeProductId: (productId) => Storage.setItem(SUBSCRIPTION_KEY, productId ?? ''),
};

type PlatformServices = Omit<Services, 'billing' | 'device'>;

function createPhoneServices(databaseName: string): PlatformServices {
  return {
    files: createFileService(),
    notifications: createNotificationService(),
    sqlite: createSqliteService(databaseName),
    TimePicker,
  };
}

function createBrowserServices(databaseName: string): PlatformServices {
  return {
    files: createBrowserFileService(),
    // The fake is not persisted. Without the permission, a reload would turn the reminder off.
    notifications: createFakeNotifications('granted'),
    sqlite: {
      ...createSqliteService(databaseName),
      shareDatabaseFile: () => downloadDatabase(databaseName),
    },
    TimePicker: BrowserTimePicker,
  };
}

export function createDevServices(scenario: Scenario | null): Services {
  const createPlatformServices =
    Platform.OS === 'web' ? createBrowserServices : createPhoneServices;
  const device = createDeviceService();
  if (scenario === null) {
    const billing = createFakeBilling(persistentSubscription);
    return { ...createPlatformServices(DATABASE_NAME), device, billing };
  }

  const services = createPlatformServices(SCENARIO_DATABASE_NAME);
  return {
    ...services,
    device,
    billing: createScenarioBilling(scenario),
    notifications: scenario.notificationPermission
      ? createFakeNotifications(scenario.notificationPermission)
      : services.notifications,
    sqlite: createScenarioSqlite(services.sqlite, scenario, device.getCurrentTime()),
  };
}
