import type { ScreenStates } from '../screen-state';
import { scrollDown } from '../steps';

export const COMPLETED_ACTIVITY = { route: '/activity/core-starter-01', steps: ['Done'] };

export const COMPLETION_STATES = {
  progress: { ...COMPLETED_ACTIVITY, text: 'more activities', hasEnd: true },
  unlock: { ...COMPLETED_ACTIVITY, scenario: 'near-unlock', text: 'It’s yours', hasEnd: true },
  'free-limit': { ...COMPLETED_ACTIVITY, scenario: 'free-limit', text: 'points in all' },
  'long-text': {
    scenario: 'long-text',
    route: '/activity/own-long',
    steps: ['Done'],
    text: 'Back to the menu',
  },
  'undone-message': { ...COMPLETED_ACTIVITY, steps: ['Done', 'Undo'], text: 'Undone' },
} satisfies ScreenStates;

const route = '/history';
const FIRST_ROW = /, 10 points$/;

export const HISTORY_STATES = {
  regular: { route, text: 'things enjoyed', hasEnd: true },
  empty: { scenario: null, steps: ['Skip', 'History'], text: 'Your table is ready', hasEnd: true },
  loading: { scenario: 'storage-slow', route, text: 'One moment' },
  error: { scenario: 'history-error', route, text: 'History didn’t open' },
  long: { scenario: 'long-history', route, text: '2,000' },
  'long-scrolled': {
    scenario: 'long-history',
    route,
    steps: [/things enjoyed$/, scrollDown(2500)],
    text: '+10',
  },
  'long-text': { scenario: 'long-text', route, text: 'Rearrange the whole', hasEnd: true },
  'undo-revealed': { route, steps: [FIRST_ROW], text: 'Undo' },
  'undone-message': { route, steps: [FIRST_ROW, /^Undo /], text: 'Undone' },
} satisfies ScreenStates;
