import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import type { Activity } from '@/domain/activity';
import {
  clearCurrentActivity,
  setTimerPaused,
  startTimer,
} from '@/state/actions/current-activity-actions';
import { useApp } from '@/state/app-provider';

type TimerControlsProps = { activity: Activity; isPaused: boolean; hasEnded: boolean };

export function TimerControls({ activity, isPaused, hasEnded }: TimerControlsProps): ReactElement {
  const app = useApp();

  async function dismissActivity(): Promise<void> {
    if (await clearCurrentActivity(app)) router.dismissAll();
  }

  return (
    <Row gap="xs" isWrapping>
      {hasEnded ? (
        <Button
          label="Go again"
          variant="secondary"
          icon="refresh"
          onPress={() => startTimer(app, activity)}
          style={flex.grow}
        />
      ) : (
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          variant="secondary"
          icon={isPaused ? 'play' : 'pause'}
          onPress={() => setTimerPaused(app, !isPaused)}
          style={flex.grow}
        />
      )}
      <Button label="Not now" variant="secondary" onPress={dismissActivity} style={flex.grow} />
    </Row>
  );
}
