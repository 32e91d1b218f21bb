import { DateTime } from 'luxon';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** One instant, with its calendar date and clock time in the device's time zone. */
export type LocalTime = {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  /** The same instant in UTC, as records store it. */
  isoTimestamp: string;
  /** "YYYY-MM-DD". */
  localDate: string;
  /** "HH:mm". */
  timeOfDay: string;
};

export function toLocalTime(dateTime: DateTime<true>): LocalTime {
  // The toISO methods ignore the locale. toFormat would use its digits and calendar.
  return {
    timestamp: dateTime.toMillis(),
    isoTimestamp: dateTime.toJSDate().toISOString(),
    localDate: dateTime.toISODate(),
    timeOfDay: dateTime.toISOTime().slice(0, 5),
  };
}

/** Interprets localDate in UTC, where every day has 24 hours. */
export function parseLocalDate(localDate: string): DateTime {
  return DateTime.fromISO(localDate, { zone: 'utc', locale: 'en' });
}

/** The number of days from 1970-01-01 to localDate. */
export function getEpochDay(localDate: string): number {
  return Date.parse(localDate) / DAY_MS;
}

/** Compares in both directions, so that setting the clock back cannot postpone an expiry. */
export function isWithinDuration(
  isoTimestamp: string,
  now: LocalTime,
  durationMs: number,
): boolean {
  return Math.abs(now.timestamp - Date.parse(isoTimestamp)) < durationMs;
}

/** A chronological comparator. Stored timestamps sort as strings, so nothing is parsed. */
export function compareIsoTimestamps(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
