import type { Page } from '@playwright/test';

import type { Step } from './screen-state';
import { START_TIMESTAMP } from '../support/fixtures';
import { getControl, scrollContent } from '../support/interactions';

const MAX_SCROLL_COUNT = 6;
const MAX_ANIMATION_DURATION_MS = 1200;

export function fillField(label: string, text: string): Step {
  return (page) => getControl(page, label).fill(text);
}

export function scrollDown(distance: number): Step {
  return (page) => scrollContent(page, distance);
}

/** Repeats, because a virtualised list grows as it measures its rows. */
export async function scrollToEnd(page: Page) {
  let scrollCount = 0;
  while (scrollCount < MAX_SCROLL_COUNT && (await scrollContent(page, 100_000))) {
    scrollCount += 1;
    await page.waitForTimeout(250);
  }
  return { hasScrolled: scrollCount > 0 };
}

export function setElapsedSeconds(seconds: number): Step {
  return (page) => page.clock.setFixedTime(START_TIMESTAMP + seconds * 1000);
}

export function finishAnimations(page: Page) {
  return page.clock.runFor(MAX_ANIMATION_DURATION_MS);
}

/** Timeouts and animation frames then fire only during page.clock.runFor. */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now()));
}
