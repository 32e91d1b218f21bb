import * as fc from 'fast-check';

import { createTimer, getRemainingMs, pauseTimer, resumeTimer } from './timer';

const START_TIMESTAMP = Date.parse('2027-01-09T15:00Z');
const timer = createTimer(60_000, START_TIMESTAMP);

test.each([
  ['while it runs', 20_000, 40_000],
  ['after its end', 90_000, 0],
  ['after the clock was set back', -90_000, 60_000],
])('computes the remaining time %s', (_name, elapsedMs, expectedMs) => {
  expect(getRemainingMs(timer, START_TIMESTAMP + elapsedMs)).toBe(expectedMs);
});

test('a pause of any length consumes no time', () => {
  fc.assert(
    fc.property(fc.nat(60_000), fc.nat(), (elapsedMs, pauseMs) => {
      const resumeTimestamp = START_TIMESTAMP + elapsedMs + pauseMs;
      const resumed = resumeTimer(pauseTimer(timer, START_TIMESTAMP + elapsedMs), resumeTimestamp);

      expect(getRemainingMs(resumed, resumeTimestamp)).toBe(60_000 - elapsedMs);
    }),
  );
});

test('pausing a paused timer changes nothing', () => {
  const paused = pauseTimer(timer, START_TIMESTAMP + 1000);

  expect(pauseTimer(paused, START_TIMESTAMP + 5000)).toEqual(paused);
});

test('resuming a running timer changes nothing', () => {
  expect(resumeTimer(timer, START_TIMESTAMP + 5000)).toEqual(timer);
});
