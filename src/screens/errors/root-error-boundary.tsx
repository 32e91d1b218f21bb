import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { UiProvider } from '@/components/ui-provider';

import { Screen } from '../shared/screen';

/** Replaces the root layout after a render error, so it provides its own theme. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);

  function retryFromMenu(): Promise<void> {
    // Rendering the same route again could repeat the error.
    router.dismissTo('/');
    return retry();
  }

  return (
    <UiProvider>
      <Screen>
        <EmptyState
          expression="apologetic"
          title="We dropped a plate"
          text="Something went wrong on this screen, but everything you saved is safe."
        >
          <Button label="Retry" onPress={retryFromMenu} />
        </EmptyState>
      </Screen>
    </UiProvider>
  );
}
