import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/metrics';

type BoxProps = ViewProps & { gap?: keyof typeof SPACING; isCentered?: boolean };

export function Column({ gap, isCentered, style, ...viewProps }: BoxProps): ReactElement {
  const alignItems = isCentered ? 'center' : 'stretch';
  return <View {...viewProps} style={[{ gap: gap && SPACING[gap], alignItems }, style]} />;
}

export function Row({
  gap,
  isCentered,
  isWrapping,
  style,
  ...viewProps
}: BoxProps & { isWrapping?: boolean }): ReactElement {
  const justifyContent = isCentered ? 'center' : 'flex-start';
  const flexWrap = isWrapping ? 'wrap' : 'nowrap';
  return (
    <View
      {...viewProps}
      style={[flex.row, { gap: gap && SPACING[gap], justifyContent, flexWrap }, style]}
    />
  );
}

export const flex = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spaceBetween: { justifyContent: 'space-between' },
  center: { alignItems: 'center', justifyContent: 'center' },
});
