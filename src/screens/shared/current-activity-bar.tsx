import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ArtworkBadge } from '@/components/artwork';
import { flex, Row } from '@/components/box';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import type { Activity } from '@/domain/activity';
import { formatCountdown } from '@/domain/duration';
import type { Timer } from '@/domain/record-schemas';
import { useAppState } from '@/state/app-provider';
import { selectActivity, selectCurrentActivity } from '@/state/selectors/activity-selectors';
import { FLOATING_SHADOW, RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { useLayout } from '@/theme/use-layout';

import { openActivity } from './navigation';
import { useCompleteActivity } from './use-complete-activity';
import { useRemainingMs } from './use-remaining-ms';

function ActivitySummary({
  activity,
  status,
  onPress,
}: {
  activity: Activity;
  status?: string;
  onPress(): void;
}): ReactElement {
  const { hasLargeText } = useLayout();
  return (
    <Touchable
      aria-label={`Now serving: ${activity.title}`}
      aria-valuetext={status}
      onPress={onPress}
      style={[flex.row, styles.summary, hasLargeText && { paddingStart: SPACING.lg }]}
    >
      {!hasLargeText && <ArtworkBadge subject={activity} size={44} />}
      <View style={flex.fill}>
        <AppText
          variant="labelSmall"
          color="onBrand"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {activity.title}
        </AppText>
        <AppText
          variant="caption"
          color="onBrandVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {status ?? 'Now serving'}
        </AppText>
      </View>
    </Touchable>
  );
}

function formatTimerStatus(timer: Timer, remainingMs: number): string {
  if (remainingMs === 0) return 'Timer finished';
  const countdown = formatCountdown(remainingMs);
  return timer.status === 'paused' ? `Paused at ${countdown}` : `${countdown} left`;
}

function TimerSummary({ activity, timer }: { activity: Activity; timer: Timer }): ReactElement {
  const status = formatTimerStatus(timer, useRemainingMs(timer));
  return (
    <ActivitySummary
      activity={activity}
      status={status}
      onPress={() => router.navigate('/timer')}
    />
  );
}

function ActivityBar({
  activity,
  timer,
}: {
  activity: Activity;
  timer: Timer | null;
}): ReactElement {
  const { colors } = useAppTheme();
  const completeActivity = useCompleteActivity(activity);
  return (
    <Row style={[styles.bar, { backgroundColor: colors.brand, borderColor: colors.brandVariant }]}>
      {timer ? (
        <TimerSummary activity={activity} timer={timer} />
      ) : (
        <ActivitySummary activity={activity} onPress={() => openActivity(activity.id)} />
      )}
      <IconButton
        icon="check"
        accessibilityLabel={`Done: ${activity.title}`}
        background="onBrand"
        onPress={completeActivity}
      />
    </Row>
  );
}

export function CurrentActivityBar(): ReactElement | null {
  const current = useAppState(selectCurrentActivity);
  const activity = useAppState((state) => selectActivity(state, current?.activityId));
  if (!current || !activity) return null;
  return <ActivityBar key={current.startedAt} activity={activity} timer={current.timer} />;
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    paddingEnd: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  summary: { flex: 1, gap: SPACING.sm, padding: SPACING.xs, borderRadius: RADII.sheet },
});
