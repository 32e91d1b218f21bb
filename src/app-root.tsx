import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Services } from '@/domain/services/services';
import { AppProvider } from '@/state/app-provider';

const routeContext = require.context('./app');

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routeContext} />
    </AppProvider>
  );
}
