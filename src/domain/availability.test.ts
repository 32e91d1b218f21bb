import { getAvailableActivities, getVisibleActivities } from './availability';
import { putRecord } from './tables';
import { buildActivity, buildRecords, getIds, NOW } from '../../test/support/factories';

const activities = [
  buildActivity({ id: 'core', requirements: ['noise', 'standing'] }),
  buildActivity({ id: 'pack', packId: 'p1' }),
  buildActivity({ id: 'january', specialMonth: '2027-01' }),
  buildActivity({ id: 'july', specialMonth: '2027-07' }),
];
const catalogue = { version: 1, packs: [], activities };

test.each([
  ['a new free user', [], false, ['core']],
  ['a free user with a pack', ['p1'], false, ['core', 'pack']],
  ['a Premium user in January', ['p1'], true, ['core', 'pack', 'january']],
])('lists the activities of %s', (_name, packIds, isPremium, expectedIds) => {
  const result = getAvailableActivities(catalogue, new Set(packIds), isPremium, '2027-01');

  expect(getIds(result)).toEqual(expectedIds);
});

describe('getVisibleActivities', () => {
  const { hiddenActivities, hiddenPacks } = buildRecords([
    putRecord('hiddenActivities', { activityId: 'july', hiddenAt: NOW.isoTimestamp }),
    putRecord('hiddenPacks', { packId: 'p1', hiddenAt: NOW.isoTimestamp }),
  ]);

  test('omits a hidden activity', () => {
    const result = getVisibleActivities(activities, hiddenActivities, new Map(), []);

    expect(getIds(result)).toEqual(['core', 'pack', 'january']);
  });

  test('omits the activities of a hidden pack', () => {
    const result = getVisibleActivities(activities, new Map(), hiddenPacks, []);

    expect(getIds(result)).toEqual(['core', 'january', 'july']);
  });

  test('omits an activity with any excluded requirement', () => {
    const result = getVisibleActivities(activities, new Map(), new Map(), ['food', 'noise']);

    expect(getIds(result)).toEqual(['pack', 'january', 'july']);
  });
});
