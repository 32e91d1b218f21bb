import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SPACING } from '@/theme/metrics';
import { useLayout } from '@/theme/use-layout';

import { AppText } from './app-text';
import { flex } from './box';
import { Touchable, type PressHandler } from './touchable';

export type ListRowProps = AccessibilityProps & {
  title: string;
  subtitle?: string;
  /** Decoration, omitted at large font sizes. */
  leading: ReactNode;
  trailing?: ReactNode;
  onPress?: PressHandler;
};

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { hasLargeText } = useLayout();
  const content = (
    <>
      {!hasLargeText && leading}
      <View style={flex.fill}>
        <AppText variant="label">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceVariant">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      {...accessibilityProps}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
