import type { ScreenStates } from '../screen-state';
import { setElapsedSeconds } from '../steps';

const route = '/activity/core-starter-01';
const START_BUTTON = /^Start an? .* timer$/;
const RUNNING_STEPS = [START_BUTTON, setElapsedSeconds(108)];
const ENDED_STEPS = [START_BUTTON, setElapsedSeconds(299), setElapsedSeconds(300)];
const ALERT_STEPS = [START_BUTTON, 'Notify me at the end'];
const LONG_TEXT = { scenario: 'long-text', route: '/activity/own-long' } as const;

export const TIMER_STATES = {
  running: { route, steps: RUNNING_STEPS, text: '3:12', hasEnd: true },
  paused: { route, steps: [...RUNNING_STEPS, 'Pause'], text: 'Resume' },
  ended: { route, steps: ENDED_STEPS, text: 'Ding!', hasEnd: true },
  'alert-on': { route, steps: ALERT_STEPS, text: 'to go' },
  'alert-denied': {
    scenario: 'permission-denied',
    route,
    steps: ALERT_STEPS,
    text: 'Notifications are off',
    hasEnd: true,
  },
  'long-text': { ...LONG_TEXT, steps: [START_BUTTON], text: 'to go', hasEnd: true },
  'bar-running': { route, steps: [...RUNNING_STEPS, 'Close', 'Back'], text: '3:12 left' },
  'bar-paused': { route, steps: [...RUNNING_STEPS, 'Pause', 'Close', 'Back'], text: 'Paused at' },
  'bar-ended': { route, steps: [...ENDED_STEPS, 'Close', 'Back'], text: 'Timer finished' },
  'bar-long-text': {
    ...LONG_TEXT,
    steps: [START_BUTTON, 'Close', 'Back', 'Settings'],
    text: /\d left/,
    hasEnd: true,
  },
} satisfies ScreenStates;
