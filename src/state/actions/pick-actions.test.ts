import { setCourseFilter, updateContextFilters } from './menu-actions';
import { pickRandomActivity } from './pick-actions';
import { getIds } from '../../../test/support/factories';
import { launchApp, restartApp, type TestApp } from '../../../test/support/launch-app';
import { readStoredRows } from '../../../test/support/stored-data';
import { selectPickedActivities } from '../selectors/activity-selectors';
import { selectRemainingPickCount } from '../selectors/menu-selectors';

async function pickActivities(app: TestApp, count: number, packId: string | null = null) {
  const activities = [];
  while (activities.length < count) {
    expect(await pickRandomActivity(app, packId)).toBe('picked');
    activities.push(app.getActivity(app.getState().latestPick!.activityId!));
  }
  return activities;
}

test('commits the usage before it reveals the pick', async () => {
  const app = await launchApp();
  let datesAtReveal: string[] | undefined;
  app.store.subscribe(({ latestPick }) => {
    if (latestPick) datesAtReveal ??= Object.keys(readStoredRows(app).pickUsage);
  });

  await pickRandomActivity(app, null);

  expect(datesAtReveal).toEqual(['2027-01-09']);
});

test('allows the fifth pick and refuses a concurrent sixth', async () => {
  const app = await launchApp({ usedPickCount: 4 });

  const statuses = await Promise.all([
    pickRandomActivity(app, null),
    pickRandomActivity(app, null),
  ]);

  expect(statuses).toEqual(['picked', 'limit-reached']);
});

test('lists the picks of the day after a restart', async () => {
  const app = await launchApp();

  const activities = await pickActivities(app, 4);

  expect((await restartApp(app)).selectState(selectPickedActivities)).toEqual(activities);
});

test('excludes the last three picks across restarts', async () => {
  let app = await launchApp({ isPremium: true });
  const pickedIds: string[] = [];

  while (pickedIds.length < 15) {
    const [activity] = await pickActivities(app, 1, 'fresh-air');
    expect(pickedIds.slice(-3)).not.toContain(activity!.id);
    pickedIds.push(activity!.id);
    app = await restartApp(app);
  }
});

test('a draw with nothing eligible costs no pick', async () => {
  const app = await launchApp();

  expect(await pickRandomActivity(app, 'fresh-air')).toBe('nothing-eligible');
  expect(app.selectState(selectRemainingPickCount)).toBe(5);
});

test('draws within the selected course, energy level and location', async () => {
  const app = await launchApp({ isPremium: true });
  setCourseFilter(app, 'starter');
  await updateContextFilters(app, { energyLevel: 'low', location: 'public' });

  for (const activity of await pickActivities(app, 20)) {
    expect(activity).toMatchObject({ course: 'starter', energyLevel: 'low' });
    expect(activity.locations).toContain('public');
  }
});

test('a pick within a pack ignores the selected course', async () => {
  const app = await launchApp({ isPremium: true });
  setCourseFilter(app, 'special');

  const activities = await pickActivities(app, 10, 'brain-fog');

  expect(new Set(activities.map(({ packId }) => packId))).toEqual(new Set(['brain-fog']));
});

test('favourites do not change the draw', async () => {
  const app = await launchApp({ isPremium: true, favouriteIds: ['core-dessert-15'] });

  const pickedIds = getIds(await pickActivities(app, 20));

  expect(pickedIds).toEqual(getIds(await pickActivities(await launchApp({ isPremium: true }), 20)));
});
