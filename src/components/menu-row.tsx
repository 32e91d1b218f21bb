import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import type { Activity } from '@/domain/activity';
import { joinLabels } from '@/domain/labels';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { AppText } from './app-text';
import { flex, Row } from './box';
import { Icon } from './icon';
import { Touchable } from './touchable';

type MenuRowProps = {
  activity: Activity;
  sourceLabel: string;
  isNew: boolean;
  isFavourite: boolean;
  onPress(activityId: string): void;
};

/** Drawn in SVG, because a dotted border on one side renders differently on each platform. */
function DottedLeader(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.leader}>
      <Svg width={MAX_CONTENT_WIDTH} height={2} style={styles.leaderDots}>
        <Line
          x1={1}
          y1={1}
          x2={MAX_CONTENT_WIDTH}
          y2={1}
          stroke={colors.outline}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeDasharray="0.1 6"
        />
      </Svg>
    </View>
  );
}

export function MenuRow({
  activity,
  sourceLabel,
  isNew,
  isFavourite,
  onPress,
}: MenuRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const { id, title, durationLabel } = activity;
  const spokenParts = [
    title,
    durationLabel,
    sourceLabel,
    isNew && 'New',
    isFavourite && 'Favourite',
  ];
  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => onPress(id)}
      style={styles.row}
    >
      <View style={styles.titleLine}>
        <AppText variant="label" style={flex.shrink}>
          {title}
        </AppText>
        {durationLabel !== '' && !hasLargeText && (
          <>
            <DottedLeader />
            <AppText variant="italicSmall" style={styles.duration}>
              {durationLabel}
            </AppText>
          </>
        )}
      </View>
      <Row gap="xxs">
        {isFavourite && <Icon name="heart" weight="fill" size={14} tint="pink" />}
        <AppText variant="caption" color="onSurfaceVariant" style={flex.shrink}>
          {joinLabels(hasLargeText && durationLabel, sourceLabel)}
          {isNew && (
            <AppText variant="labelSmall" color="primary">
              {' · New'}
            </AppText>
          )}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 62,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  titleLine: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  leader: { flexGrow: 1, height: 2, marginBottom: 5, overflow: 'hidden' },
  leaderDots: { position: 'absolute' },
  duration: { maxWidth: '40%', flexShrink: 0, textAlign: 'right' },
});
