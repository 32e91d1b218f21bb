import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';

import { AppText } from '@/components/app-text';
import { ArtworkBadge } from '@/components/artwork';
import { flex } from '@/components/box';
import { CARD_BORDER_WIDTH } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Touchable } from '@/components/touchable';
import type { Completion } from '@/domain/record-schemas';
import { formatTimeOfDay } from '@/domain/time-labels';
import { useAppState } from '@/state/app-provider';
import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { useUndoCompletion } from '../shared/use-undo-completion';

const ACTION_WIDTH = 96;

type CompletionRowProps = {
  completion: Completion;
  /** True while Undo is revealed. */
  isOpen: boolean;
  onOpenChange(openCompletionId: string | null): void;
};

/** A swipe or a tap reveals Undo. The swipe is a native scroll that snaps to either end. */
export function CompletionRow({
  completion,
  isOpen,
  onOpenChange,
}: CompletionRowProps): ReactElement {
  const { colors } = useAppTheme();
  const { contentWidth } = useLayout();
  const is24HourClock = useAppState((state) => state.is24HourClock);
  const undoCompletion = useUndoCompletion();
  const scrollView = useRef<ScrollViewInstance>(null);
  const previousOffset = useRef(0);
  const { id, activityTitle, course, pointsAwarded } = completion;
  const time = formatTimeOfDay(completion.timeOfDay, is24HourClock);

  useEffect(() => {
    const x = isOpen ? ACTION_WIDTH : 0;
    if (x !== previousOffset.current) scrollView.current?.scrollTo({ x });
  }, [isOpen]);

  function trackSwipe(offset: number): void {
    const wasPastMidpoint = previousOffset.current > ACTION_WIDTH / 2;
    const isPastMidpoint = offset > ACTION_WIDTH / 2;
    previousOffset.current = offset;
    if (isPastMidpoint !== wasPastMidpoint && isPastMidpoint !== isOpen)
      onOpenChange(isPastMidpoint ? id : null);
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="completion-row"
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollsToTop={false}
      showsHorizontalScrollIndicator={false}
      snapToOffsets={[0, ACTION_WIDTH]}
      decelerationRate="fast"
      scrollEventThrottle={16}
      onScroll={(event) => trackSwipe(event.nativeEvent.contentOffset.x)}
    >
      <View style={{ width: contentWidth - 2 * CARD_BORDER_WIDTH }}>
        <ListRow
          title={activityTitle}
          subtitle={time}
          aria-label={`${activityTitle}, ${time}, ${pointsAwarded} points`}
          aria-expanded={isOpen}
          accessibilityHint="Shows Undo"
          leading={<ArtworkBadge subject={{ course }} size={42} />}
          trailing={
            <AppText variant="label" color="primary">
              +{pointsAwarded}
            </AppText>
          }
          onPress={() => onOpenChange(isOpen ? null : id)}
        />
      </View>
      <Touchable
        aria-label={`Undo ${activityTitle}`}
        aria-hidden={!isOpen}
        onPress={() => undoCompletion(completion)}
        style={[flex.row, flex.center, styles.action, { backgroundColor: colors.error }]}
      >
        <Icon name="undo" size={16} color="onError" />
        <AppText variant="label" color="onError" maxFontSizeMultiplier={1.5}>
          Undo
        </AppText>
      </Touchable>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ action: { width: ACTION_WIDTH, gap: SPACING.xxs } });
