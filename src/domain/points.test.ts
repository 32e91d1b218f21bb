import * as fc from 'fast-check';

import { getUnlockProgress } from './points';
import { DEFAULT_PROFILE } from './records';

function getProgress(points: number, pointsAtLastUnlock: number, earnedPackCount: number) {
  return getUnlockProgress({ ...DEFAULT_PROFILE, points, pointsAtLastUnlock }, earnedPackCount);
}

test.each([
  [0, 50],
  [1, 75],
  [21, 575],
])('with %d packs earned, the next costs %d', (count, expected) => {
  expect(getProgress(0, 0, count).unlockCost).toBe(expected);
});

test('measures progress from the points at the last unlock', () => {
  expect(getProgress(80, 50, 1)).toMatchObject({ progressPoints: 30, remainingCompletionCount: 5 });
});

test('shows 0 points but the true remaining count after an undo below the last unlock', () => {
  expect(getProgress(30, 50, 1)).toMatchObject({ progressPoints: 0, remainingCompletionCount: 10 });
});

test('needs one more completion when the points already exceed the cost', () => {
  expect(getProgress(900, 230, 3)).toMatchObject({
    progressPoints: 125,
    remainingCompletionCount: 1,
  });
});

test('progress stays between 0 and the cost', () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(2000), fc.nat(21), (points, lastPoints, count) => {
      const { progressPoints, unlockCost } = getProgress(points, lastPoints, count);
      return progressPoints >= 0 && progressPoints <= unlockCost;
    }),
  );
});
