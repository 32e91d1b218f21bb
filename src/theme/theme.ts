// Paper's Babel plugin has no mapping for MD3LightTheme or MD3DarkTheme, so importing either
// would bundle every Paper component.
import { DefaultTheme, useTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, type ColorName } from './colors';
import { DARK_TINTS, LIGHT_TINTS, type Tint, type TintName } from './tints';

type Tokens = { dark: boolean; colors: Record<ColorName, string>; tints: Record<TintName, Tint> };

type AppTheme = typeof DefaultTheme & Tokens;

function createTheme({ dark, colors, tints }: Tokens): AppTheme {
  return { ...DefaultTheme, dark, tints, colors: { ...DefaultTheme.colors, ...colors } };
}

export const LIGHT_THEME = createTheme({ dark: false, colors: LIGHT_COLORS, tints: LIGHT_TINTS });

export const DARK_THEME = createTheme({ dark: true, colors: DARK_COLORS, tints: DARK_TINTS });

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
