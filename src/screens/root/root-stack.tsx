import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useAppState } from '@/state/app-provider';
import { selectIsOnboardingDone } from '@/state/selectors/profile-selectors';
import { useAppTheme } from '@/theme/theme';

export function RootStack(): ReactElement {
  const { colors, dark } = useAppTheme();
  const isOnboardingDone = useAppState(selectIsOnboardingDone);
  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isOnboardingDone}>
          <Stack.Screen name="(main)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboardingDone}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
