import * as fc from 'fast-check';

import { createMenuSection, getNewActivityIds, type MenuOrder } from './menu-sections';
import { putRecord } from './tables';
import {
  buildActivities,
  buildActivity,
  buildLocalTime,
  buildPackStateRows,
  buildRecords,
  getIds,
  NOW,
} from '../../test/support/factories';

const FIXED_ORDER: MenuOrder = { newActivityIds: [], favourites: new Map(), rotationDate: null };

function buildFavourites(activityIds: string[]) {
  return new Map(activityIds.map((id) => [id, { activityId: id, addedAt: NOW.isoTimestamp }]));
}

function getCollapsedIds(activityCount: number, order: Partial<MenuOrder>) {
  const section = createMenuSection('starter', buildActivities(activityCount), {
    ...FIXED_ORDER,
    ...order,
  });
  return getIds(section.activities.slice(0, section.collapsedRowCount));
}

describe('createMenuSection', () => {
  test('orders new activities, favourites, own activities, then the rest', () => {
    const activities = [...buildActivities(4), buildActivity({ id: 'own', source: 'own' })];
    const order = {
      ...FIXED_ORDER,
      newActivityIds: ['a4', 'a3'],
      favourites: buildFavourites(['a2']),
    };

    const section = createMenuSection('starter', activities, order);

    expect(getIds(section.activities)).toEqual(['a4', 'a3', 'a2', 'own', 'a1']);
  });

  test('is empty if no activity is in the course', () => {
    const order = { ...FIXED_ORDER, rotationDate: NOW.localDate };

    expect(createMenuSection('main', buildActivities(3), order).activities).toEqual([]);
  });

  test('shows the first five rows without a rotation date', () => {
    expect(getCollapsedIds(15, {})).toEqual(['a1', 'a2', 'a3', 'a4', 'a5']);
  });

  test('never collapses a new activity', () => {
    const newActivityIds = getIds(buildActivities(7));

    expect(getCollapsedIds(15, { newActivityIds })).toEqual(newActivityIds);
  });

  test('the daily rotation shows every activity within a month', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 30 }), fc.nat(4), (activityCount, favouriteCount) => {
        const favourites = buildFavourites(getIds(buildActivities(favouriteCount)));
        const shownIds = Array.from({ length: 31 }, (_, index) => {
          const rotationDate = `2027-01-${String(index + 1).padStart(2, '0')}`;
          return getCollapsedIds(activityCount, { favourites, rotationDate });
        });

        expect(new Set(shownIds.flat()).size).toBe(activityCount);
      }),
    );
  });
});

describe('getNewActivityIds', () => {
  const packActivities = [buildActivity({ id: 'unlocked', packId: 'p1' })];
  const records = buildRecords([
    putRecord('ownActivities', {
      ...buildActivity({ id: 'added' }),
      createdAt: '2027-01-09T13:00:00.000Z',
    }),
    putRecord('restoredActivities', {
      activityId: 'restored',
      restoredAt: '2027-01-09T14:00:00.000Z',
    }),
    ...buildPackStateRows(['p1']),
  ]);

  test('lists added, restored and unlocked activities, newest first', () => {
    expect(getNewActivityIds(packActivities, records, NOW)).toEqual([
      'unlocked',
      'restored',
      'added',
    ]);
  });

  test('omits each activity after 24 hours', () => {
    const now = buildLocalTime('2027-01-10T14:00');

    expect(getNewActivityIds(packActivities, records, now)).toEqual(['unlocked']);
  });

  test('omits a pack that Premium had already made available', () => {
    const premiumRecords = buildRecords(buildPackStateRows(['p1'], true));

    expect(getNewActivityIds(packActivities, premiumRecords, NOW)).toEqual([]);
  });
});
