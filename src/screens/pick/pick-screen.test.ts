import { screen } from '@testing-library/react-native';

import {
  getActivityByTitle,
  getCoreActivityIds,
  getPackTitles,
} from '../../../test/support/catalogue-samples';
import { renderApp } from '../../../test/support/render-app';
import { getButton, getHeading, getPickedTitle } from '../../../test/support/screen-queries';
import { pressButton, pressButtons, selectRadio } from '../../../test/support/user-actions';

test('picks within the Menu’s selected course', async () => {
  await renderApp();
  await selectRadio('Desserts');

  await pressButton('Lift the cloche');

  expect(getActivityByTitle(getPickedTitle()).course).toBe('dessert');
  expect(getButton('Filters: Desserts')).toBeOnTheScreen();
});

test('returning from Activity Detail keeps the pick and costs none', async () => {
  await renderApp();
  await pressButton('Lift the cloche');
  const title = getPickedTitle();

  await pressButtons('Do this', 'Back');

  expect(getPickedTitle()).toBe(title);
  expect(screen.getByText('Picks left today: 4/5')).toBeOnTheScreen();
});

test('a link to the screen costs no pick', async () => {
  await renderApp({ url: '/pick' });

  expect(getHeading('Ready when you are')).toBeOnTheScreen();
  expect(screen.getByText('Picks left today: 5/5')).toBeOnTheScreen();
});

test('Premium picks beyond the limit, with no counter', async () => {
  await renderApp({ isPremium: true, usedPickCount: 5 });

  await pressButton('Lift the cloche');

  expect(getButton('Do this')).toBeOnTheScreen();
  expect(screen.queryByText(/Picks left/)).toBeNull();
});

test('an empty course says so and costs no pick', async () => {
  await renderApp({ hiddenActivityIds: getCoreActivityIds('main') });
  await selectRadio('Mains');

  await pressButton('Lift the cloche');

  expect(
    screen.getByText('Nothing left on this course – restore items or add your own.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Picks left today: 5/5')).toBeOnTheScreen();
});

test('a pick that is then removed from the menu is no longer offered', async () => {
  await renderApp();

  await pressButtons('Lift the cloche', 'Do this', 'Remove from menu');

  expect(getHeading('Ready when you are')).toBeOnTheScreen();
});

test('"Pick again" stays within the pack that the pick began in', async () => {
  await renderApp({ earnedPackCount: 1, url: '/pack/fresh-air' });

  await pressButtons('Pick from this pack', 'Pick again');

  expect(getPackTitles('fresh-air')).toContain(getPickedTitle());
  expect(getButton('Filters: Fresh Air')).toBeOnTheScreen();
});
