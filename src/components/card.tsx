import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

export const CARD_BORDER_WIDTH = 1;

type CardSegmentProps = ViewProps & { isFirst?: boolean; isLast?: boolean };

/** One slice of a card, for a virtualised list whose rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardSegmentProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    />
  );
}

export function Card(props: ViewProps): ReactElement {
  return <CardSegment {...props} isFirst isLast />;
}

export function BrandCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.brandCard, { backgroundColor: colors.brand }]}>{children}</View>;
}

const styles = StyleSheet.create({
  segment: {
    borderLeftWidth: CARD_BORDER_WIDTH,
    borderRightWidth: CARD_BORDER_WIDTH,
    overflow: 'hidden',
  },
  brandCard: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.card },
  first: {
    paddingTop: SPACING.xxs,
    borderTopWidth: CARD_BORDER_WIDTH,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    paddingBottom: SPACING.xxs,
    borderBottomWidth: CARD_BORDER_WIDTH,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
