import { Settings } from 'luxon';

import {
  formatFullDate,
  formatRelativeDate,
  formatTimeOfDay,
  formatWeekdayAndPeriod,
} from './time-labels';
import { buildLocalTime } from '../../test/support/factories';

const { defaultLocale } = Settings;

afterEach(() => {
  Settings.defaultLocale = defaultLocale;
});

test.each([
  ['04:59', 'Saturday, the small hours'],
  ['05:00', 'Saturday morning'],
  ['12:00', 'Saturday afternoon'],
  ['18:00', 'Saturday evening'],
  ['22:00', 'Saturday night'],
])('describes %s as "%s"', (timeOfDay, expected) => {
  expect(formatWeekdayAndPeriod(buildLocalTime(`2027-01-09T${timeOfDay}`))).toBe(expected);
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thursday 7 January'],
  ['2027-01-10', 'Sunday 10 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('on 2027-01-09, labels %s as "%s"', (localDate, expected) => {
  expect(formatRelativeDate(localDate, '2027-01-09')).toBe(expected);
});

test.each([
  ['00:05', false, '12:05 am'],
  ['12:00', false, '12:00 pm'],
  ['18:30', false, '6:30 pm'],
  ['18:30', true, '18:30'],
])('formats %s with is24HourClock %s as %s', (timeOfDay, is24HourClock, expected) =>
  expect(formatTimeOfDay(timeOfDay, is24HourClock)).toBe(expected),
);

test.each(['ar-EG', 'fa-IR', 'th-TH-u-ca-buddhist'])(
  'formats an English date in the locale %s',
  (locale) => {
    Settings.defaultLocale = locale;

    expect(formatFullDate('2027-01-09')).toBe('9 January 2027');
  },
);
