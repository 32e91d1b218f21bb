import type { Page } from '@playwright/test';

import type { ScreenStates } from '../screen-state';

/** The activity form generates an id while it renders. */
function failIdGeneration(page: Page) {
  return page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('Injected failure in crypto.randomUUID');
    };
  });
}

export const ERROR_STATES = {
  'not-found': { route: '/unknown', text: 'That’s not on the menu' },
  boundary: { steps: [failIdGeneration, /^Add your own to/], text: 'We dropped a plate' },
  load: { scenario: 'load-error', text: 'Your menu didn’t open', hasEnd: true },
  'load-retry-message': { scenario: 'load-error', steps: ['Retry'], text: 'It still won’t open' },
  'load-reset-dialog': {
    scenario: 'load-error',
    steps: ['Erase and start again'],
    text: 'Start again?',
    hasEnd: true,
  },
  'newer-format': { scenario: 'newer-format', text: 'saved by a newer version' },
  'save-message': { scenario: 'save-error', steps: ['Lift the cloche'], text: 'That didn’t save' },
  'save-message-above-footer': {
    scenario: 'save-error',
    route: '/activity/core-main-01',
    steps: ['Done'],
    text: 'That didn’t save',
  },
} satisfies ScreenStates;
