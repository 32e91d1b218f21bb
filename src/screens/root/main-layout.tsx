import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useApp } from '@/state/app-provider';
import { selectCurrentActivity } from '@/state/selectors/activity-selectors';

import { dismissToRoute } from '../shared/navigation';

const MODAL_ROUTES = ['activity-form', 'premium', 'timer'];
const FADING_ROUTES = ['(tabs)', 'pick', 'filters', 'search', 'completion', 'unlocked/[id]'];

function useNotificationNavigation(): void {
  const app = useApp();
  useEffect(
    () =>
      app.services.notifications.addTapListener((kind) => {
        const hasTimer = Boolean(selectCurrentActivity(app.store.getState())?.timer);
        dismissToRoute(kind === 'timer' && hasTimer ? '/timer' : '/');
      }),
    [app],
  );
}

/** The stack of every screen after Onboarding. Unlisted routes use the platform's transition. */
export function MainLayout(): ReactElement {
  const modalAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';
  useNotificationNavigation();
  return (
    <Stack screenOptions={{ headerShown: false, animationDuration: 200 }}>
      {FADING_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ animation: 'fade' }} />
      ))}
      {/* These are not native modals, which would cover the dialog layer on iOS. */}
      {MODAL_ROUTES.map((name) => (
        <Stack.Screen key={name} name={name} options={{ animation: modalAnimation }} />
      ))}
    </Stack>
  );
}
