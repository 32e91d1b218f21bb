import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';

import { AppProvider } from '@/state/app-provider';

import { createTestServices, type TestOptions, type TestServices } from './test-services';

export type RenderOptions = TestOptions & { url?: string };

/** React Native's preset defaults to a tablet's width and a font scale of 2. */
const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

export function setWindowDimensions(overrides: Partial<typeof PHONE_WINDOW> = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...overrides } });
}

// These hooks apply to every test file that imports this module.
beforeEach(() => {
  setWindowDimensions();
  jest.clearAllMocks();
  jest.spyOn(console, 'warn');
  jest.spyOn(console, 'error');
});

afterEach(() => {
  expect(console.warn).not.toHaveBeenCalled();
  expect(console.error).not.toHaveBeenCalled();
});

/** Advances the device clock, fires the timeouts that fall due and renders the result. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs an event that originates outside React, and renders the result. */
export async function runExternalEvent(emitEvent: () => unknown) {
  await act(async () => void (await emitEvent()));
  await advanceTimers(0);
}

export async function renderRoutes(services: TestServices, initialUrl = '/') {
  function Wrapper({ children }: { children: ReactNode }) {
    return <AppProvider services={services}>{children}</AppProvider>;
  }
  await renderRouter('./src/app', { wrapper: Wrapper, initialUrl });
  await advanceTimers(0);
}

/** Renders the real routes on a new database file, and returns the services passed to them. */
export async function renderApp({ url, ...options }: RenderOptions = {}) {
  const services = await createTestServices(options);
  await renderRoutes(services, url);
  return services;
}

/** Discards everything in memory, and starts again on the same database file. */
export async function relaunchApp(services: TestServices) {
  await screen.unmount();
  await advanceTimers(0);
  await renderRoutes(services);
}
