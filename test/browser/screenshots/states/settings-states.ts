import type { ScreenStates } from '../screen-state';

const route = '/settings';
const RESTORE = { route, steps: ['Restore purchases'] };

export const SETTINGS_STATES = {
  free: { route, text: 'You’re on the free menu', hasEnd: true },
  premium: { scenario: 'premium', route, text: 'You have Premium', hasEnd: true },
  'reminder-on': { route, steps: ['Daily reminder'], text: /^Time$/ },
  'reminder-picker': { route, steps: ['Daily reminder', /^Time,/], text: /^Time$/ },
  'reminder-denied': {
    scenario: 'permission-denied',
    route,
    steps: ['Daily reminder'],
    text: 'Notifications are off',
  },
  'restoring-purchases': { ...RESTORE, scenario: 'store-slow', text: 'Asking the store' },
  'nothing-to-restore': { ...RESTORE, text: 'no subscription to restore' },
  'store-unavailable': { ...RESTORE, scenario: 'store-offline', text: 'Store unavailable' },
  'erase-dialog': { route, steps: ['Erase all data'], text: 'Erase all data?', hasEnd: true },
  preferences: {
    scenario: 'empty-course',
    route: '/preferences',
    text: 'Happy to include',
    hasEnd: true,
  },
  'hidden-items-empty': { route: '/hidden-items', text: 'Nothing under here' },
  'hidden-items': {
    scenario: 'empty-course',
    steps: ['What suits right now?', 'Restless', 'Back', 'Settings', 'Hidden items'],
    text: 'Filtered for now',
    hasEnd: true,
  },
  about: { route: '/about', text: 'not medical care', hasEnd: true },
  privacy: { route: '/privacy', text: 'Privacy', hasEnd: true },
  terms: { route: '/terms', text: 'Terms', hasEnd: true },
} satisfies ScreenStates;
