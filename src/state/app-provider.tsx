import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/domain/services/services';

import { createAppContext, type AppContext } from './app-context';
import type { AppState } from './app-state';
import { startApp } from './lifecycle';

const Context = createContext<AppContext | null>(null);

type AppProviderProps = { services: Services; children: ReactNode };

export function AppProvider({ services, children }: AppProviderProps): ReactElement {
  const [app] = useState(() => createAppContext(services));
  useEffect(() => startApp(app), [app]);
  return <Context value={app}>{children}</Context>;
}

export function useApp(): AppContext {
  const app = use(Context);
  if (!app) throw new Error('useApp requires an AppProvider ancestor');
  return app;
}

/** selector must return the same reference for as long as its inputs are unchanged. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useApp().store, selector);
}
