import type { ComponentType } from 'react';

import type { BillingService } from './billing-service';
import type { DeviceService } from './device-service';
import type { FileService } from './file-service';
import type { NotificationService } from './notification-service';
import type { SqliteService } from './sqlite-service';
import type { TimePickerProps } from './time-picker';

/** Everything that an entry point passes to AppRoot. */
export type Services = {
  billing: BillingService;
  device: DeviceService;
  files: FileService;
  notifications: NotificationService;
  sqlite: SqliteService;
  TimePicker: ComponentType<TimePickerProps>;
};
