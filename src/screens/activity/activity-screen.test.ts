import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/local-time';

import { FRESH_AIR_AMUSE, MAIN, STARTER } from '../../../test/support/catalogue-samples';
import { advanceTimers, renderApp } from '../../../test/support/render-app';
import {
  getButton,
  getButtonNames,
  getHeading,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  openLink,
  openTab,
  pressButton,
  pressButtons,
  returnFromBackground,
} from '../../../test/support/user-actions';

const OWN_TITLE = 'Water plant number 1';

test('shows the title, instructions, course, duration and pack', async () => {
  await renderApp({ earnedPackCount: 1, url: FRESH_AIR_AMUSE.url });

  expect(getHeading(FRESH_AIR_AMUSE.title)).toBeOnTheScreen();
  for (const text of [FRESH_AIR_AMUSE.instructions, 'Amuse-bouche', '1 min', 'Fresh Air']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a catalogue activity has no Edit or Delete', async () => {
  await renderApp({ url: STARTER.url });

  expect(getButtonNames(/^(Done|Edit|Delete)$/)).toEqual(['Done']);
});

test('the heart marks and unmarks a favourite on the Menu', async () => {
  await renderApp({ url: STARTER.url });

  await pressButtons('Add to favourites', 'Back');
  expect(getButton(STARTER.title)).toHaveAccessibleName(/Favourite$/);

  await pressButtons(STARTER.title, 'Remove from favourites', 'Back');
  expect(queryButton(/Favourite$/)).toBeNull();
});

describe('Remove from menu', () => {
  test('does not ask, and offers Undo', async () => {
    await renderApp({ ownActivityCount: 1 });

    await pressButtons(OWN_TITLE, 'Remove from menu');
    expect(queryButton(OWN_TITLE)).toBeNull();

    await pressButton('Undo');
    expect(getButton(`${OWN_TITLE}, 5 min, Yours`)).toBeOnTheScreen();
  });

  test('the Undo message times out even if the user changes screens', async () => {
    await renderApp({ url: STARTER.url });
    await pressButton('Remove from menu');

    await advanceTimers(6 * SECOND_MS);
    await openTab('Settings');
    expect(getButton('Undo')).toBeOnTheScreen();

    await advanceTimers(6 * SECOND_MS);
    expect(queryButton('Undo')).toBeNull();
  });

  test('a removed activity can be restored from its own screen', async () => {
    await renderApp({ hiddenActivityIds: [STARTER.id], url: STARTER.url });

    await pressButtons('Restore to menu', 'Back');

    expect(getButton(STARTER.title)).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  test('keeps the activity unless it is confirmed', async () => {
    await renderApp({ ownActivityCount: 1 });

    await pressButtons(OWN_TITLE, 'Delete', 'Keep it', 'Back');

    expect(getButton(OWN_TITLE)).toBeOnTheScreen();
  });

  test('removes the activity from the Menu but not from History', async () => {
    await renderApp({ ownActivityCount: 1, completionCount: 1, completedActivityIds: ['own-1'] });

    await pressButtons(OWN_TITLE, 'Delete', 'Delete');

    expect(queryButton(OWN_TITLE)).toBeNull();
    await openTab('History');
    expect(getButton(OWN_TITLE)).toBeOnTheScreen();
  });
});

describe('the current activity', () => {
  async function renderCurrentActivity() {
    const services = await renderApp();
    await pressButtons('Lift the cloche', 'Do this', 'Back', 'Back');
    return services;
  }

  test('"Not now" clears it and awards nothing', async () => {
    await renderCurrentActivity();

    await pressButtons(/^Now serving/, 'Not now');

    expect(queryButton(/^Now serving/)).toBeNull();
    expect(screen.getByLabelText('0 points')).toBeOnTheScreen();
  });

  test('another activity’s timer replaces it', async () => {
    await renderCurrentActivity();

    await openLink(MAIN.url);
    await pressButtons('Start a 20 min timer', 'Close', 'Back');

    expect(getButtonNames(/^Now serving/)).toEqual([`Now serving: ${MAIN.title}`]);
  });

  test('its bar disappears after 24 hours', async () => {
    const services = await renderCurrentActivity();

    await returnFromBackground(services, { hours: 23 });
    expect(getButton(/^Now serving/)).toBeOnTheScreen();

    await returnFromBackground(services, { hours: 1 });
    expect(queryButton(/^Now serving/)).toBeNull();
  });
});
