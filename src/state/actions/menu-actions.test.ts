import { NO_CONTEXT_FILTERS } from '@/domain/activity-filter';
import { HOUR_MS } from '@/domain/local-time';

import {
  scrollMenuToCourse,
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
  'scrolling to the mains changes the course filter from %s to %s',
  (initialCourse, selectedCourse) => {
    setCourseFilter(app, initialCourse);

    scrollMenuToCourse(app, 'main');

    expect(app.getState()).toMatchObject({ selectedCourse, menuScrollTarget: 'main' });
  },
);

test('scrolling to a pack clears every filter', async () => {
  setCourseFilter(app, 'dessert');

  await scrollMenuToPack(app, 'fresh-air');

  expect(app.selectState(selectContextFilters)).toEqual(NO_CONTEXT_FILTERS);
  expect(app.getState()).toMatchObject({ selectedCourse: null, menuScrollTarget: 'amuse' });
});
