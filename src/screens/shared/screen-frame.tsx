import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { flex } from '@/components/box';
import { useAppTheme } from '@/theme/theme';
import type { TintName } from '@/theme/tints';

export type ScreenFrameProps = {
  background?: 'background' | 'brand';
  /** The colour behind the status bar and the header. Defaults to background. */
  headerBackground?: 'background' | 'brand' | TintName;
  header?: ReactNode;
  children: ReactNode;
};

/** Covered screens stay mounted, so only the focused one may style the status bar. */
function FocusedStatusBar({ isLight }: { isLight: boolean }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={isLight ? 'light' : 'dark'} /> : null;
}

/** The background, the status bar and the top safe area of every screen. */
export function ScreenFrame({
  background = 'background',
  headerBackground,
  header,
  children,
}: ScreenFrameProps): ReactElement {
  const { colors, tints, dark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const colorName = headerBackground ?? background;
  const headerColor =
    colorName === 'background' || colorName === 'brand'
      ? colors[colorName]
      : tints[colorName].container;
  return (
    <View style={[flex.fill, { backgroundColor: colors[background], overflow: 'hidden' }]}>
      <FocusedStatusBar isLight={dark || colorName === 'brand'} />
      <View style={{ paddingTop: insets.top, backgroundColor: headerColor }}>{header}</View>
      {children}
    </View>
  );
}
