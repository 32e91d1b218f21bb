import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useApp, useAppState } from '@/state/app-provider';
import { selectCurrentActivity } from '@/state/selectors/activity-selectors';
import { selectIsOnboardingDone } from '@/state/selectors/profile-selectors';
import { useAppTheme } from '@/theme/theme';

import { openMenu } from '../shared/navigation';

const PAGE_ROUTES = [
  'activity/[id]',
  'pack/[id]',
  'preferences',
  'hidden-items',
  'backup',
  'about',
  'privacy',
  'terms',
];
const MODAL_ROUTES = ['activity-form', 'premium', 'timer'];
const FADING_ROUTES = ['pick', 'filters', 'search', 'completion', 'unlocked/[id]'];

function useNotificationNavigation(): void {
  const app = useApp();
  useEffect(
    () =>
      app.services.notifications.addTapListener((kind) => {
        const state = app.store.getState();
        if (!selectIsOnboardingDone(state)) return;
        if (kind === 'timer' && selectCurrentActivity(state)?.timer) router.navigate('/timer');
        else openMenu();
      }),
    [app],
  );
}

export function RootStack(): ReactElement {
  const { colors, dark } = useAppTheme();
  const isOnboardingDone = useAppState(selectIsOnboardingDone);
  const isMotionReduced = useReducedMotion();
  useNotificationNavigation();

  const baseTheme = dark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  const fadeOptions = { animation: 'fade' } as const;
  // These are stack screens, not native modals, so dialogs and messages always draw above them.
  const modalOptions = isMotionReduced
    ? fadeOptions
    : ({ animation: 'slide_from_bottom' } as const);

  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false, animationDuration: 200 }}>
        <Stack.Protected guard={isOnboardingDone}>
          <Stack.Screen name="(tabs)" options={fadeOptions} />
          {PAGE_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
          {MODAL_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={modalOptions} />
          ))}
          {FADING_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={fadeOptions} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboardingDone}>
          <Stack.Screen name="onboarding" options={fadeOptions} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
