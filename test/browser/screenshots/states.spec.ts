import { expect, type Page } from '@playwright/test';

import { getStateText, openState, saveScreenshot } from './screen-state';
import { ACTIVITY_STATES, FORM_STATES } from './states/activity-states';
import { BACKUP_STATES } from './states/backup-states';
import { ERROR_STATES } from './states/error-states';
import { COMPLETION_STATES, HISTORY_STATES } from './states/history-states';
import { MENU_STATES, ONBOARDING_STATES, SEARCH_STATES } from './states/menu-states';
import { PACK_STATES } from './states/pack-states';
import { FILTER_STATES, PICK_STATES } from './states/pick-states';
import { PREMIUM_STATES } from './states/premium-states';
import { SETTINGS_STATES } from './states/settings-states';
import { TIMER_STATES } from './states/timer-states';
import { finishAnimations, pauseClock, scrollToEnd } from './steps';
import { test } from '../support/fixtures';

const STATES_BY_AREA = {
  onboarding: ONBOARDING_STATES,
  menu: MENU_STATES,
  search: SEARCH_STATES,
  filters: FILTER_STATES,
  pick: PICK_STATES,
  activity: ACTIVITY_STATES,
  form: FORM_STATES,
  timer: TIMER_STATES,
  completion: COMPLETION_STATES,
  history: HISTORY_STATES,
  packs: PACK_STATES,
  premium: PREMIUM_STATES,
  settings: SETTINGS_STATES,
  backup: BACKUP_STATES,
  error: ERROR_STATES,
};

const THEME_CHANGE_DURATION_MS = 250;

async function captureColorSchemes(page: Page, name: string) {
  await finishAnimations(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(THEME_CHANGE_DURATION_MS);
    await saveScreenshot(page, `${colorScheme}/${name}`);
  }
}

for (const [area, states] of Object.entries(STATES_BY_AREA)) {
  for (const [stateName, state] of Object.entries(states)) {
    const name = `${area}-${stateName}`;

    test(name, async ({ page }) => {
      await openState(page, state);
      await expect(getStateText(page, state)).toBeVisible();
      // Otherwise a message could time out between two screenshots.
      await pauseClock(page);

      await captureColorSchemes(page, name);
      if (state.hasEnd && (await scrollToEnd(page)).hasScrolled) {
        await captureColorSchemes(page, `${name}-end`);
      }
    });
  }
}
