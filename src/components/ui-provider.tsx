import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DARK_THEME, LIGHT_THEME } from '@/theme/theme';

import { DialogHost } from './dialog-host';
import { DoubleTapGuard } from './touchable';

/** Provides the theme, the double tap guard, the safe areas and the dialog layer. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <PaperThemeProvider theme={theme}>
      <DoubleTapGuard>
        <SafeAreaProvider>
          <DialogHost>{children}</DialogHost>
        </SafeAreaProvider>
      </DoubleTapGuard>
    </PaperThemeProvider>
  );
}
