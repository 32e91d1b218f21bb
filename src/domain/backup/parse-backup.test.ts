import * as fc from 'fast-check';

import { parseBackup } from './parse-backup';
import content from '../../../test/fixtures/version-1/backup.json';

const text = JSON.stringify(content);
const [completion, ...otherCompletions] = content.tables.completions;

function reverseKeys(_key: string, value: unknown) {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function replaceFields(fields: object) {
  return JSON.stringify({ ...content, ...fields });
}

function replaceTables(tables: object) {
  return replaceFields({ tables: { ...content.tables, ...tables } });
}

function replaceCompletionFields(fields: object) {
  return replaceTables({ completions: [{ ...completion, ...fields }, ...otherCompletions] });
}

test.each([
  ['no change', text],
  ['a byte order mark', `\uFEFF${text}`],
  ['indentation and CRLF', `${JSON.stringify(content, null, '\t')}\n`.replaceAll('\n', '\r\n')],
  ['another key order', JSON.stringify(content, reverseKeys)],
  ['escaped characters', text.replaceAll('é', '\\u00e9')],
  ['an unknown field', replaceFields({ note: 'Old phone' })],
])('reads the same backup from a file with %s', (_name, fileText) => {
  expect(parseBackup(fileText)).toEqual({ backup: content });
});

test.each([
  ['an empty file', 'empty', ''],
  ['only whitespace', 'empty', '\uFEFF \r\n'],
  ['a CSV file', 'foreign', 'Date,Time\r\n'],
  ['other JSON', 'foreign', '{"format":"other","version":1}'],
  ['truncated other JSON', 'foreign', '{"name":"other","tables":['],
  [
    'a truncated file with another key order',
    'truncated',
    JSON.stringify(content, reverseKeys).slice(0, 1000),
  ],
  ['a backup after other text', 'truncated', `// Old phone\n${text}`],
  [
    'a newer version with another structure',
    'newer-version',
    replaceFields({ version: 2, tables: 0 }),
  ],
  ['a missing version', 'invalid-record', replaceFields({ version: undefined })],
  ['a missing table', 'invalid-record', replaceTables({ favourites: undefined })],
  ['an impossible date', 'invalid-record', replaceCompletionFields({ localDate: '2027-02-30' })],
  ['a number as a string', 'invalid-record', replaceCompletionFields({ pointsAwarded: '10' })],
  ['a repeated id', 'duplicate-record', replaceCompletionFields({ id: otherCompletions[0]!.id })],
  [
    'two singleton records',
    'duplicate-record',
    replaceTables({ recentPicks: [{ activityIds: [] }, { activityIds: [] }] }),
  ],
  ['a missing completion', 'points-mismatch', replaceTables({ completions: otherCompletions })],
])('refuses %s as %s', (_name, errorCode, fileText) => {
  expect(parseBackup(fileText)).toEqual({ errorCode });
});

test('reports a backup that ends at any earlier character as truncated', () => {
  for (let length = 1; length < text.length; length += 1) {
    expect(parseBackup(text.slice(0, length))).toEqual({ errorCode: 'truncated' });
  }
});

test('reports any other JSON value as foreign', () => {
  fc.assert(
    fc.property(fc.json(), (json) => {
      expect(parseBackup(json)).toEqual({ errorCode: 'foreign' });
    }),
  );
});
