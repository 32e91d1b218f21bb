import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './test/browser/support/browser-options';
import type { DeviceOptions } from './test/browser/support/fixtures';

export default defineConfig<DeviceOptions>({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_OPTIONS,
    // global-setup.ts sets the variable before the workers load this file.
    baseURL: process.env.WEB_EXPORT_URL,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  projects: [
    { name: 'smoke', testMatch: 'smoke.spec.ts', use: { screenshot: 'only-on-failure' } },
    { name: 'phone', testMatch: 'states.spec.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'small-phone',
      testMatch: 'states.spec.ts',
      use: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
    },
    {
      name: 'tablet',
      testMatch: 'states.spec.ts',
      use: { viewport: { width: 820, height: 1180 }, safeAreaInsets: { top: 24, bottom: 20 } },
    },
    { name: 'motion', testMatch: 'motion.spec.ts' },
    {
      name: 'reduced-motion',
      testMatch: 'motion.spec.ts',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
