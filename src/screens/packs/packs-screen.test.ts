import { screen } from '@testing-library/react-native';

import { FRESH_AIR_AMUSE } from '../../../test/support/catalogue-samples';
import { renderApp } from '../../../test/support/render-app';
import {
  getButton,
  getButtonNames,
  getHeading,
  queryButton,
} from '../../../test/support/screen-queries';
import {
  expireSubscription,
  openLink,
  pressButton,
  pressButtons,
} from '../../../test/support/user-actions';

const BRAIN_FOG_TITLE = 'Take five slow sips';

describe('free tier', () => {
  test('the grid shows the state of all 22 packs', async () => {
    await renderApp({ earnedPackCount: 1, url: '/packs' });

    expect(getButton('Fresh Air, On your menu, Earned')).toBeOnTheScreen();
    expect(getButton('Busy Hands, Up next')).toBeOnTheScreen();
    expect(getButtonNames(/, Locked$/)).toHaveLength(20);
  });

  test('the target card previews a new target, whose activities cannot be opened', async () => {
    await renderApp({ url: '/packs' });

    await pressButton('Brain Fog, Locked');
    expect(getButton(/^Look inside/)).toHaveTextContent(BRAIN_FOG_TITLE, { exact: false });

    await pressButton(/^Look inside/);
    expect(screen.getByText(BRAIN_FOG_TITLE)).toBeOnTheScreen();
    expect(queryButton(BRAIN_FOG_TITLE)).toBeNull();
  });

  test('an unlocked pack lists activities that can be opened', async () => {
    await renderApp({ earnedPackCount: 1, url: '/packs' });

    await pressButtons('Fresh Air', FRESH_AIR_AMUSE.title);

    expect(screen).toHavePathname(FRESH_AIR_AMUSE.url);
  });

  test('a premium-only pack shows a preview and offers Premium', async () => {
    await renderApp({ earnedPackCount: 3, url: '/packs' });

    await pressButton('Brain Fog, Premium');
    expect(screen.getByText(BRAIN_FOG_TITLE)).toBeOnTheScreen();

    await pressButtons('Get it with Premium', 'Subscribe', 'Carry on');
    expect(getButton('Pick from this pack')).toBeOnTheScreen();
  });

  test('a pack’s page takes it off the menu and puts it back', async () => {
    await renderApp({ earnedPackCount: 1, url: '/pack/fresh-air' });

    await pressButtons('Take off the menu', 'Back');
    expect(queryButton(FRESH_AIR_AMUSE.title)).toBeNull();

    await openLink('/pack/fresh-air');
    await pressButtons('Put back on the menu', 'Back');
    expect(getButton(FRESH_AIR_AMUSE.title)).toBeOnTheScreen();
  });
});

describe('Premium', () => {
  test('every pack is on the menu, and points earn stars', async () => {
    await renderApp({ isPremium: true, earnedPackCount: 1, url: '/packs' });

    expect(getButtonNames(/, (On your menu|Next star)/)).toHaveLength(22);
    expect(getButtonNames(/, Earned$/)).toEqual(['Fresh Air, On your menu, Earned']);
    expect(screen.getByText('Next star to earn')).toBeOnTheScreen();
  });

  test('the next star is chosen on a pack’s page', async () => {
    await renderApp({ isPremium: true, url: '/packs' });

    await pressButtons('Brain Fog', 'Earn this star next', 'Back');

    expect(getButton('Brain Fog, Next star')).toBeOnTheScreen();
  });

  test('a lapse keeps the first three earned packs', async () => {
    const services = await renderApp({ isPremium: true, earnedPackCount: 4, url: '/packs' });

    await expireSubscription(services);

    expect(getHeading('Your first three')).toBeOnTheScreen();
    expect(getButtonNames(/, Earned$/)).toEqual([
      'Fresh Air, On your menu, Earned',
      'Busy Hands, On your menu, Earned',
      'Slow Mornings, On your menu, Earned',
      'Low Battery, Premium, Earned',
    ]);
  });
});

test('a link to a locked pack can make it the target', async () => {
  await renderApp({ url: '/pack/brain-fog' });

  await pressButton('Unlock this next');

  expect(screen.getByRole('progressbar', { name: 'Progress towards Brain Fog' })).toBeOnTheScreen();
});
