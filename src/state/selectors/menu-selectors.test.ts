import { selectCourseFilter, selectMenuCourses, selectMenuSections } from './menu-selectors';
import { getIds } from '../../../test/support/factories';
import { launchApp, moveToForeground, type TestApp } from '../../../test/support/launch-app';
import { saveOwnActivity } from '../actions/activity-actions';
import { completeActivity } from '../actions/completion-actions';
import { setCourseFilter } from '../actions/menu-actions';

function getMenuIds(app: TestApp) {
  return app.selectState(selectMenuSections).flatMap(({ activities }) => getIds(activities));
}

async function getNextDayMenuIds(app: TestApp) {
  app.services.device.advanceTime({ days: 1 });
  await moveToForeground(app);
  return getMenuIds(app);
}

test('a free user has the four core courses in order', async () => {
  const app = await launchApp();

  expect(app.selectState(selectMenuCourses)).toEqual(['amuse', 'starter', 'main', 'dessert']);
});

test('an own special is still on the menu of a free user months later', async () => {
  const app = await launchApp();
  await saveOwnActivity(app, 'own-special', {
    title: 'Sledge',
    instructions: '',
    course: 'special',
    durationLabel: '',
  });

  app.services.device.advanceTime({ months: 6 });
  await moveToForeground(app);

  expect(getMenuIds(app)[0]).toBe('own-special');
});

test('a selected course that is not on the menu counts as no filter', async () => {
  const app = await launchApp();

  setCourseFilter(app, 'special');

  expect(app.selectState(selectCourseFilter)).toBeNull();
});

test('the order rotates daily without a course filter', async () => {
  const app = await launchApp();

  expect(getMenuIds(app)).not.toEqual(await getNextDayMenuIds(app));
});

test('the order is fixed with a course filter', async () => {
  const app = await launchApp();

  setCourseFilter(app, 'main');

  expect(getMenuIds(app)).toEqual(await getNextDayMenuIds(app));
});

test('the sections keep their identity when the minute and the points change', async () => {
  const app = await launchApp({ earnedPackCount: 1 });
  const sections = app.selectState(selectMenuSections);

  jest.advanceTimersByTime(60_000);
  await completeActivity(app, app.getActivity('core-main-01'));

  expect(app.selectState(selectMenuSections)).toBe(sections);
});
