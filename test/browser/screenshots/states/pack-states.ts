import { COMPLETED_ACTIVITY } from './history-states';
import type { ScreenStates } from '../screen-state';

const route = '/packs';
const UNLOCK = { ...COMPLETED_ACTIVITY, steps: ['Done', 'See what you’ve earned'] };

export const PACK_STATES = {
  regular: { route, text: 'Next to unlock', hasEnd: true },
  'target-message': { route, steps: [/^Slow Mornings, Locked/], text: 'is up next' },
  'free-limit': { scenario: 'free-limit', route, text: 'Your first three', hasEnd: true },
  premium: { scenario: 'premium', route, text: 'Next star to earn' },
  lapsed: { scenario: 'lapsed', route, text: 'Packs to keep' },
  'all-earned': { scenario: 'all-packs', route, text: 'The full set' },
  'with-hidden-pack': { scenario: 'empty-course', route, text: 'Off the menu' },

  'page-available': { route: '/pack/fresh-air', text: 'Pick from this pack', hasEnd: true },
  'page-target': { route: '/pack/busy-hands', text: 'Up next', hasEnd: true },
  'page-locked': { route: '/pack/sunday-scaries', text: 'Unlock this next' },
  'page-premium-only': {
    scenario: 'free-limit',
    route: '/pack/wind-down',
    text: 'Get it with Premium',
  },
  'page-earnable': {
    scenario: 'premium',
    route: '/pack/kitchen-counter',
    text: 'Earn this star next',
    hasEnd: true,
  },
  'page-lapsed': { scenario: 'lapsed', route: '/pack/brain-fog', text: 'Earned' },
  'page-hidden': {
    scenario: 'empty-course',
    route: '/pack/fresh-air',
    text: 'Put back on the menu',
  },
  'page-hidden-activities': { scenario: 'no-matches', route: '/pack/fresh-air', text: '· Hidden' },

  unlocked: { ...UNLOCK, scenario: 'near-unlock', text: 'New on your menu', hasEnd: true },
  'unlocked-star': { ...UNLOCK, scenario: 'premium-near-unlock', text: 'You’ve earned a star' },
  'unlocked-on-menu': {
    ...UNLOCK,
    scenario: 'near-unlock',
    steps: [...UNLOCK.steps, 'See on menu'],
    text: '· New',
  },
} satisfies ScreenStates;
