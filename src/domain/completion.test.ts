import { createCompletion, planCompletion, planCompletionUndo } from './completion';
import { COURSES } from './course';
import { getProfile } from './records';
import { putRecord, type RecordChange } from './tables';
import {
  buildActivity,
  buildCompletion,
  buildLocalTime,
  buildPacks,
  buildPackStateRows,
  buildProfileRow,
  buildRecords,
  NOW,
} from '../../test/support/factories';

const packs = buildPacks(5);

function applyCompletion(rows: RecordChange[]) {
  const { changes, result } = planCompletion(buildRecords(rows), packs, buildCompletion());
  const records = buildRecords([...rows, ...changes]);
  return { changes, result, records, profile: getProfile(records) };
}

function applyUndo(rows: RecordChange[]) {
  return buildRecords([...rows, ...planCompletionUndo(buildRecords(rows), buildCompletion())]);
}

test.each(COURSES)('a completion in the course %s awards 10 points', (course) => {
  expect(createCompletion('id', buildActivity({ course }), NOW).pointsAwarded).toBe(10);
});

test('a completion stores the local date and time of its zone', () => {
  const now = buildLocalTime('2027-01-09T15:00Z', 'Pacific/Auckland');

  expect(createCompletion('id', buildActivity(), now)).toMatchObject({
    completedAt: '2027-01-09T15:00:00.000Z',
    localDate: '2027-01-10',
    timeOfDay: '04:00',
  });
});

test('a free user unlocks packs at 50, 130 and 230 points only', () => {
  const rows = [buildProfileRow()];
  const unlockPoints = [];

  for (let count = 0; count < 60; count += 1) {
    const { changes, result, profile } = applyCompletion(rows);
    rows.push(...changes);
    if (result.isPackUnlocked) unlockPoints.push(profile.pointsAtLastUnlock);
  }

  expect(unlockPoints).toEqual([50, 130, 230]);
});

test('points keep accruing at the free limit', () => {
  const rows = [buildProfileRow({ points: 900 }), ...buildPackStateRows(['p1', 'p2', 'p3'])];

  expect(applyCompletion(rows).profile.points).toBe(910);
});

test('one completion unlocks at most one pack', () => {
  const { records } = applyCompletion([buildProfileRow({ points: 900, isPremium: true })]);

  expect([...records.packStates.keys()]).toEqual(['p1']);
});

test.each([
  ['the next pack in order', [], 'p2', 'p3'],
  ['the next unearned pack', ['p3'], 'p2', 'p4'],
  ['the first pack after the last one', [], 'p5', 'p1'],
  ['none at the free limit', ['p1', 'p2'], 'p3', null],
])('after an unlock the target is %s', (_name, earnedIds, nextPackId, expected) => {
  const rows = [buildProfileRow({ points: 500, nextPackId }), ...buildPackStateRows(earnedIds)];

  expect(applyCompletion(rows).profile.nextPackId).toBe(expected);
});

test.each([true, false])('an unlock records wasAlreadyAvailable as isPremium: %s', (isPremium) => {
  const { records } = applyCompletion([buildProfileRow({ points: 40, isPremium })]);

  expect(records.packStates.get('p1')?.wasAlreadyAvailable).toBe(isPremium);
});

test.each([
  ['returns to the menu of a free user', false],
  ['stays hidden for a Premium user', true],
])('a hidden pack that is earned %s', (_name, isPremium) => {
  const { records } = applyCompletion([
    buildProfileRow({ points: 40, isPremium }),
    putRecord('hiddenPacks', { packId: 'p1', hiddenAt: NOW.isoTimestamp }),
  ]);

  expect(records.hiddenPacks.has('p1')).toBe(isPremium);
});

describe('planCompletionUndo', () => {
  const rows = [
    buildProfileRow({ points: 50, pointsAtLastUnlock: 50 }),
    ...buildPackStateRows(['p1']),
  ];

  test('subtracts the points and keeps pointsAtLastUnlock', () => {
    expect(getProfile(applyUndo(rows))).toMatchObject({ points: 40, pointsAtLastUnlock: 50 });
  });

  test('keeps the pack unlocked', () => {
    expect(applyUndo(rows).packStates.has('p1')).toBe(true);
  });

  test('never makes the points negative', () => {
    expect(getProfile(applyUndo([buildProfileRow({ points: 5 })])).points).toBe(0);
  });
});
