import { createBackup, planRestore, type Backup } from '@/domain/backup/backup';
import {
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  type BackupParseResult,
} from '@/domain/backup/parse-backup';
import { formatHistoryCsv } from '@/domain/history-csv';
import type { LocalTime } from '@/domain/local-time';
import type { Completion } from '@/domain/record-schemas';
import type { Records } from '@/domain/records';
import type { TextFile } from '@/domain/services/file-service';

import type { AppContext } from '../app-context';
import { INITIAL_VIEW_STATE } from '../app-state';
import { reportFailure, showMessage } from './message-actions';
import { runDatabaseTask, runWriteTask } from './run-action';

/** Receives a fraction from 0 to 1. */
type ProgressListener = (fraction: number) => void;

async function exportFile(
  app: AppContext,
  createFile: (records: Records, completions: Completion[], now: LocalTime) => TextFile,
  onProgress?: ProgressListener,
): Promise<void> {
  // The share sheet opens outside the task, so that it does not block other actions.
  const sharing = runDatabaseTask(app, async ({ database, state, now }) =>
    createFile(state.records, await database.readAllCompletions(onProgress), now),
  ).then((file) => {
    onProgress?.(1);
    return app.services.files.shareTextFile(file);
  });
  await reportFailure(app, 'The file couldn’t be made. Please try again.', sharing);
}

export function shareBackup(app: AppContext, onProgress?: ProgressListener): Promise<void> {
  return exportFile(
    app,
    (records, completions, now) => ({
      name: `dopamine-menu-backup-${now.localDate}.json`,
      mimeType: 'application/json',
      text: JSON.stringify(createBackup(records, completions, now)),
    }),
    onProgress,
  );
}

export function shareHistoryCsv(app: AppContext, onProgress?: ProgressListener): Promise<void> {
  return exportFile(
    app,
    (_records, completions, now) => ({
      name: `dopamine-menu-history-${now.localDate}.csv`,
      mimeType: 'text/csv',
      text: formatHistoryCsv(completions),
    }),
    onProgress,
  );
}

/** Changes nothing. Resolves to null if the user cancels the file picker. */
export async function pickBackup(
  app: AppContext,
  onReadStart?: () => void,
): Promise<BackupParseResult | null> {
  try {
    const file = await app.services.files.pickFile();
    if (!file) return null;
    if (file.byteCount > MAX_BACKUP_BYTE_COUNT) return { errorCode: 'too-large' };
    onReadStart?.();
    return parseBackup(await file.readText());
  } catch (error) {
    app.services.device.logError(error);
    return { errorCode: 'unreadable' };
  }
}

function resetViewState(app: AppContext): void {
  app.store.setState((state) => ({
    ...INITIAL_VIEW_STATE,
    historyRevision: state.historyRevision + 1,
  }));
}

/** Resolves to whether the data was replaced. */
export async function restoreBackup(
  app: AppContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<boolean> {
  const result = await runWriteTask(app, async ({ database, state }) => {
    await database.replaceAllRecords(planRestore(state.records, backup), onProgress);
    resetViewState(app);
    showMessage(app, 'Your backup is restored.');
  });
  return result !== null;
}

/** The lifecycle cancels the notifications when their records disappear. */
export async function eraseAllData(app: AppContext): Promise<void> {
  await runWriteTask(app, async ({ database }) => {
    await app.services.files.deleteTemporaryFiles();
    await database.deleteAllRecords();
    resetViewState(app);
  });
}
