import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { DARK_THEME, LIGHT_THEME } from '@/theme/theme';

import { DialogHost } from './dialog';
import { DoubleTapGuard } from './touchable';

/** Provides what the shared components need: the theme, the dialog layer and the tap guard. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <PaperThemeProvider theme={theme}>
      <DoubleTapGuard>
        <DialogHost>{children}</DialogHost>
      </DoubleTapGuard>
    </PaperThemeProvider>
  );
}
