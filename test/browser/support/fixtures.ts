import { test as baseTest, expect } from '@playwright/test';

export type DeviceOptions = { safeAreaInsets: { top: number; bottom: number } };

export const START_TIMESTAMP = Date.parse('2027-01-09T15:00:00Z');

/** Runs in the page. The constants are those of the Park-Miller generator. */
function seedMathRandom() {
  let state = 1;
  Math.random = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** The page has a fixed date and seeded randomness. An uncaught page error fails the test. */
export const test = baseTest.extend<DeviceOptions>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],

  async page({ page, safeAreaInsets }, runTest) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.clock.setFixedTime(START_TIMESTAMP);
    await page.addInitScript(seedMathRandom);
    // On the web, expo-router provides constant zero insets. These reach a screen only through a
    // SafeAreaProvider inside the root layout.
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });

    await runTest(page);

    expect(pageErrors).toEqual([]);
  },
});
