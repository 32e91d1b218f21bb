import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';
import { useLayout } from '@/theme/use-layout';

import { AppText } from './app-text';
import { Column } from './box';
import { Circle } from './circle';
import { ClocheIllustration, type ClocheExpression } from './illustrations/cloche-illustration';

type EmptyStateProps = {
  expression: ClocheExpression;
  title: string;
  text: string;
  isOnBrand?: boolean;
  isSmall?: boolean;
  /** The action buttons. */
  children?: ReactNode;
};

/** The layout of every empty, loading and error state. */
export function EmptyState({
  expression,
  title,
  text,
  isOnBrand,
  isSmall,
  children,
}: EmptyStateProps): ReactElement {
  const { colors, tints } = useAppTheme();
  const { isCompact, hasLargeText, artworkScale } = useLayout();
  const compactSize = hasLargeText ? 80 : 128;
  const size = isSmall || isCompact ? compactSize : 220 * artworkScale;
  return (
    <Column gap={hasLargeText ? 'xs' : 'lg'} isCentered style={styles.container}>
      <Circle size={size} color={isOnBrand ? colors.brandVariant : tints.teal.container}>
        <ClocheIllustration width={size * 0.78} expression={expression} />
      </Circle>
      <Column gap="xs" style={styles.text}>
        <AppText
          role="heading"
          variant={isSmall ? 'heading' : 'title'}
          color={isOnBrand ? 'onBrand' : 'onSurface'}
          isCentered
        >
          {title}
        </AppText>
        <AppText
          variant="body"
          color={isOnBrand ? 'onBrandVariant' : 'onSurfaceVariant'}
          isCentered
        >
          {text}
        </AppText>
      </Column>
      {children && (
        <Column gap="xs" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.md },
  text: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 200, maxWidth: '100%' },
});
