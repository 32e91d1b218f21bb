import { createSearchIndex, searchActivities } from './search';
import { buildActivity, buildPacks, getIds } from '../../test/support/factories';

const activities = [
  buildActivity({ id: 'a1', title: 'Hum', instructions: 'Hold a warm mug.' }),
  buildActivity({ id: 'a2', title: 'Draw the chef’s mug' }),
  buildActivity({ id: 'a3', title: 'Visit a café', packId: 'p1' }),
];
const packs = buildPacks(1, { p1: { name: 'Fresh Air' } });
const index = createSearchIndex({ version: 1, packs, activities }, activities);

test.each([
  ['matches instructions', 'warm', ['a1']],
  ['matches pack names', 'fresh air', ['a3']],
  ['lists title matches first', 'mug', ['a2', 'a1']],
  ['ignores case and accents in the text', 'CAFE', ['a3']],
  ['ignores accents in the query', 'húm', ['a1']],
  ['ignores apostrophe style', "chef's", ['a2']],
  ['requires every word, in any order', ' mug  draw ', ['a2']],
  ['treats pattern characters literally', '.*', []],
  ['returns everything for a blank query', ' ', ['a1', 'a2', 'a3']],
])('%s', (_name, query, expectedIds) => {
  expect(getIds(searchActivities(index, query))).toEqual(expectedIds);
});
