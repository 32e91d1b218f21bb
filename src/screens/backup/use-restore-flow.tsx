import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Dialog } from '@/components/dialog';
import type { Backup } from '@/domain/backup/backup';
import type { BackupErrorCode, BackupParseResult } from '@/domain/backup/parse-backup';
import { formatCount } from '@/domain/text';
import { formatFullDate } from '@/domain/time-labels';
import { pickBackup, restoreBackup } from '@/state/actions/data-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectIsOnboardingDone } from '@/state/selectors/profile-selectors';

import { ProgressDialog } from './progress-dialog';

const ERROR_TEXT: Record<BackupErrorCode, string> = {
  'too-large': 'That file is over 50 MB, which is too big to be restored.',
  unreadable: 'That file couldn’t be opened. If it’s in cloud storage, download it first.',
  empty: 'That file is empty.',
  truncated: 'That backup is cut short or damaged. Try another copy of it.',
  foreign: 'That file isn’t a Dopamine Menu backup.',
  'newer-version': 'That backup is from a newer version of Dopamine Menu. Update the app first.',
  'invalid-record': 'Part of that backup is missing or damaged.',
  'duplicate-record': 'That backup lists the same entry twice.',
  'points-mismatch': 'The points in that backup don’t match its history.',
};

const REPLACEMENT_WARNING = '\n\nIt replaces everything now in the app.';

type RestoreStep = BackupParseResult | { title: string; fraction: number } | null;

function formatBackupSummary({ localDate, profile, tables }: Backup): string {
  return [
    `Saved on ${formatFullDate(localDate)}`,
    `${formatCount(tables.completions.length, 'thing')} done, ${formatCount(profile.points, 'point')}`,
    `${formatCount(tables.packStates.length, 'pack')} earned`,
    `${formatCount(tables.ownActivities.length, 'activity', 'activities')} of your own`,
  ].join('\n');
}

/** Picks a backup, confirms it and restores it. The caller renders restoreDialog. */
export function useRestoreFlow(): {
  startRestore(): Promise<void>;
  restoreDialog: ReactElement | null;
} {
  const app = useApp();
  const hasData = useAppState(selectIsOnboardingDone);
  const [step, setStep] = useState<RestoreStep>(null);
  const closeDialog = (): void => setStep(null);

  async function startRestore(): Promise<void> {
    setStep(await pickBackup(app, () => setStep({ title: 'Reading your backup', fraction: 0 })));
  }

  async function replaceData(backup: Backup): Promise<void> {
    const showProgress = (fraction: number): void =>
      setStep({ title: 'Restoring your backup', fraction });
    showProgress(0);
    await restoreBackup(app, backup, showProgress);
    closeDialog();
  }

  function renderDialog(): ReactElement | null {
    if (step === null) return null;
    if ('fraction' in step) return <ProgressDialog {...step} />;
    if ('errorCode' in step) {
      return (
        <Dialog
          title="Nothing was changed"
          expression="apologetic"
          text={ERROR_TEXT[step.errorCode]}
          onDismiss={closeDialog}
        >
          <Button label="Choose another file" onPress={startRestore} />
          <Button label="Close" variant="secondary" onPress={closeDialog} />
        </Dialog>
      );
    }
    return (
      <ConfirmDialog
        title="Restore this backup?"
        text={formatBackupSummary(step.backup) + (hasData ? REPLACEMENT_WARNING : '')}
        isDestructive={hasData}
        confirmLabel={hasData ? 'Replace and restore' : 'Restore it'}
        cancelLabel="Cancel"
        onConfirm={() => replaceData(step.backup)}
        onClose={closeDialog}
      />
    );
  }

  return { startRestore, restoreDialog: renderDialog() };
}
