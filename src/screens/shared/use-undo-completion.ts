import type { Completion } from '@/domain/record-schemas';
import { undoCompletion } from '@/state/actions/completion-actions';
import { showMessage } from '@/state/actions/message-actions';
import { useApp } from '@/state/app-provider';

/** Returns a handler that undoes a completion and confirms it. It resolves to false on failure. */
export function useUndoCompletion(): (completion: Completion) => Promise<boolean> {
  const app = useApp();
  return async (completion) => {
    const isSaved = await undoCompletion(app, completion.id);
    if (isSaved) showMessage(app, `Undone, along with its ${completion.pointsAwarded} points.`);
    return isSaved;
  };
}
