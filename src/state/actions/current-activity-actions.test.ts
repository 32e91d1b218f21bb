import { getRemainingMs } from '@/domain/timer';

import { completeActivity } from './completion-actions';
import { clearCurrentActivity, setCurrentActivity, startTimer } from './current-activity-actions';
import {
  launchApp,
  moveToForeground,
  restartApp,
  type TestApp,
} from '../../../test/support/launch-app';
import { selectCurrentActivity } from '../selectors/activity-selectors';
import { selectPoints } from '../selectors/profile-selectors';

const ACTIVITY_ID = 'core-starter-01';
let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
  await startTimer(app, { ...app.getActivity(ACTIVITY_ID), durationLabel: '5 min' });
});

test('the timer is correct after a restart', async () => {
  app.services.device.advanceTime({ minutes: 2 });

  const state = (await restartApp(app)).getState();

  expect(getRemainingMs(selectCurrentActivity(state)!.timer!, state.now.timestamp)).toBe(180_000);
});

test('the end of the timer does not complete the activity', async () => {
  await jest.advanceTimersByTimeAsync(600_000);

  expect(app.selectState(selectPoints)).toBe(0);
  expect(app.selectState(selectCurrentActivity)?.activityId).toBe(ACTIVITY_ID);
});

test('setting the same activity again keeps its timer', async () => {
  await setCurrentActivity(app, ACTIVITY_ID);

  expect(app.selectState(selectCurrentActivity)?.timer?.status).toBe('running');
});

test('another activity replaces the current one and its timer', async () => {
  await setCurrentActivity(app, 'core-main-01');

  expect(app.selectState(selectCurrentActivity)).toMatchObject({
    activityId: 'core-main-01',
    timer: null,
  });
});

test('completing the current activity early awards 10 points and clears it', async () => {
  await completeActivity(app, app.getActivity(ACTIVITY_ID));

  expect(app.selectState(selectPoints)).toBe(10);
  expect(app.selectState(selectCurrentActivity)).toBeNull();
});

test('completing another activity keeps the current one', async () => {
  await completeActivity(app, app.getActivity('core-main-01'));

  expect(app.selectState(selectCurrentActivity)?.activityId).toBe(ACTIVITY_ID);
});

test('clearing the current activity changes no other record', async () => {
  const { records } = app.getState();

  await clearCurrentActivity(app);

  expect(app.getState().records).toEqual({ ...records, currentActivity: new Map() });
});

test('the current activity disappears without a message after 24 hours', async () => {
  app.services.device.advanceTime({ hours: 24 });
  await moveToForeground(app);

  expect(app.selectState(selectCurrentActivity)).toBeNull();
  expect(app.getState().message).toBeNull();
});
