import * as v from 'valibot';

import {
  CountSchema,
  createTextSchema,
  IdSchema,
  IsoTimestampSchema,
  LocalDateSchema,
  TimeOfDaySchema,
} from './field-schemas';

describe.each<[string, v.GenericSchema, unknown[], unknown[]]>([
  ['IdSchema', IdSchema, ['fresh-air-01'], ['', '__proto__', 'a/b', 'a'.repeat(65)]],
  ['CountSchema', CountSchema, [0, 10], [-1, 1.5, '10', 2 ** 53]],
  ['LocalDateSchema', LocalDateSchema, ['2028-02-29'], ['2027-02-29', '9/1/2027', '٢٠٢٧-٠١-٠٩']],
  ['TimeOfDaySchema', TimeOfDaySchema, ['00:00', '23:59'], ['24:00', '9:00', '09:00:00']],
  [
    'IsoTimestampSchema',
    IsoTimestampSchema,
    ['2027-01-09T15:00:00.000Z'],
    ['2027-02-31T15:00:00.000Z', '2027-01-09T15:00:00.000+01:00', '2027-01-09'],
  ],
  ['createTextSchema(1, 2)', createTextSchema(1, 2), ['a', '😀😀'], ['', 'abc']],
])('%s', (_name, schema, validValues, invalidValues) => {
  test.each(validValues)('accepts %j', (value) => expect(v.is(schema, value)).toBe(true));

  test.each(invalidValues)('rejects %j', (value) => expect(v.is(schema, value)).toBe(false));
});
