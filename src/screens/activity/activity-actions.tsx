import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/box';
import { Button } from '@/components/button';
import type { Activity } from '@/domain/activity';
import { formatDuration, getTimerDurationMs } from '@/domain/duration';
import { hideActivity, restoreActivity } from '@/state/actions/activity-actions';
import { clearCurrentActivity, startTimer } from '@/state/actions/current-activity-actions';
import { useApp, useAppState } from '@/state/app-provider';
import { selectCurrentActivity } from '@/state/selectors/activity-selectors';

import { goBack } from '../shared/navigation';

/** Eight, eleven and eighteen are the duration amounts that take "an". */
const VOWEL_SOUND_PREFIX = /^(8|11|18) /;

function getStartTimerLabel(activity: Activity): string {
  const duration = formatDuration(getTimerDurationMs(activity));
  return `Start ${VOWEL_SOUND_PREFIX.test(duration) ? 'an' : 'a'} ${duration} timer`;
}

export function ActivityActions({ activity }: { activity: Activity }): ReactElement {
  const app = useApp();
  const current = useAppState(selectCurrentActivity);
  const isHidden = useAppState((state) => state.records.hiddenActivities.has(activity.id));
  const isCurrent = current?.activityId === activity.id;
  const hasTimer = isCurrent && current.timer !== null;

  async function openTimer(): Promise<void> {
    if (hasTimer || (await startTimer(app, activity))) router.navigate('/timer');
  }

  async function dismissActivity(): Promise<void> {
    if (await clearCurrentActivity(app)) goBack();
  }

  async function removeFromMenu(): Promise<void> {
    if (await hideActivity(app, activity.id)) goBack();
  }

  return (
    <>
      <Button
        label={hasTimer ? 'Show the timer' : getStartTimerLabel(activity)}
        variant="secondary"
        icon="timer"
        onPress={openTimer}
      />
      <Row isCentered isWrapping>
        {isCurrent && <Button label="Not now" variant="text" onPress={dismissActivity} />}
        {isHidden ? (
          <Button
            label="Restore to menu"
            variant="text"
            onPress={() => restoreActivity(app, activity.id)}
          />
        ) : (
          <Button label="Remove from menu" variant="text" onPress={removeFromMenu} />
        )}
      </Row>
    </>
  );
}
