import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { AppRoot } from '@/app-root';
import type { Services } from '@/domain/services/services';
import { createBillingService } from '@/platform/billing/billing-service';
import { createDeviceService } from '@/platform/device-service';
import { createFileService } from '@/platform/file-service';
import { createNotificationService } from '@/platform/notification-service';
import { createSqliteService } from '@/platform/sqlite-service';
import { TimePicker } from '@/platform/time-picker';

// Installed apps find their data by this name, so it must not change after the first release.
const DATABASE_NAME = 'dopamine-menu.db';

const services: Services = {
  billing: createBillingService(),
  device: createDeviceService(),
  files: createFileService(),
  notifications: createNotificationService(),
  sqlite: createSqliteService(DATABASE_NAME),
  TimePicker,
};

function App(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
