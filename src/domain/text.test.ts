import * as fc from 'fast-check';

import { formatCount, normalizeSingleLine, normalizeText } from './text';

test.each([normalizeText, normalizeSingleLine])('%p is idempotent', (normalize) => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(normalize(normalize(text))).toBe(normalize(text));
    }),
  );
});

test('keeps the zero-width joiners inside an emoji', () => {
  expect(normalizeSingleLine('👩\u200D🍳')).toBe('👩\u200D🍳');
});

test.each([
  [0, '0 points'],
  [1, '1 point'],
  [999, '999 points'],
  [1234567, '1,234,567 points'],
])('formats %d as "%s"', (count, expected) => expect(formatCount(count, 'point')).toBe(expected));

test('uses an irregular plural', () => {
  expect(formatCount(2, 'activity', 'activities')).toBe('2 activities');
});
