import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useAnnouncement } from '@/components/use-announcement';
import { playHaptic } from '@/state/actions/device-actions';
import { useApp } from '@/state/app-provider';

/** Keeps the screen on until the timer ends, and then signals the end. */
export function useTimerFeedback(hasEnded: boolean): void {
  const app = useApp();
  useFocusEffect(
    useCallback(
      () => (hasEnded ? undefined : app.services.device.acquireWakeLock()),
      [app, hasEnded],
    ),
  );

  useAnnouncement(hasEnded ? 'The timer has finished.' : null);

  const hadEnded = useRef(hasEnded);
  useEffect(() => {
    if (hasEnded && !hadEnded.current) playHaptic(app, 'success');
    hadEnded.current = hasEnded;
  }, [app, hasEnded]);
}
