import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';
import { DARK_TINTS, LIGHT_TINTS, type Tint, type TintName } from './tints';
import { TEXT_STYLES } from './typography';

type Tokens = { colors: Record<ColorName, string>; tints: Record<TintName, Tint> };

type AppTheme = MD3Theme & Tokens;

function createTheme(baseTheme: MD3Theme, { colors, tints }: Tokens): AppTheme {
  const { fonts } = baseTheme;
  const fontReset = { fontWeight: 'normal', letterSpacing: 0 } as const;
  return {
    ...baseTheme,
    tints,
    colors: {
      ...baseTheme.colors,
      ...colors,
      inverseSurface: colors.onSurface,
      inverseOnSurface: colors.background,
      inversePrimary: baseTheme.dark ? LIGHT_COLORS.primary : colors.accent,
    },
    fonts: {
      ...fonts,
      bodyMedium: { ...TEXT_STYLES.caption, ...fontReset },
      labelLarge: { ...TEXT_STYLES.label, ...fontReset },
    },
  };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, { colors: LIGHT_COLORS, tints: LIGHT_TINTS });

export const DARK_THEME = createTheme(MD3DarkTheme, { colors: DARK_COLORS, tints: DARK_TINTS });

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
