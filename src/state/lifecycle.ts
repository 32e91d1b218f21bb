import { MINUTE_MS } from '@/domain/local-time';
import type { Unsubscribe } from '@/domain/services/unsubscribe';

import { refreshDeviceState, refreshTime } from './actions/device-actions';
import { closeDatabase, loadApp } from './actions/load-actions';
import {
  reconcileDeniedNotifications,
  reconcileReminder,
  reconcileTimerAlert,
} from './actions/notification-actions';
import { refreshEntitlement, savePremiumStatus } from './actions/premium-actions';
import type { AppContext } from './app-context';
import type { AppState } from './app-state';
import { selectReminderTime, selectTimerAlertTimestamp } from './selectors/notification-selectors';
import { selectIsOnboardingDone } from './selectors/profile-selectors';

/** Ignores changes until the database has loaded. */
function subscribeToValue(
  app: AppContext,
  selector: (state: AppState) => unknown,
  listener: (app: AppContext) => unknown,
): Unsubscribe {
  return app.store.subscribe((state, previousState) => {
    if (state.loadStatus === 'ready' && selector(state) !== selector(previousState)) listener(app);
  });
}

/** Refreshes the time at the start of each minute, which covers midnight and every expiry. */
function startClock(app: AppContext): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  function scheduleTick(): void {
    clearTimeout(timeoutId);
    const { timestamp } = refreshTime(app);
    timeoutId = setTimeout(scheduleTick, MINUTE_MS - (timestamp % MINUTE_MS));
  }
  scheduleTick();
  // Timeouts are suspended in the background.
  const removeListener = app.services.device.addForegroundListener(scheduleTick);
  return () => {
    removeListener();
    clearTimeout(timeoutId);
  };
}

/** Reads again everything that can change while the app is closed or in the background. */
function reconcileExternalState(app: AppContext): void {
  if (app.store.getState().loadStatus !== 'ready') return;
  refreshDeviceState(app);
  void reconcileDeniedNotifications(app);
  void reconcileReminder(app);
  void reconcileTimerAlert(app);
  void refreshEntitlement(app);
}

/** Loads the database and starts the listeners. The returned function reverses both. */
export function startApp(app: AppContext): () => void {
  const { billing, device } = app.services;
  const subscriptions = [
    startClock(app),
    device.addForegroundListener(() => reconcileExternalState(app)),
    billing.addPurchaseListener(({ active }) => active && savePremiumStatus(app, true)),
    subscribeToValue(app, (state) => state.loadStatus, reconcileExternalState),
    subscribeToValue(app, selectIsOnboardingDone, refreshEntitlement),
    subscribeToValue(app, selectReminderTime, reconcileReminder),
    subscribeToValue(app, selectTimerAlertTimestamp, reconcileTimerAlert),
  ];
  void loadApp(app);
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    void closeDatabase(app);
  };
}
