export const DOUBLE_TAP_TIMEOUT_MS = 350;
const DOUBLE_TAP_RADIUS = 24;

type Tap = { x: number; y: number; timestamp: number };

/** Returns true if tap closely follows the last accepted tap, in both time and position. */
export type DoubleTapDetector = (tap: Tap) => boolean;

export function createDoubleTapDetector(): DoubleTapDetector {
  let acceptedTap: Tap | null = null;
  return (tap) => {
    const isDoubleTap =
      acceptedTap !== null &&
      tap.timestamp - acceptedTap.timestamp < DOUBLE_TAP_TIMEOUT_MS &&
      Math.hypot(tap.x - acceptedTap.x, tap.y - acceptedTap.y) < DOUBLE_TAP_RADIUS;
    if (!isDoubleTap) acceptedTap = tap;
    return isDoubleTap;
  };
}
