import { router } from 'expo-router';
import { useRef } from 'react';

import type { Activity } from '@/domain/activity';
import { completeActivity } from '@/state/actions/completion-actions';
import { useApp } from '@/state/app-provider';

/** Returns the Done handler. It records at most one completion while the caller is mounted. */
export function useCompleteActivity(activity: Activity): () => Promise<void> {
  const app = useApp();
  const hasCompleted = useRef(false);

  return async () => {
    if (hasCompleted.current) return;
    hasCompleted.current = true;
    if (!(await completeActivity(app, activity))) {
      hasCompleted.current = false;
      return;
    }
    // Going back from CompletionScreen leads to the tabs, never to the finished activity.
    if (router.canDismiss()) router.dismissAll();
    router.push('/completion');
  };
}
