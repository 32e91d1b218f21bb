import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';

import { Screen } from '../shared/screen';

/** Shown for an unknown route, and for a route whose record does not exist. */
export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState
        expression="curious"
        title="That’s not on the menu"
        text="The chef has looked under every lid."
      >
        <Button label="Back to the menu" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
