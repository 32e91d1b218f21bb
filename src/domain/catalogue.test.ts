import { ValiError } from 'valibot';

import { findPack, getSourceLabel, parseCatalogue } from './catalogue';
import { buildActivity, buildPacks, getIds } from '../../test/support/factories';

const content = {
  version: 1,
  packs: buildPacks(3, { p1: { name: 'Fresh Air' } }).reverse(),
  activities: [],
};
const catalogue = parseCatalogue(content);

test('sorts the packs by order', () => {
  expect(getIds(catalogue.packs)).toEqual(['p1', 'p2', 'p3']);
});

test.each([{ title: '' }, { course: 'soup' }, { specialMonth: '2027-13' }, { locations: [] }])(
  'rejects an activity with %j',
  (fields) => {
    const activities = [{ ...buildActivity(), ...fields }];

    expect(() => parseCatalogue({ ...content, activities })).toThrow(ValiError);
  },
);

test('finds no pack for an unknown id', () => {
  expect(findPack(catalogue, 'unknown')).toBeUndefined();
});

test.each([
  [{}, 'House menu'],
  [{ source: 'own' }, 'Yours'],
  [{ packId: 'p1' }, 'Fresh Air'],
  [{ specialMonth: '2027-01' }, 'In season'],
] as const)('tags an activity with %j as %s', (fields, expected) => {
  expect(getSourceLabel(catalogue, buildActivity(fields))).toBe(expected);
});
