import { findSpecialMonth, getRegionHemisphere, getSeasonalMonth } from './specials';
import { buildActivity } from '../../test/support/factories';

const activities = ['2027-07', '2028-07', '2028-12', null].map((specialMonth) =>
  buildActivity({ specialMonth }),
);

test.each([
  ['the current month', '2027-07', '2027-07'],
  ['the same calendar month of the latest year', '2030-07', '2028-07'],
  ['the latest earlier month', '2028-09', '2028-07'],
  ['no month if all are later', '2026-01', undefined],
])('finds %s', (_name, seasonalMonth, expected) => {
  expect(findSpecialMonth(activities, seasonalMonth)).toBe(expected);
});

test.each([
  ['2027-01-31', 'northern', '2027-01'],
  ['2027-01-31', 'southern', '2027-07'],
  ['2027-06-01', 'southern', '2027-12'],
  ['2027-07-01', 'southern', '2027-01'],
] as const)('%s in the %s hemisphere has the season of %s', (localDate, hemisphere, expected) => {
  expect(getSeasonalMonth(localDate, hemisphere)).toBe(expected);
});

test.each([
  ['AU', 'southern'],
  ['GB', 'northern'],
  [null, 'northern'],
])('the region %s defaults to the %s hemisphere', (regionCode, expected) =>
  expect(getRegionHemisphere(regionCode)).toBe(expected),
);
