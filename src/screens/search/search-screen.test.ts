import { screen } from '@testing-library/react-native';

import { FRESH_AIR_AMUSE, STARTER } from '../../../test/support/catalogue-samples';
import { advanceTimers, renderApp } from '../../../test/support/render-app';
import { getAnnouncements, getHeading } from '../../../test/support/screen-queries';
import { enterText, pressButton } from '../../../test/support/user-actions';

const FIELD_LABEL = 'Search the menu';

test('a result opens its activity', async () => {
  await renderApp();
  await pressButton('Search');

  await enterText(FIELD_LABEL, 'badly');
  await pressButton(STARTER.title);

  expect(screen).toHavePathname(STARTER.url);
});

test('hidden and locked activities are not found', async () => {
  await renderApp({ hiddenActivityIds: [STARTER.id], url: '/search' });

  for (const { title } of [STARTER, FRESH_AIR_AMUSE]) {
    await enterText(FIELD_LABEL, title);
    expect(getHeading('Not on your menu')).toBeOnTheScreen();
  }
});

test('clearing the field returns to the prompt', async () => {
  await renderApp({ url: '/search' });
  await enterText(FIELD_LABEL, 'badly');

  await pressButton('Clear search');

  expect(getHeading('What do you fancy?')).toBeOnTheScreen();
});

test('the number of matches is announced once typing pauses', async () => {
  await renderApp({ url: '/search' });

  await enterText(FIELD_LABEL, STARTER.title);
  await enterText(FIELD_LABEL, 'xyzzy');
  await advanceTimers(1000);

  expect(getAnnouncements()).toEqual(['0 matches']);
});

test('the tag of the core activities is not searched', async () => {
  await renderApp({ url: '/search' });

  await enterText(FIELD_LABEL, 'house menu');

  expect(getHeading('Not on your menu')).toBeOnTheScreen();
});
