import { createStore, type StoreApi } from 'zustand';

import { loadCatalogue } from '@/catalogue/load-catalogue';
import type { Database } from '@/database/database';
import { toLocalTime } from '@/domain/local-time';
import { EMPTY_RECORDS } from '@/domain/records';
import type { Services } from '@/domain/services/services';
import { createTaskQueue, type TaskQueue } from '@/domain/task-queue';

import { INITIAL_VIEW_STATE, type AppState } from './app-state';

/** The first parameter of every action. */
export type AppContext = {
  services: Services;
  store: StoreApi<AppState>;
  /** null until loadApp succeeds. */
  database: Database | null;
  enqueueDatabaseTask: TaskQueue;
  enqueueNotificationTask: TaskQueue;
};

export function createAppContext(services: Services): AppContext {
  const { device } = services;
  const store = createStore<AppState>(() => ({
    ...INITIAL_VIEW_STATE,
    catalogue: loadCatalogue(),
    loadStatus: 'loading',
    records: EMPTY_RECORDS,
    now: toLocalTime(device.getCurrentTime()),
    is24HourClock: device.is24HourClock(),
    regionCode: device.getRegionCode(),
    historyRevision: 0,
    premiumGrantCount: 0,
  }));
  return {
    services,
    store,
    database: null,
    enqueueDatabaseTask: createTaskQueue(),
    enqueueNotificationTask: createTaskQueue(),
  };
}
