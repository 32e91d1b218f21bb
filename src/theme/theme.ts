import { MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';
import { DARK_TINTS, LIGHT_TINTS, type Tint, type TintName } from './tints';

type Tokens = { colors: Record<ColorName, string>; tints: Record<TintName, Tint> };

type AppTheme = MD3Theme & Tokens;

function createTheme(baseTheme: MD3Theme, { colors, tints }: Tokens): AppTheme {
  return { ...baseTheme, tints, colors: { ...baseTheme.colors, ...colors } };
}

export const LIGHT_THEME = createTheme(MD3LightTheme, { colors: LIGHT_COLORS, tints: LIGHT_TINTS });

export const DARK_THEME = createTheme(MD3DarkTheme, { colors: DARK_COLORS, tints: DARK_TINTS });

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
