import { NO_MATCH_STEPS } from './menu-states';
import type { ScreenStates, Step } from '../screen-state';

/** A value close to 1 draws the last eligible activity. */
function setRandomNumber(value: number): Step {
  return (page) => page.evaluate((result) => void (Math.random = () => result), value);
}

export const FILTER_STATES = {
  default: { route: '/filters', text: 'things fit', hasEnd: true },
  selected: {
    route: '/filters',
    steps: ['Starters', 'Running on empty', 'Desk'],
    text: 'things fit',
  },
  'no-matches': { scenario: 'no-matches', steps: NO_MATCH_STEPS, text: 'Nothing fits' },
  pack: {
    route: '/pack/fresh-air',
    steps: ['Pick from this pack', /^Filters:/],
    text: 'Fresh Air: 10 things fit',
  },
  'pick-limit': { scenario: 'pick-limit', route: '/filters', text: '0/5' },
} satisfies ScreenStates;

export const PICK_STATES = {
  ready: { route: '/pick', text: 'Ready when you are' },
  result: { steps: ['Lift the cloche'], text: 'Do this', hasEnd: true },
  filtered: {
    route: '/filters',
    steps: ['Amuse-bouche', 'Running on empty', 'Out and about', 'Lift the cloche'],
    text: 'Do this',
  },
  premium: { scenario: 'premium', steps: ['Lift the cloche'], text: 'Do this' },
  'long-text': {
    scenario: 'long-text',
    steps: [setRandomNumber(0.999), 'Lift the cloche'],
    text: /Amuse-bouche · (W|about)/,
    hasEnd: true,
  },
  limit: { scenario: 'pick-limit', route: '/pick', text: '0/5' },
  'no-matches': {
    scenario: 'no-matches',
    steps: [...NO_MATCH_STEPS, 'Back', 'Lift the cloche'],
    text: 'Nothing quite fits',
  },
  'empty-course': {
    scenario: 'empty-course',
    steps: ['Amuse-bouche', 'Lift the cloche'],
    text: 'An empty plate',
    hasEnd: true,
  },
  'empty-pack': {
    scenario: 'no-matches',
    route: '/pack/fresh-air',
    steps: ['Pick from this pack'],
    text: 'Everything in this pack is hidden',
  },
} satisfies ScreenStates;
