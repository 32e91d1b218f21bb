import {
  MAX_DURATION_LABEL_LENGTH,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/domain/activity';

import type { ScreenStates } from '../screen-state';
import { fillField } from '../steps';

const CORE_ACTIVITY = { route: '/activity/core-amuse-01' };
const OWN_ACTIVITY = { scenario: 'long-text', route: '/activity/own-long' } as const;
const FORM = { route: '/activity-form' };

function exceedLengthLimit(label: string, maxLength: number) {
  return fillField(label, 'Hum'.padEnd(maxLength, ' and hum') + '!');
}

export const ACTIVITY_STATES = {
  core: { ...CORE_ACTIVITY, text: 'Remove from menu', hasEnd: true },
  favourite: { route: '/activity/core-starter-01', text: 'Remove from menu' },
  pack: { route: '/activity/fresh-air-03', text: 'Fresh Air' },
  current: { steps: ['Lift the cloche', 'Do this'], text: 'Not now', hasEnd: true },
  hidden: { ...CORE_ACTIVITY, scenario: 'empty-course', text: 'Restore to menu' },
  'long-text': { ...OWN_ACTIVITY, text: 'Rearrange the whole', hasEnd: true },
  'unbroken-text': { ...OWN_ACTIVITY, route: '/activity/own-unbroken', text: 'WWW', hasEnd: true },
  'delete-dialog': { ...OWN_ACTIVITY, steps: ['Delete'], text: 'Delete this activity?' },
} satisfies ScreenStates;

export const FORM_STATES = {
  empty: { ...FORM, text: 'Add your own', hasEnd: true },
  filled: {
    ...FORM,
    steps: [fillField('What is it?', 'Water the basil'), /^Starter,/, '5 min'],
    text: '15/80',
  },
  'missing-values': { ...FORM, steps: ['Save'], text: 'Give it a name first' },
  duplicate: {
    ...FORM,
    steps: [/^Starter,/, fillField('What is it?', 'Draw your mug, badly')],
    text: 'Already in Starters',
  },
  'custom-duration': { ...FORM, steps: ['Other'], text: 'In your own words' },
  'too-long': {
    ...FORM,
    steps: [
      'Other',
      exceedLengthLimit('In your own words', MAX_DURATION_LABEL_LENGTH),
      exceedLengthLimit('How do you start?', MAX_INSTRUCTIONS_LENGTH),
      exceedLengthLimit('What is it?', MAX_TITLE_LENGTH),
    ],
    text: 'Keep it to',
    hasEnd: true,
  },
  edit: { ...OWN_ACTIVITY, steps: ['Edit'], text: 'Edit your own', hasEnd: true },
  'discard-dialog': {
    ...OWN_ACTIVITY,
    steps: ['Edit', /^Main,/, 'Close'],
    text: 'Discard your changes?',
  },
} satisfies ScreenStates;
