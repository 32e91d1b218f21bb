import { screen } from '@testing-library/react-native';

import {
  AMUSE,
  FRESH_AIR_AMUSE,
  getCoreActivityIds,
  MAIN,
  OTHER_STARTER_IDS,
  STARTER,
} from '../support/catalogue-samples';
import { renderApp } from '../support/render-app';
import {
  getButton,
  getButtonNames,
  getHeading,
  getPickedTitle,
  getRadio,
  getSwitch,
  queryButton,
} from '../support/screen-queries';
import {
  enterText,
  openTab,
  pressButton,
  pressButtons,
  returnFromBackground,
  scrollTo,
  selectRadio,
  toggleSwitch,
} from '../support/user-actions';

test('1. Empty start', async () => {
  await renderApp({ isOnboardingDone: false });

  await pressButton('Skip');

  expect(screen.getByLabelText('0 points')).toBeOnTheScreen();
  expect(getButton('Chef’s Specials, New for January, with Premium')).toBeOnTheScreen();
  expect(getHeading('Amuse-bouche')).toBeOnTheScreen();
  expect(getHeading('Starters')).toBeOnTheScreen();
  await scrollTo(screen.getByLabelText('Activities'), { y: 1500 });
  expect(getHeading('Mains')).toBeOnTheScreen();
  expect(getHeading('Desserts')).toBeOnTheScreen();
  await openTab('History');
  expect(getHeading('Your table is ready')).toBeOnTheScreen();
});

test('2. Equal points', async () => {
  await renderApp();

  await selectRadio('Amuse-bouche');
  await pressButtons(AMUSE.title, 'Done', 'Back to the menu');
  await selectRadio('Mains');
  await pressButtons(MAIN.title, 'Done', 'Back to the menu');

  expect(screen.getByLabelText('20 points')).toBeOnTheScreen();
  await openTab('History');
  expect(getButtonNames(/points$/)).toEqual([
    `${MAIN.title}, 15:00, 10 points`,
    `${AMUSE.title}, 15:00, 10 points`,
  ]);
});

test('3. First unlock', async () => {
  await renderApp({ completionCount: 4, url: STARTER.url });

  await pressButtons('Done', 'See what you’ve earned');

  expect(getHeading('Fresh Air')).toBeOnTheScreen();
  await pressButton('See on menu');
  expect(getButton(`${FRESH_AIR_AMUSE.title}, 1 min, Fresh Air, New`)).toBeOnTheScreen();
});

test('4. Pick limit', async () => {
  await renderApp({ usedPickCount: 4 });

  await pressButton('Lift the cloche');
  expect(getButton('Do this')).toBeOnTheScreen();
  expect(screen.getByText('Picks left today: 0/5')).toBeOnTheScreen();

  await pressButton('Pick again');
  expect(screen.getByText('Unlimited chef’s picks')).toBeOnTheScreen();
});

test('5. Daily reset', async () => {
  const services = await renderApp({ usedPickCount: 5 });

  await returnFromBackground(services, { days: 1 });

  await pressButton('What suits right now?');
  expect(screen.getByText('Picks left today: 5/5')).toBeOnTheScreen();
  await pressButton('Lift the cloche');
  expect(getButton('Do this')).toBeOnTheScreen();
});

test('6. Own activity', async () => {
  await renderApp({ hiddenActivityIds: getCoreActivityIds('starter') });
  await selectRadio('Starters');

  await pressButton('Add your own to Starters');
  await enterText('What is it?', 'Stretch arms overhead');
  await pressButton('Save');

  expect(getRadio('Starters')).toBeChecked();
  expect(getButton('Stretch arms overhead')).toBeOnTheScreen();
  await pressButton('Lift the cloche');
  expect(getPickedTitle()).toBe('Stretch arms overhead');
});

test('7. Hide and restore', async () => {
  await renderApp({ hiddenActivityIds: OTHER_STARTER_IDS });
  await selectRadio('Starters');

  await pressButtons(STARTER.title, 'Remove from menu');
  expect(queryButton(STARTER.title)).toBeNull();
  await pressButton('Lift the cloche');
  expect(getHeading('An empty plate')).toBeOnTheScreen();

  await pressButtons('Restore items', `Restore ${STARTER.title}`, 'Back', 'Lift the cloche');
  expect(getPickedTitle()).toBe(STARTER.title);
  await pressButton('Back');
  expect(getButton(STARTER.title)).toBeOnTheScreen();
});

test('8. Choose target', async () => {
  await renderApp({ completionCount: 3, url: '/packs' });

  await pressButton('Brain Fog, Locked');

  expect(screen.getByRole('progressbar', { name: 'Progress towards Brain Fog' })).toBeOnTheScreen();
  expect(screen.getByText('30 / 50 points')).toBeOnTheScreen();
});

test('9. Free cap', async () => {
  await renderApp({ earnedPackCount: 3 });

  await openTab('Packs');
  expect(getButtonNames(/, Premium$/)).toHaveLength(19);
  expect(screen.getByLabelText('230 points')).toBeOnTheScreen();

  await openTab('Menu');
  await pressButtons('Lift the cloche', 'Do this', 'Done');
  expect(screen.getByText('240 points in all')).toBeOnTheScreen();
});

test('10. Reminder denied', async () => {
  await renderApp({ notificationPermission: 'denied', url: '/settings' });

  await toggleSwitch('Daily reminder');

  expect(getSwitch('Daily reminder')).not.toBeChecked();
  expect(screen.getByText(/Allow them in your phone’s settings/)).toBeOnTheScreen();
});

describe('11. Offline use', () => {
  test('a pick and its completion work', async () => {
    await renderApp({ storeConnection: 'offline' });

    await pressButtons('Lift the cloche', 'Do this', 'Done', 'Back to the menu');

    expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
  });

  test('buying shows "Store unavailable"', async () => {
    // Subscribe appears only with the store's prices, so the connection drops after they load.
    const { billing } = await renderApp({ url: '/premium' });
    billing.setConnection('offline');

    await pressButton('Subscribe');

    expect(screen.getByText('Store unavailable, try later')).toBeOnTheScreen();
  });
});

test('12. Undo', async () => {
  await renderApp({ completionCount: 4, completedActivityIds: [MAIN.id], url: STARTER.url });
  await pressButtons('Done', 'See what you’ve earned', 'See on menu');

  await openTab('History');
  await pressButtons(STARTER.title, `Undo ${STARTER.title}`);

  await openTab('Packs');
  expect(screen.getByLabelText('40 points')).toBeOnTheScreen();
  expect(getButton('Fresh Air, On your menu, Earned')).toBeOnTheScreen();
});
