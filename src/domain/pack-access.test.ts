import * as fc from 'fast-check';

import { getPackAccess, getPackStatus } from './pack-access';
import { buildPacks, buildPackStateRows, buildRecords, getIds } from '../../test/support/factories';

function describePacks({
  packs = buildPacks(5),
  earnedIds = [] as string[],
  isPremium = false,
  nextPackId = null as string | null,
}) {
  const { packStates } = buildRecords(buildPackStateRows(earnedIds));
  const access = getPackAccess(packs, packStates, isPremium, nextPackId);
  return {
    availableIds: [...access.availablePackIds],
    targetId: access.targetPack?.id,
    statuses: packs.map((pack) => getPackStatus(access, pack)),
  };
}

test('a new user targets the first pack', () => {
  expect(describePacks({ packs: buildPacks(2) }).statuses).toEqual(['target', 'locked']);
});

test('any locked pack can be the target', () => {
  expect(describePacks({ nextPackId: 'p4' }).targetId).toBe('p4');
});

test.each(['unknown', 'p2'])(
  'the unearnable target %s falls back to the next pack',
  (nextPackId) => {
    expect(describePacks({ earnedIds: ['p2'], nextPackId }).targetId).toBe('p3');
  },
);

test('the other packs are premium-only after any three are earned', () => {
  expect(describePacks({ earnedIds: ['p5', 'p1', 'p3'] }).statuses).toEqual([
    'unlocked',
    'premium-only',
    'unlocked',
    'premium-only',
    'unlocked',
  ]);
});

test('an unknown earned pack does not count towards the free limit', () => {
  expect(describePacks({ earnedIds: ['p1', 'p2', 'unknown'] }).targetId).toBe('p3');
});

test('Premium makes every pack available at once', () => {
  expect(describePacks({ isPremium: true }).availableIds).toHaveLength(5);
});

test('Premium keeps a target beyond the free limit', () => {
  expect(describePacks({ earnedIds: ['p1', 'p2', 'p3'], isPremium: true }).targetId).toBe('p4');
});

test('there is no target once every pack is earned', () => {
  const earnedIds = getIds(buildPacks(5));

  expect(describePacks({ earnedIds, isPremium: true }).targetId).toBeUndefined();
});

test('without Premium, exactly the first three earned packs are available', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(getIds(buildPacks(5))), (earnedIds) => {
      expect(describePacks({ earnedIds }).availableIds).toEqual(earnedIds.slice(0, 3).sort());
    }),
  );
});

test('a pack with isCore is available without being earned', () => {
  const packs = buildPacks(2, { p1: { isCore: true } });

  expect(describePacks({ packs }).statuses).toEqual(['unlocked', 'target']);
});

test('a free user cannot earn a pack with premiumOnly', () => {
  const packs = buildPacks(2, { p1: { premiumOnly: true } });

  expect(describePacks({ packs, nextPackId: 'p1' }).statuses).toEqual(['premium-only', 'target']);
});

test('an earned pack with premiumOnly is unavailable after a lapse', () => {
  const packs = buildPacks(2, { p1: { premiumOnly: true } });

  expect(describePacks({ packs, earnedIds: ['p1'] }).availableIds).toEqual([]);
});
