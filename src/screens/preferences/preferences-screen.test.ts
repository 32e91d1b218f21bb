import { NOISY_STARTER, STARTER } from '../../../test/support/catalogue-samples';
import { renderApp } from '../../../test/support/render-app';
import { getButton, queryButton } from '../../../test/support/screen-queries';
import {
  pressButton,
  pressButtons,
  selectRadio,
  toggleSwitch,
} from '../../../test/support/user-actions';

test('switching a requirement off leaves its activities out of the Menu', async () => {
  await renderApp({ favouriteIds: [STARTER.id, NOISY_STARTER.id], url: '/preferences' });

  await toggleSwitch('Noise');
  await pressButton('Back');

  expect(getButton(STARTER.title)).toBeOnTheScreen();
  expect(queryButton(NOISY_STARTER.title)).toBeNull();
});

test('the southern hemisphere gets July’s specials in January', async () => {
  await renderApp({ isPremium: true, url: '/preferences' });

  await selectRadio('Southern');
  await pressButton('Back');

  expect(getButton('Open an indoor beach')).toBeOnTheScreen();
});

test('the pick and Done play no haptic once haptics are off', async () => {
  const { device } = await renderApp({ url: '/preferences' });

  await toggleSwitch('Haptics');
  await pressButtons('Back', 'Lift the cloche', 'Do this', 'Done');

  expect(device.playedHaptics).toEqual([]);
});
