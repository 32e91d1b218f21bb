import { getEpochDay } from './local-time';
import { buildLocalTime, NOW } from '../../test/support/factories';

test.each(['ar-EG', 'fa-IR', 'th-TH-u-ca-buddhist', 'ja-JP-u-ca-japanese', 'hi-IN-u-nu-deva'])(
  'uses ASCII digits and the Gregorian calendar in the locale %s',
  (locale) => expect(buildLocalTime(NOW.isoTimestamp, 'utc', locale)).toEqual(NOW),
);

test.each([
  ['Pacific/Kiritimati', '2027-01-10', '05:00'],
  ['Asia/Kathmandu', '2027-01-09', '20:45'],
  ['Pacific/Honolulu', '2027-01-09', '05:00'],
])('reads the date and time in %s', (zone, localDate, timeOfDay) => {
  expect(buildLocalTime(NOW.isoTimestamp, zone)).toEqual({ ...NOW, localDate, timeOfDay });
});

test('counts whole days across a daylight saving transition', () => {
  expect(getEpochDay('2027-03-29') - getEpochDay('2027-03-27')).toBe(2);
});
