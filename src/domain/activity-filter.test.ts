import {
  filterActivities,
  getContextFilters,
  hasContextFilter,
  NO_CONTEXT_FILTERS,
} from './activity-filter';
import { putRecord } from './tables';
import {
  buildActivity,
  buildLocalTime,
  buildRecords,
  getIds,
  NOW,
} from '../../test/support/factories';

const activities = [
  buildActivity({ id: 'low', energyLevel: 'low', locations: ['home', 'desk'] }),
  buildActivity({ id: 'medium', course: 'main', locations: ['desk'] }),
  buildActivity({ id: 'high', energyLevel: 'high' }),
];
const NO_FILTER = { ...NO_CONTEXT_FILTERS, course: null };

test.each([
  [{}, ['low', 'medium', 'high']],
  [{ course: 'main' }, ['medium']],
  [{ energyLevel: 'low' }, ['low']],
  [{ location: 'desk' }, ['low', 'medium']],
  [{ energyLevel: 'high', location: 'desk' }, []],
] as const)('the filter %j matches %j', (filter, expectedIds) => {
  expect(getIds(filterActivities(activities, { ...NO_FILTER, ...filter }))).toEqual(expectedIds);
});

test('an own activity matches every energy level and location', () => {
  const filter = { course: null, energyLevel: 'high', location: 'public' } as const;

  expect(filterActivities([buildActivity({ source: 'own' })], filter)).toHaveLength(1);
});

test.each([
  ['16:59:59', true],
  ['17:00', false],
  ['13:00', false],
])('a filter set at 15:00 applies at %s: %s', (time, expected) => {
  const records = buildRecords([
    putRecord('pickFilters', { energyLevel: 'low', location: null, updatedAt: NOW.isoTimestamp }),
  ]);

  const filters = getContextFilters(records, buildLocalTime(`2027-01-09T${time}`));

  expect(hasContextFilter(filters)).toBe(expected);
});
