import type { Activity } from '@/domain/activity';
import {
  createCompletion,
  planCompletion,
  planCompletionUndo,
  type CompletionResult,
} from '@/domain/completion';
import type { CompletionPage, CourseCounts } from '@/domain/history';

import type { AppContext } from '../app-context';
import { playHaptic } from './device-actions';
import { runDatabaseTask, runWriteTask } from './run-action';

/** Resolves to null if the save failed. */
export function completeActivity(
  app: AppContext,
  activity: Activity,
): Promise<CompletionResult | null> {
  return runWriteTask(app, async ({ database, state, now }) => {
    const completion = createCompletion(app.services.device.createId(), activity, now);
    const { changes, result } = planCompletion(state.records, state.catalogue.packs, completion);
    await database.commitChanges(changes);
    app.store.setState({
      latestCompletion: result,
      historyRevision: state.historyRevision + 1,
      message: null,
    });
    playHaptic(app, 'success');
    return result;
  });
}

/** Idempotent. Resolves to false only if the save failed. */
export async function undoCompletion(app: AppContext, completionId: string): Promise<boolean> {
  const result = await runWriteTask(app, async ({ database, state }) => {
    const completion = await database.findCompletion(completionId);
    if (!completion) return;
    await database.commitChanges(planCompletionUndo(state.records, completion));
    app.store.setState({ historyRevision: state.historyRevision + 1 });
  });
  return result !== null;
}

export function readCompletionPage(
  app: AppContext,
  cursor: string | null,
  pageSize: number,
): Promise<CompletionPage> {
  return runDatabaseTask(app, ({ database }) => database.readCompletionPage(cursor, pageSize));
}

export function countCompletionsByCourse(app: AppContext): Promise<CourseCounts> {
  return runDatabaseTask(app, ({ database }) => database.countCompletionsByCourse());
}
