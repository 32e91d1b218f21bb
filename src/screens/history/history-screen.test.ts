import { screen } from '@testing-library/react-native';

import { MAIN, STARTER } from '../../../test/support/catalogue-samples';
import { renderApp } from '../../../test/support/render-app';
import {
  getButton,
  getHeading,
  getHeadingTexts,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  navigateBack,
  openLink,
  openTab,
  pressButton,
  pressButtons,
  returnFromBackground,
  scrollTo,
} from '../../../test/support/user-actions';

const ONE_COMPLETION = { completionCount: 1, completedActivityIds: [STARTER.id], url: '/history' };
const UNDO_NAME = `Undo ${STARTER.title}`;

async function scrollToEnd() {
  for (const y of [5000, 6500])
    await scrollTo(screen.getByLabelText('Completed activities'), { y });
}

test('groups completions by day, newest first', async () => {
  await renderApp({ completionCount: 4, url: '/history' });

  expect(getHeadingTexts()).toEqual(['History', 'Today', 'Yesterday', 'Wednesday 6 January']);
});

test('shows the total and the count of each course', async () => {
  const completedActivityIds = [STARTER.id, MAIN.id];
  await renderApp({ completionCount: 4, completedActivityIds, url: '/history' });

  for (const label of ['4 small things enjoyed', 'Starters: 2', 'Mains: 2', 'Desserts: 0']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  [true, '13:23'],
  [false, '1:23 pm'],
])('with is24HourClock %s, a time reads %s', async (is24HourClock, expectedTime) => {
  await renderApp({ ...ONE_COMPLETION, is24HourClock });

  expect(screen.getByText(expectedTime)).toBeOnTheScreen();
});

test('"Today" becomes "Yesterday" when the date changes', async () => {
  const services = await renderApp(ONE_COMPLETION);

  await returnFromBackground(services, { days: 1 });

  expect(getHeadingTexts()).toEqual(['History', 'Yesterday']);
});

test('shows a completion made since it was last open', async () => {
  await renderApp(ONE_COMPLETION);
  await openLink(MAIN.url);

  await pressButton('Done');
  await navigateBack();

  expect(getButton(`${MAIN.title}, 15:00, 10 points`)).toBeOnTheScreen();
});

describe('Undo', () => {
  test('a swipe reveals it, and it removes the completion', async () => {
    await renderApp(ONE_COMPLETION);

    await scrollTo(screen.getByTestId('completion-row'), { x: 96 });
    await pressButton(UNDO_NAME);

    expect(getHeading('Your table is ready')).toBeOnTheScreen();
  });

  test('a tap on the row reveals it, and another hides it', async () => {
    await renderApp(ONE_COMPLETION);

    await pressButton(STARTER.title);
    expect(getButton(UNDO_NAME)).toBeOnTheScreen();

    await pressButton(STARTER.title);
    expect(queryButton(UNDO_NAME)).toBeNull();
  });
});

describe('paging', () => {
  // A page has 50 rows. Only the 57th completion falls on this date.
  const TWO_PAGES = { completionCount: 57, url: '/history' };
  const OLDEST_DATE = 'Friday 25 December 2026';

  test('scrolling loads the next page', async () => {
    await renderApp(TWO_PAGES);

    await scrollToEnd();

    expect(getHeading(OLDEST_DATE)).toBeOnTheScreen();
  });

  test('the loaded pages stay after an Undo', async () => {
    await renderApp(TWO_PAGES);
    await scrollToEnd();

    await pressButtons('Go once round the block', /^Undo /);

    expect(screen.getByLabelText('56 small things enjoyed')).toBeOnTheScreen();
    expect(getHeading(OLDEST_DATE)).toBeOnTheScreen();
  });
});

test('a failed read shows an error, and Retry loads the list', async () => {
  const { sqlite } = await renderApp({ ...ONE_COMPLETION, url: '/settings' });
  sqlite.failMatchingStatements(/FROM completions/);
  await openTab('History');
  expect(getHeading('History didn’t open')).toBeOnTheScreen();

  sqlite.clearFailures();
  await pressButton('Retry');

  expect(getButton(STARTER.title)).toBeOnTheScreen();
});
