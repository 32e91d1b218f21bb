import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/local-time';

import { NOISY_STARTER, OTHER_STARTER_IDS, STARTER } from '../../../test/support/catalogue-samples';
import { advanceTimers, renderApp } from '../../../test/support/render-app';
import {
  getButton,
  getPickedTitle,
  getRadio,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  navigateBack,
  pressButton,
  pressButtons,
  selectRadio,
} from '../../../test/support/user-actions';

/** The only starter needs low energy, so these filters match nothing. */
async function renderFiltersWithoutMatches() {
  await renderApp({ hiddenActivityIds: OTHER_STARTER_IDS, url: '/filters' });
  await selectRadio('Starters');
  await selectRadio('Restless');
}

test('the count follows the selection, and costs no pick', async () => {
  await renderApp({ url: '/filters' });
  expect(screen.getByText('60 things fit')).toBeOnTheScreen();

  await selectRadio('Starters');

  expect(screen.getByText('15 things fit')).toBeOnTheScreen();
  expect(screen.getByText('Picks left today: 5/5')).toBeOnTheScreen();
});

test('the filters narrow the Menu until their chip is removed', async () => {
  await renderApp({ url: '/filters' });
  await selectRadio('Starters');
  await selectRadio('Running on empty');

  await pressButton('Back');
  expect(getRadio('Starters')).toBeChecked();
  expect(queryButton(NOISY_STARTER.title)).toBeNull();

  await pressButton('Remove filter: Running on empty');
  expect(getButton(NOISY_STARTER.title)).toBeOnTheScreen();
});

test('a chip leaves the open Menu after two hours', async () => {
  await renderApp({ url: '/filters' });
  await selectRadio('Desk');
  await pressButton('Back');

  await advanceTimers(2 * HOUR_MS - MINUTE_MS);
  expect(getButton('Remove filter: Desk')).toBeOnTheScreen();

  await advanceTimers(2 * MINUTE_MS);
  expect(queryButton('Remove filter: Desk')).toBeNull();
});

test('picking from filters opened on Chef’s Pick adds no screen to the back stack', async () => {
  await renderApp();

  await pressButtons('Lift the cloche', /^Filters/, 'Lift the cloche');
  expect(screen.getByText('Picks left today: 3/5')).toBeOnTheScreen();

  await navigateBack();
  expect(screen).toHavePathname('/');
});

describe('when nothing fits, "Clear filters" is offered', () => {
  test('on the filters screen', async () => {
    await renderFiltersWithoutMatches();

    await pressButton('Clear filters');

    expect(screen.getByText('46 things fit')).toBeOnTheScreen();
  });

  test('on the Menu', async () => {
    await renderFiltersWithoutMatches();

    await pressButtons('Back', 'Clear filters');

    expect(getButton(STARTER.title)).toBeOnTheScreen();
  });

  test('on Chef’s Pick', async () => {
    await renderFiltersWithoutMatches();

    await pressButtons('Back', 'Lift the cloche', 'Clear filters', 'Lift the cloche');

    expect(getPickedTitle()).toBe(STARTER.title);
  });
});
