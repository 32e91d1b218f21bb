import * as v from 'valibot';

import { COURSES } from './course';
import { countCodePoints } from './text';

/** Date.parse accepts 31 February, so the day is compared after a round trip. */
function hasValidCalendarDate(isoString: string): boolean {
  return new Date(isoString.slice(0, 10)).getUTCDate() === Number(isoString.slice(8, 10));
}

/** Ids appear in route paths and as object keys, so their alphabet is restricted. */
export const IdSchema = v.pipe(v.string(), v.regex(/^[a-z\d][\w-]{0,63}$/i));

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

export const CourseSchema = v.picklist(COURSES);

/** The output format of Date.toISOString, whose string order is chronological order. */
export const IsoTimestampSchema = v.pipe(
  v.string(),
  v.regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/),
  v.check(hasValidCalendarDate),
);

export const LocalDateSchema = v.pipe(v.string(), v.isoDate(), v.check(hasValidCalendarDate));

export const TimeOfDaySchema = v.pipe(v.string(), v.isoTime());

export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.minLength(minLength),
    // length counts UTF-16 units, so it is a cheap upper bound on the code points.
    v.check((text) => text.length <= maxLength || countCodePoints(text) <= maxLength),
  );
}
