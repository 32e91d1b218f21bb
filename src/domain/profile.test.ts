import { createProfile, rebuildProfile } from './profile';
import { EMPTY_RECORDS } from './records';
import {
  buildCompletion,
  buildPackStateRows,
  buildRecords,
  NOW,
} from '../../test/support/factories';

const completions = [
  buildCompletion(),
  buildCompletion({ completedAt: '2027-01-10T00:00:00.000Z' }),
];

test('a new profile has no points, no Premium and a reminder that is off at 18:00', () => {
  expect(createProfile('id', NOW, 'p1')).toMatchObject({
    points: 0,
    isPremium: false,
    reminderEnabled: false,
    reminderTime: '18:00',
  });
});

test('a rebuilt profile has the points of its completions', () => {
  expect(rebuildProfile('id', NOW, EMPTY_RECORDS, completions)).toMatchObject({
    points: 20,
    pointsAtLastUnlock: 0,
  });
});

test('a rebuilt profile counts pointsAtLastUnlock up to the latest unlock', () => {
  const records = buildRecords(buildPackStateRows(['p1']));

  expect(rebuildProfile('id', NOW, records, completions).pointsAtLastUnlock).toBe(10);
});
