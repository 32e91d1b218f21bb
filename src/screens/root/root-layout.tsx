import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { UiProvider } from '@/components/ui-provider';
import { useAppState } from '@/state/app-provider';
import { FONT_ASSETS } from '@/theme/typography';

import { MessageLifecycle } from './message-lifecycle';
import { RootStack } from './root-stack';
import { LoadErrorScreen } from '../errors/load-error-screen';

void preventAutoHideAsync();

export function RootLayout(): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const loadStatus = useAppState((state) => state.loadStatus);
  const isReady = loadStatus !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <UiProvider>
      {loadStatus === 'ready' ? <RootStack /> : <LoadErrorScreen />}
      <MessageLifecycle />
    </UiProvider>
  );
}
