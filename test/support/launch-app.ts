import { createAppContext } from '@/state/app-context';
import type { AppState } from '@/state/app-state';
import { startApp } from '@/state/lifecycle';
import { selectActivity } from '@/state/selectors/activity-selectors';

import { hasFakeTimers } from './fake-timers';
import { createTestServices, type TestOptions, type TestServices } from './test-services';

export type TestApp = Awaited<ReturnType<typeof startTestApp>>;

/** Lets background work finish. Every test service answers without a timeout. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the state layer, without screens, on existing services. Turns on Jest's fake timers. */
export async function startTestApp(services: TestServices) {
  if (!hasFakeTimers()) jest.useFakeTimers();
  const context = createAppContext(services);
  const stopApp = startApp(context);
  await flushPromises();
  return Object.assign(context, {
    services,
    stopApp,
    getState: context.store.getState,
    selectState: <Value>(selector: (state: AppState) => Value) =>
      selector(context.store.getState()),
    getActivity(activityId: string) {
      const activity = selectActivity(context.store.getState(), activityId);
      if (!activity) throw new Error(`No activity has the id "${activityId}"`);
      return activity;
    },
  });
}

export async function launchApp(options: TestOptions = {}) {
  return startTestApp(await createTestServices(options));
}

/** Returns a new app on the same database file and services. */
export async function restartApp(app: TestApp) {
  app.stopApp();
  await flushPromises();
  return startTestApp(app.services);
}

export async function moveToForeground(app: TestApp) {
  app.services.device.emitForeground();
  await flushPromises();
}
