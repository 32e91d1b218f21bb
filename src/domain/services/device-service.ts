import type { DateTime } from 'luxon';

import type { Unsubscribe } from './unsubscribe';

export type HapticKind = 'light' | 'success';

export type DeviceService = {
  /** The current time in the device's current time zone. */
  getCurrentTime(): DateTime<true>;
  is24HourClock(): boolean;
  /** An ISO 3166-1 alpha-2 code. */
  getRegionCode(): string | null;
  getAppVersion(): string;
  /** A uniform number in [0, 1). */
  getRandomNumber(): number;
  createId(): string;
  /** Writes a handled error to the device's local log. */
  logError(error: unknown): void;
  playHaptic(kind: HapticKind): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
  addForegroundListener(listener: () => void): Unsubscribe;
};
