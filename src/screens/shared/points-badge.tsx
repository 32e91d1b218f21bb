import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/box';
import { Icon } from '@/components/icon';
import { formatCount, formatNumber } from '@/domain/text';
import { useAppState } from '@/state/app-provider';
import { selectPoints } from '@/state/selectors/profile-selectors';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

export function PointsBadge(): ReactElement {
  const { colors } = useAppTheme();
  const points = useAppState(selectPoints);
  return (
    <Row
      accessible
      aria-label={formatCount(points, 'point')}
      gap="xxs"
      style={[styles.badge, { backgroundColor: colors.accent }]}
    >
      <Icon name="star" weight="fill" size={16} color="onAccent" />
      <AppText variant="label" color="onAccent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {formatNumber(points)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { minHeight: 34, paddingHorizontal: SPACING.sm, borderRadius: RADII.full },
});
