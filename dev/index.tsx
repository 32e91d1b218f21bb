import '@expo/metro-runtime';

import { AppRoot } from '@/app-root';
import { registerRootComponent } from 'expo';
import { getLinkingURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { createDevServices } from './dev-services';
import { findLaunchScenario } from './scenarios/launch-scenario';

const services = createDevServices(findLaunchScenario(getLinkingURL()));

function DevApp(): ReactElement {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
