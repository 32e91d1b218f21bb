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

/** isPadded is for content other than rows, which have their own padding. */
export function Card({
  isPadded,
  children,
}: {
  isPadded?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <CardSegment isFirst isLast style={isPadded && styles.padded}>
      {children}
    </CardSegment>
  );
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
  padded: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.md },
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
