import * as fc from 'fast-check';

import { drawActivity, getRecentPickIds, getRemainingPickCount, planPick } from './pick';
import { EMPTY_RECORDS } from './records';
import {
  buildActivities,
  buildProfileRow,
  buildRecords,
  getIds,
  NOW,
} from '../../test/support/factories';

function applyPicks(pickCount: number, localDate = NOW.localDate, baseRecords = EMPTY_RECORDS) {
  return buildActivities(pickCount).reduce(
    (records, { id }) => buildRecords(planPick(records, id, localDate), records),
    baseRecords,
  );
}

/** Draws once from the middle of each of intervalCount equal intervals of [0, 1). */
function drawFromIntervals(activityCount: number, recentIds: string[], intervalCount: number) {
  return Array.from(
    { length: intervalCount },
    (_, index) =>
      drawActivity(buildActivities(activityCount), recentIds, (index + 0.5) / intervalCount)?.id,
  );
}

describe('drawActivity', () => {
  test('gives each eligible activity an equal interval', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 50 }), (count) => {
        expect(drawFromIntervals(count, [], count)).toEqual(getIds(buildActivities(count)));
      }),
    );
  });

  test('excludes the last three picks when four activities are eligible', () => {
    expect(drawFromIntervals(4, ['a1', 'a2', 'a4'], 4)).toEqual(['a3', 'a3', 'a3', 'a3']);
  });

  test.each([1, 2, 3])('excludes nothing when %d activities are eligible', (count) => {
    expect(drawFromIntervals(count, ['a1', 'a2'], count)).toEqual(getIds(buildActivities(count)));
  });

  test('returns undefined when nothing is eligible', () => {
    expect(drawActivity([], [], 0)).toBeUndefined();
  });
});

test.each([
  [0, 5],
  [4, 1],
  [5, 0],
  [9, 0],
])('%d picks leave %d', (pickCount, expected) => {
  expect(getRemainingPickCount(applyPicks(pickCount), NOW.localDate)).toBe(expected);
});

test('each local date has its own count', () => {
  expect(getRemainingPickCount(applyPicks(5), '2027-01-10')).toBe(5);
});

test('Premium has no limit', () => {
  const records = buildRecords([buildProfileRow({ isPremium: true })], applyPicks(5));

  expect(getRemainingPickCount(records, NOW.localDate)).toBeNull();
});

test('remembers the last three picks', () => {
  expect(getRecentPickIds(applyPicks(5))).toEqual(['a3', 'a4', 'a5']);
});

test('stores at most the five latest activity ids of a day', () => {
  expect(applyPicks(7).pickUsage.get(NOW.localDate)?.activityIds).toEqual([
    'a3',
    'a4',
    'a5',
    'a6',
    'a7',
  ]);
});

test('retains the usage of the current date and seven others', () => {
  let records = EMPTY_RECORDS;
  for (let day = 10; day <= 29; day += 1) records = applyPicks(1, `2027-01-${day}`, records);

  const days = [...records.pickUsage.keys()].map((localDate) => Number(localDate.slice(8)));
  expect(days).toEqual([22, 23, 24, 25, 26, 27, 28, 29]);
});
