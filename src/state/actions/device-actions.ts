import { MINUTE_MS, toLocalTime, type LocalTime } from '@/domain/local-time';
import type { HapticKind } from '@/domain/services/device-service';

import type { AppContext } from '../app-context';
import { selectPreferences } from '../selectors/profile-selectors';

function isSameMinute(first: LocalTime, second: LocalTime): boolean {
  return (
    first.localDate === second.localDate &&
    first.timeOfDay === second.timeOfDay &&
    Math.abs(first.timestamp - second.timestamp) < MINUTE_MS
  );
}

/** Returns the exact time, and updates AppState.now if the minute has changed. */
export function refreshTime(app: AppContext): LocalTime {
  const now = toLocalTime(app.services.device.getCurrentTime());
  if (!isSameMinute(now, app.store.getState().now)) app.store.setState({ now });
  return now;
}

export function refreshDeviceState(app: AppContext): void {
  const { device } = app.services;
  app.store.setState({ is24HourClock: device.is24HourClock(), regionCode: device.getRegionCode() });
}

export function playHaptic(app: AppContext, kind: HapticKind): void {
  if (selectPreferences(app.store.getState()).hapticsEnabled) app.services.device.playHaptic(kind);
}
