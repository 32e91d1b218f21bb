import { router } from 'expo-router';

import { pickRandomActivity } from '@/state/actions/pick-actions';
import { useApp } from '@/state/app-provider';

function openPickScreen(): void {
  router.navigate('/pick');
}

/** Returns a handler that picks and calls showResult, or opens Premium at the daily limit. */
export function usePickActivity(
  packId: string | null,
  showResult: (() => void) | null = openPickScreen,
): () => Promise<void> {
  const app = useApp();
  return async () => {
    const status = await pickRandomActivity(app, packId);
    if (status === 'limit-reached') router.navigate('/premium?reason=pick-limit');
    else if (status !== null) showResult?.();
  };
}
