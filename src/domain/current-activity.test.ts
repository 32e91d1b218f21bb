import { getCurrentActivity, planCurrentActivityRemoval } from './current-activity';
import { deleteRecord, putRecord } from './tables';
import { buildLocalTime, buildRecords, NOW } from '../../test/support/factories';

const current = { activityId: 'a1', startedAt: NOW.isoTimestamp, timer: null };
const records = buildRecords([putRecord('currentActivity', current)]);

test('an activity is current for just under 24 hours', () => {
  expect(getCurrentActivity(records, buildLocalTime('2027-01-10T14:59:59'))).toBe(current);
});

test('the current activity expires after 24 hours', () => {
  expect(getCurrentActivity(records, buildLocalTime('2027-01-10T15:00'))).toBeNull();
});

test('removes the record of the current activity', () => {
  expect(planCurrentActivityRemoval(records, 'a1')).toEqual([deleteRecord('currentActivity')]);
});

test('removes nothing for another activity', () => {
  expect(planCurrentActivityRemoval(records, 'a2')).toEqual([]);
});
