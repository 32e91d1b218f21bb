import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, flex, Row } from '@/components/box';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { SwitchRow } from '@/components/icon-row';
import type { Activity } from '@/domain/activity';
import type { Timer } from '@/domain/record-schemas';
import {
  clearCurrentActivity,
  setTimerPaused,
  startTimer,
} from '@/state/actions/current-activity-actions';
import { setNotificationEnabled } from '@/state/actions/notification-actions';
import { useApp, useAppState } from '@/state/app-provider';
import type { AppState } from '@/state/app-state';
import { selectActivity, selectCurrentActivity } from '@/state/selectors/activity-selectors';
import { selectPreferences } from '@/state/selectors/profile-selectors';
import { useLayout } from '@/theme/use-layout';

import { TimerRing } from './timer-ring';
import { useTimerFeedback } from './use-timer-feedback';
import { NotFoundScreen } from '../errors/not-found-screen';
import { openMenu } from '../shared/navigation';
import { PermissionNotice } from '../shared/permission-notice';
import { Screen } from '../shared/screen';
import { ScreenHeader } from '../shared/screen-header';
import { useCompleteActivity } from '../shared/use-complete-activity';
import { useLastDefined } from '../shared/use-last-defined';
import { useRemainingMs } from '../shared/use-remaining-ms';

type TimerProps = { activity: Activity; timer: Timer };

function TimerActions({
  activity,
  timer,
  hasEnded,
}: TimerProps & { hasEnded: boolean }): ReactElement {
  const app = useApp();
  const completeActivity = useCompleteActivity(activity);
  const isPaused = timer.status === 'paused';

  async function dismissActivity(): Promise<void> {
    if (await clearCurrentActivity(app)) router.dismissAll();
  }

  return (
    <>
      <PermissionNotice kind="timer" />
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {hasEnded
          ? 'That’s the time. Finish or carry on.'
          : 'Stop whenever you like. It still counts.'}
      </AppText>
      <Button label="Done" icon="check" onPress={completeActivity} />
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
    </>
  );
}

function TimerContent({ activity, timer }: TimerProps): ReactElement {
  const app = useApp();
  const isAlertEnabled = useAppState((state) => selectPreferences(state).timerAlertEnabled);
  const { isCompact } = useLayout();
  const remainingMs = useRemainingMs(timer);
  useTimerFeedback(remainingMs === 0);

  return (
    <Screen
      header={<ScreenHeader isModal title="Now serving" />}
      footer={<TimerActions activity={activity} timer={timer} hasEnded={remainingMs === 0} />}
    >
      <View style={[flex.grow, flex.center]}>
        <TimerRing
          activity={activity}
          timer={timer}
          remainingMs={remainingMs}
          size={isCompact ? 160 : 264}
        />
      </View>
      <Column gap="xs" style={flex.grow}>
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
          {activity.title}
        </AppText>
        {activity.instructions !== '' && (
          <AppText
            variant={isCompact ? 'caption' : 'bodySmall'}
            color="onSurfaceVariant"
            isCentered
          >
            {activity.instructions}
          </AppText>
        )}
      </Column>
      <Card>
        <SwitchRow
          title="Notify me at the end"
          subtitle={
            Platform.OS === 'android' && !isAlertEnabled
              ? 'Your phone may ask to allow alarms'
              : undefined
          }
          icon="bell"
          tint="amber"
          isOn={isAlertEnabled}
          onChange={(isOn) => setNotificationEnabled(app, 'timer', isOn)}
        />
      </Card>
    </Screen>
  );
}

/** Done and "Not now" delete the record, whereas an expired one stays stored. */
function selectHasActivityExpired(state: AppState): boolean {
  return state.records.currentActivity.size > 0 && selectCurrentActivity(state) === null;
}

export function TimerScreen(): ReactElement {
  const hasExpired = useAppState(selectHasActivityExpired);
  useEffect(() => {
    if (hasExpired) openMenu();
  }, [hasExpired]);

  const current = useLastDefined(useAppState(selectCurrentActivity));
  const activity = useAppState((state) => selectActivity(state, current?.activityId));
  if (!activity || !current?.timer) return <NotFoundScreen />;
  return <TimerContent activity={activity} timer={current.timer} />;
}
