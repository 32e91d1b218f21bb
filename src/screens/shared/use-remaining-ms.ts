import { useCallback, useSyncExternalStore } from 'react';

import { SECOND_MS } from '@/domain/local-time';
import type { Timer } from '@/domain/record-schemas';
import { getRemainingMs } from '@/domain/timer';
import { useApp } from '@/state/app-provider';

const POLL_INTERVAL_MS = 250;

/** Rounded up to a whole second, so that the caller re-renders once a second. */
export function useRemainingMs(timer: Timer): number {
  const { device } = useApp().services;

  const getSnapshot = useCallback((): number => {
    const remainingMs = getRemainingMs(timer, device.getCurrentTime().toMillis());
    return Math.ceil(remainingMs / SECOND_MS) * SECOND_MS;
  }, [device, timer]);

  const subscribe = useCallback(
    (onChange: () => void): (() => void) => {
      const intervalId = setInterval(() => {
        if (timer.status === 'paused' || getSnapshot() === 0) clearInterval(intervalId);
        onChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [getSnapshot, timer],
  );

  return useSyncExternalStore(subscribe, getSnapshot);
}
