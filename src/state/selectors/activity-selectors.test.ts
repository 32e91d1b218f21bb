import type { LocalTime } from '@/domain/local-time';
import { putRecord } from '@/domain/tables';

import {
  selectAccessibleActivity,
  selectCurrentActivity,
  selectPickedActivities,
  selectVisibleActivities,
} from './activity-selectors';
import { buildPackStateRows } from '../../../test/support/factories';
import { launchApp, moveToForeground, type TestApp } from '../../../test/support/launch-app';
import { setCurrentActivity } from '../actions/current-activity-actions';
import { pickRandomActivity } from '../actions/pick-actions';

function getSpecialMonths(app: TestApp) {
  const activities = app.selectState(selectVisibleActivities);
  return [...new Set(activities.flatMap(({ specialMonth }) => specialMonth ?? []))];
}

test.each([
  ['a free user', { isPremium: false }, []],
  ['a northern region', {}, ['2027-01']],
  ['a southern region', { regionCode: 'NZ' }, ['2027-07']],
  [
    'a hemisphere preference',
    { regionCode: 'NZ', preferences: { hemisphere: 'northern' } },
    ['2027-01'],
  ],
  ['a July after the catalogue ends', { time: '2040-07-01' }, ['2027-07']],
] as const)('selects the specials for %s', async (_name, options, expectedMonths) => {
  expect(getSpecialMonths(await launchApp({ isPremium: true, ...options }))).toEqual(
    expectedMonths,
  );
});

test('the specials change at the start of a month while the app is open', async () => {
  const app = await launchApp({ isPremium: true, time: '2027-01-31T23:59' });

  jest.advanceTimersByTime(60_000);

  expect(getSpecialMonths(app)).toEqual(['2027-02']);
});

test.each(['unknown', 'fresh-air-01'])('a new user cannot access the activity %s', async (id) => {
  expect(selectAccessibleActivity((await launchApp()).getState(), id)).toBeUndefined();
});

test('picked and current activities stay accessible after a lapse', async () => {
  const app = await launchApp({ isPremium: true });
  await pickRandomActivity(app, 'brain-fog');
  await setCurrentActivity(app, 'fresh-air-01');

  await app.services.billing.expireSubscription();
  await moveToForeground(app);

  const state = app.getState();
  expect(selectAccessibleActivity(state, state.latestPick!.activityId!)).toBeDefined();
  expect(selectAccessibleActivity(state, 'fresh-air-01')).toBeDefined();
});

test('unknown ids in stored records are ignored', async () => {
  const createExtraRecords = ({ localDate, isoTimestamp }: LocalTime) => [
    putRecord('currentActivity', { activityId: 'unknown', startedAt: isoTimestamp, timer: null }),
    putRecord('pickUsage', { localDate, count: 1, activityIds: ['unknown'] }),
    ...buildPackStateRows(['unknown']),
  ];

  const app = await launchApp({ hiddenActivityIds: ['unknown'], createExtraRecords });

  expect(app.selectState(selectCurrentActivity)).toBeNull();
  expect(app.selectState(selectPickedActivities)).toEqual([]);
  expect(app.selectState(selectVisibleActivities)).toHaveLength(60);
});
