import { expect } from '@playwright/test';

import { getStateText, openState, saveScreenshot, type Step } from './screen-state';
import { COMPLETION_STATES } from './states/history-states';
import { PACK_STATES } from './states/pack-states';
import { PICK_STATES } from './states/pick-states';
import { TIMER_STATES } from './states/timer-states';
import { finishAnimations, pauseClock } from './steps';
import { test } from '../support/fixtures';

const FRAME_INTERVAL_MS = 64;
const FRAME_COUNT = 16;

/** The last step of each state starts its animation. */
const ANIMATED_STATES = {
  pick: PICK_STATES.result,
  points: COMPLETION_STATES.progress,
  unlock: PACK_STATES.unlocked,
  'timer-end': TIMER_STATES.ended,
};

for (const [name, state] of Object.entries(ANIMATED_STATES)) {
  test(name, async ({ page }) => {
    const steps: Step[] = state.steps;
    await openState(page, {
      ...state,
      steps: steps.toSpliced(-1, 0, pauseClock, finishAnimations),
    });

    for (let frameIndex = 0; frameIndex < FRAME_COUNT; frameIndex += 1) {
      const elapsedMs = String(frameIndex * FRAME_INTERVAL_MS).padStart(3, '0');
      await saveScreenshot(page, `${name}-${elapsedMs}ms`);
      await page.clock.runFor(FRAME_INTERVAL_MS);
    }

    await expect(getStateText(page, state)).toBeVisible();
  });
}
