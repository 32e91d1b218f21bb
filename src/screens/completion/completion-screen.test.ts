import { screen } from '@testing-library/react-native';

import {
  AMUSE,
  FRESH_AIR_AMUSE,
  getPackTitles,
  STARTER,
} from '../../../test/support/catalogue-samples';
import { renderApp, runExternalEvent } from '../../../test/support/render-app';
import {
  getButton,
  getHeading,
  getHeadingTexts,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  navigateBack,
  pressButton,
  pressButtons,
  selectRadio,
} from '../../../test/support/user-actions';

test('shows the points and the progress towards the target pack', async () => {
  await renderApp({ completionCount: 3, url: STARTER.url });

  await pressButton('Done');

  for (const text of ['+10', STARTER.title, 'Fresh Air', '40 / 50 points', '1 more activity']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('Undo takes the points back and leaves the screen', async () => {
  await renderApp({ url: STARTER.url });

  await pressButtons('Done', 'Undo');

  expect(screen.getByLabelText('0 points')).toBeOnTheScreen();
  expect(screen.getByText('Undone, along with its 10 points.')).toBeOnTheScreen();
});

test('a later visit completes the same activity again, with another compliment', async () => {
  await renderApp({ favouriteIds: [STARTER.id] });
  await pressButtons(STARTER.title, 'Done');
  const firstHeadings = getHeadingTexts();

  await pressButtons('Back to the menu', STARTER.title, 'Done');

  expect(screen.getByText('20 / 50 points')).toBeOnTheScreen();
  expect(getHeadingTexts()).not.toEqual(firstHeadings);
});

test('"Back to the menu" opens the Menu when the activity began on another tab', async () => {
  await renderApp({ url: '/history' });

  await pressButtons('Lift the cloche', 'Do this', 'Done', 'Back to the menu');

  expect(getHeading('What sounds good?')).toBeOnTheScreen();
});

describe('Pack Unlocked', () => {
  test('lists all ten activities', async () => {
    await renderApp({ completionCount: 4, url: STARTER.url });

    await pressButtons('Done', 'See what you’ve earned');

    expect(getPackTitles('fresh-air').filter((title) => screen.queryByText(title))).toHaveLength(
      10,
    );
  });

  test('"See on menu" clears the filters that would hide the new activities', async () => {
    await renderApp({ completionCount: 4, url: '/filters' });
    await selectRadio('Mains');
    await selectRadio('Restless');
    await pressButtons('Lift the cloche', 'Do this', 'Done', 'See what you’ve earned');

    await pressButton('See on menu');

    expect(getButton(FRESH_AIR_AMUSE.title)).toHaveAccessibleName(/New$/);
  });

  test('with Premium, it awards a star and claims no new activities', async () => {
    await renderApp({ isPremium: true, completionCount: 4, url: STARTER.url });

    await pressButtons('Done', 'See what you’ve earned');

    expect(screen.getByText('You’ve earned a star for')).toBeOnTheScreen();
    expect(queryButton('See on menu')).toBeNull();
  });
});

describe('the back stack', () => {
  test.each([
    ['the completion', []],
    ['Pack Unlocked', ['See what you’ve earned']],
    ['the Menu after an unlock', ['See what you’ve earned', 'See on menu']],
  ])('going back from %s shows the Menu', async (_screenName, buttonNames) => {
    await renderApp({ completionCount: 4 });
    await pressButtons('Lift the cloche', 'Do this', 'Done', ...buttonNames);

    await navigateBack();

    expect(screen).toHavePathname('/');
  });

  test('closing a timer that a notification opened does not return to CompletionScreen', async () => {
    const { notifications } = await renderApp({ favouriteIds: [AMUSE.id], url: STARTER.url });
    await pressButtons('Start a 5 min timer', 'Close', 'Back', AMUSE.title, 'Done');

    await runExternalEvent(() => notifications.emitTap('timer'));
    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });
});
