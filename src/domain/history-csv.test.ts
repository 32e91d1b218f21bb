import * as fc from 'fast-check';
import { parse } from 'papaparse';

import { formatHistoryCsv } from './history-csv';
import { buildCompletion } from '../../test/support/factories';

function readTitleCell(activityTitle: string) {
  const csv = formatHistoryCsv([buildCompletion({ activityTitle })]);
  return parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[1]![2];
}

test('writes a byte order mark, a header and RFC 4180 rows', () => {
  expect(formatHistoryCsv([buildCompletion({ activityTitle: 'Café, "crème" ☕️' })])).toBe(
    '\uFEFFDate,Time,Activity,Course,Points\r\n2027-01-09,15:00,"Café, ""crème"" ☕️",Starter,10',
  );
});

test('writes only the header for an empty history', () => {
  expect(formatHistoryCsv([]).trim()).toBe('Date,Time,Activity,Course,Points');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t1', ' =1', '＝1', '=1\n+1'])(
  'prefixes the formula %j with an apostrophe',
  (title) => expect(readTitleCell(title)).toBe(`'${title}`),
);

test('preserves every title that starts with a letter', () => {
  const character = fc.oneof(
    fc.constantFrom(',', '"', '=', '\n'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit: character }), (suffix) => {
      expect(readTitleCell(`A${suffix}`)).toBe(`A${suffix}`);
    }),
  );
});
