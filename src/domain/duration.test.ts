import * as fc from 'fast-check';

import {
  formatCountdown,
  formatDuration,
  getTimerDurationMs,
  parseDurationLabel,
} from './duration';
import { buildActivity } from '../../test/support/factories';

test.each([
  ['5 min', 300],
  ['5 minutes', 300],
  ['5m', 300],
  [' 5 Mins. ', 300],
  ['about 5 min', 300],
  ['30 sec', 30],
  ['1 hour', 3600],
  ['1h 30m', 5400],
  ['1.5 hours', 5400],
  ['2,5 min', 150],
])('parses "%s" as %d seconds', (label, expectedSeconds) => {
  expect(parseDurationLabel(label)).toBe(expectedSeconds * 1000);
});

test.each([
  '',
  '5',
  'a while',
  '5 miles',
  '2 songs',
  '5-10 min',
  '-5 min',
  '0 min',
  '1,000 sec',
  '24 hours',
])('finds no duration in "%s"', (label) => expect(parseDurationLabel(label)).toBeNull());

test.each([
  ['amuse', 1],
  ['starter', 5],
  ['main', 20],
  ['dessert', 5],
  ['special', 5],
] as const)('the timer of the course %s defaults to %d minutes', (course, expectedMinutes) => {
  expect(getTimerDurationMs(buildActivity({ course }))).toBe(expectedMinutes * 60_000);
});

test('the duration label overrides the default of the course', () => {
  expect(getTimerDurationMs(buildActivity({ durationLabel: '45 sec' }))).toBe(45_000);
});

test('parses every formatted duration back to its value', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 86_399 }), (seconds) => {
      expect(parseDurationLabel(formatDuration(seconds * 1000))).toBe(seconds * 1000);
    }),
  );
});

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [192_000, '3:12'],
  [3_600_000, '1:00:00'],
])('formats a countdown of %d ms as %s', (remainingMs, expected) =>
  expect(formatCountdown(remainingMs)).toBe(expected),
);
