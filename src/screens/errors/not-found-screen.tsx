import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { useAppState } from '@/state/app-provider';
import { selectIsOnboardingDone } from '@/state/selectors/profile-selectors';

import { Screen } from '../shared/screen';

/** Shown for an unknown route, and for a route whose record does not exist. */
export function NotFoundScreen(): ReactElement {
  // Navigation to the Menu does nothing while Onboarding guards it.
  const homePathname = useAppState(selectIsOnboardingDone) ? '/' : '/onboarding';
  return (
    <Screen>
      <EmptyState
        expression="curious"
        title="That’s not on the menu"
        text="The chef has looked under every lid."
      >
        <Button label="Back to the menu" onPress={() => router.dismissTo(homePathname)} />
      </EmptyState>
    </Screen>
  );
}
