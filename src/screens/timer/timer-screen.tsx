import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, flex } from '@/components/box';
import { SupportingText } from '@/components/supporting-text';
import type { Activity } from '@/domain/activity';
import type { Timer } from '@/domain/record-schemas';
import { useAppState } from '@/state/app-provider';
import type { AppState } from '@/state/app-state';
import { selectActivity, selectCurrentActivity } from '@/state/selectors/activity-selectors';
import { useLayout } from '@/theme/use-layout';

import { TimerControls } from './timer-controls';
import { TimerHeader } from './timer-header';
import { TimerRing } from './timer-ring';
import { useTimerFeedback } from './use-timer-feedback';
import { NotFoundScreen } from '../errors/not-found-screen';
import { DoneButton } from '../shared/done-button';
import { openMenu } from '../shared/navigation';
import { PermissionNotice } from '../shared/permission-notice';
import { Screen } from '../shared/screen';
import { useLastDefined } from '../shared/use-last-defined';
import { useRemainingMs } from '../shared/use-remaining-ms';

const LONG_TEXT_LENGTH = 220;

const RUNNING_NOTE = 'Stop whenever you like. It still counts.';
const ENDED_NOTE = 'That’s the time. Finish or carry on.';

function TimerContent({ activity, timer }: { activity: Activity; timer: Timer }): ReactElement {
  const { isCompact, artworkScale } = useLayout();
  const remainingMs = useRemainingMs(timer);
  const hasEnded = remainingMs === 0;
  useTimerFeedback(hasEnded);

  // The text must not push the countdown off the screen.
  const isRingFirst =
    isCompact || activity.title.length + activity.instructions.length > LONG_TEXT_LENGTH;
  const ring = (
    <View style={[flex.grow, flex.center]}>
      <TimerRing
        activity={activity}
        timer={timer}
        remainingMs={remainingMs}
        size={isCompact ? 160 : 290 * artworkScale}
      />
    </View>
  );
  return (
    <Screen
      header={<TimerHeader hasEnded={hasEnded} />}
      footerNote={<SupportingText text={hasEnded ? ENDED_NOTE : RUNNING_NOTE} />}
      primaryAction={<DoneButton activity={activity} />}
      secondaryActions={
        <TimerControls
          activity={activity}
          isPaused={timer.status === 'paused'}
          hasEnded={hasEnded}
        />
      }
    >
      {!hasEnded && <PermissionNotice kind="timer" />}
      {isRingFirst && ring}
      <Column gap="xxs">
        {!isCompact && (
          <AppText variant="italic" color="onSurfaceVariant" isCentered>
            Now serving
          </AppText>
        )}
        <AppText role="heading" variant={isCompact ? 'heading' : 'title'} isCentered>
          {activity.title}
        </AppText>
        <SupportingText
          text={activity.instructions}
          variant={isCompact ? 'caption' : 'bodySmall'}
        />
      </Column>
      {!isRingFirst && ring}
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
