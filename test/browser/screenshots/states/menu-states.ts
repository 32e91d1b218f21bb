import { MAX_TITLE_LENGTH } from '@/domain/activity';

import type { ScreenStates } from '../screen-state';
import { fillField, scrollDown, scrollToEnd } from '../steps';

/** Sets filters that no activity of the 'no-matches' scenario satisfies. */
export const NO_MATCH_STEPS = ['What suits right now?', 'Desserts', 'Restless', 'Out and about'];

export const ONBOARDING_STATES = {
  'page-1': { scenario: null, text: 'Free time?', hasEnd: true },
  'page-2': { scenario: null, steps: ['Next'], text: 'Can’t choose?' },
  'page-3': { scenario: null, steps: ['Next', 'Page 2 of 3', 'Next'], text: /^Start$/ },
} satisfies ScreenStates;

export const MENU_STATES = {
  'new-user': { scenario: null, steps: ['Skip'], text: 'What sounds good?' },
  regular: { text: 'What sounds good?', hasEnd: true },
  scrolled: { steps: [scrollDown(700)], text: '5 to 10 minutes' },
  expanded: { steps: [scrollToEnd, /^Show \d+ more in Desserts/, scrollToEnd], text: 'Show fewer' },
  course: { steps: ['Mains'], text: '20 to 30 minutes', hasEnd: true },
  filtered: {
    steps: ['What suits right now?', 'Running on empty', 'Out and about', 'Back'],
    text: 'Running on empty',
  },
  'no-matches': {
    scenario: 'no-matches',
    steps: [...NO_MATCH_STEPS, 'Back'],
    text: 'Nothing on this course fits',
    hasEnd: true,
  },
  'empty-course': {
    scenario: 'empty-course',
    steps: ['Amuse-bouche'],
    text: 'Nothing left on this course',
    hasEnd: true,
  },
  specials: {
    scenario: 'premium',
    steps: ['Chef’s Specials'],
    text: 'to suit the season',
    hasEnd: true,
  },
  premium: { scenario: 'premium', text: '160', hasEnd: true },
  lapsed: { scenario: 'lapsed', text: '540' },
  'pick-limit': { scenario: 'pick-limit', text: 'The chef is resting' },
  'many-points': { scenario: 'long-history', text: '20,000' },
  'long-text': { scenario: 'long-text', steps: [scrollDown(380)], text: 'Rearrange the whole' },
  'current-activity': {
    steps: ['Lift the cloche', 'Do this', 'Back', 'Back'],
    text: 'Now serving',
    hasEnd: true,
  },
  'removed-message': {
    route: '/activity/core-amuse-01',
    steps: ['Remove from menu'],
    text: 'Removed from your menu',
  },
} satisfies ScreenStates;

export const SEARCH_STATES = {
  empty: { route: '/search', text: 'What do you fancy?' },
  results: {
    route: '/search',
    steps: [fillField('Search the menu', 'win')],
    text: /\d+ matches/,
    hasEnd: true,
  },
  'no-results': {
    route: '/search',
    steps: [fillField('Search the menu', 'z'.repeat(MAX_TITLE_LENGTH))],
    text: 'Not on your menu',
  },
} satisfies ScreenStates;
