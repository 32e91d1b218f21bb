import { useState, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { EmptyState } from '@/components/empty-state';
import { resetDatabase, retryLoad, shareDatabaseFile } from '@/state/actions/load-actions';
import { useApp, useAppState } from '@/state/app-provider';

import { Screen } from '../shared/screen';

export function LoadErrorScreen(): ReactElement {
  const app = useApp();
  const isNewerFormat = useAppState((state) => state.loadStatus === 'newer-format');
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <Screen
      primaryAction={<Button label="Retry" onPress={() => retryLoad(app)} />}
      secondaryActions={
        <>
          <Button
            label="Save a copy of my data"
            variant="secondary"
            icon="share"
            onPress={() => shareDatabaseFile(app)}
          />
          <Button
            label="Erase and start again"
            variant="text"
            onPress={() => setIsConfirmingReset(true)}
          />
        </>
      }
    >
      <EmptyState
        expression="apologetic"
        title="Your menu didn’t open"
        text={
          isNewerFormat
            ? 'It was saved by a newer version of Dopamine Menu, so update the app to open it.'
            : 'Nothing has been changed or erased, and another try often works.'
        }
      />
      {isConfirmingReset && (
        <ConfirmDialog
          title="Start again?"
          text="This erases your points, history and own activities for good. If you have a backup, you can restore it afterwards."
          confirmLabel="Erase everything"
          cancelLabel="Keep my data"
          onConfirm={() => resetDatabase(app)}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
