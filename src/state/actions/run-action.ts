import type { Database } from '@/database/database';
import type { LocalTime } from '@/domain/local-time';
import type { Records } from '@/domain/records';
import type { RecordChange } from '@/domain/tables';

import type { AppContext } from '../app-context';
import type { AppState } from '../app-state';
import { refreshTime } from './device-actions';
import { dismissMessage, reportFailure } from './message-actions';

const SAVE_FAILURE_TEXT = 'That didn’t save, so nothing has changed. Please try again.';

/** state and now are read when the task starts, after every earlier task has settled. */
type DatabaseTask<Result> = (input: {
  database: Database;
  state: AppState;
  now: LocalTime;
}) => Promise<Result>;

/** Reads share the queue with writes, so that they never observe an open transaction. */
export function runDatabaseTask<Result>(
  app: AppContext,
  task: DatabaseTask<Result>,
): Promise<Result> {
  return app.enqueueDatabaseTask(() => {
    if (!app.database) throw new Error('AppContext.database is null: loadApp has not succeeded');
    const now = refreshTime(app);
    return task({ database: app.database, state: app.store.getState(), now });
  });
}

/** Resolves to null, and tells the user, if task rejects. */
export function runWriteTask<Result>(
  app: AppContext,
  task: DatabaseTask<Result>,
): Promise<Result | null> {
  // The message of an earlier attempt would contradict a retry that succeeds.
  const { message } = app.store.getState();
  if (message?.text === SAVE_FAILURE_TEXT) dismissMessage(app, message.id);
  return reportFailure(app, SAVE_FAILURE_TEXT, runDatabaseTask(app, task));
}

/** Resolves to whether the changes were saved. */
export async function saveChanges(
  app: AppContext,
  planChanges: (records: Records, now: LocalTime) => RecordChange[],
): Promise<boolean> {
  const result = await runWriteTask(app, ({ database, state, now }) =>
    database.commitChanges(planChanges(state.records, now)),
  );
  return result !== null;
}
