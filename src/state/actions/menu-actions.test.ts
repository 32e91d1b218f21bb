import { NO_CONTEXT_FILTERS } from '@/domain/activity-filter';
import { HOUR_MS } from '@/domain/local-time';

import {
  scrollMenuToActivity,
  scrollMenuToPack,
  setCourseFilter,
  updateContextFilters,
} from './menu-actions';
import { launchApp, type TestApp } from '../../../test/support/launch-app';
import { selectContextFilters } from '../selectors/menu-selectors';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp({ earnedPackCount: 1 });
  await updateContextFilters(app, { energyLevel: 'low' });
});

test('the filters expire after two hours while the app is open', () => {
  jest.advanceTimersByTime(2 * HOUR_MS);

  expect(app.selectState(selectContextFilters)).toEqual(NO_CONTEXT_FILTERS);
});

test.each([
  [1, 'low'],
  [3, null],
])('setting the location %d hours later leaves the energy level %s', async (hours, energyLevel) => {
  app.services.device.advanceTime({ hours });

  await updateContextFilters(app, { location: 'desk' });

  expect(app.selectState(selectContextFilters)).toMatchObject({ energyLevel, location: 'desk' });
});

test.each([
  [null, null],
  ['dessert', 'main'],
] as const)(
  'scrolling to a main changes the course filter from %s to %s',
  (initialCourse, selectedCourse) => {
    setCourseFilter(app, initialCourse);

    scrollMenuToActivity(app, 'core-main-02', 'main');

    expect(app.getState()).toMatchObject({ selectedCourse, scrollTargetId: 'core-main-02' });
  },
);

test('scrolling to a pack clears every filter', async () => {
  setCourseFilter(app, 'dessert');

  await scrollMenuToPack(app, 'fresh-air');

  expect(app.selectState(selectContextFilters)).toEqual(NO_CONTEXT_FILTERS);
  expect(app.getState()).toMatchObject({
    selectedCourse: null,
    scrollTargetId: expect.stringMatching(/^fresh-air-/),
  });
});

test('scrolling to a collapsed row expands its course', async () => {
  app = await launchApp({ ownActivityCount: 40 });

  scrollMenuToActivity(app, 'own-37', 'starter');

  expect(app.getState().expandedCourses).toEqual(['starter']);
});
