import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { SECOND_MS } from '@/domain/local-time';

import {
  advanceTimers,
  renderApp,
  runExternalEvent,
  type RenderOptions,
} from '../support/render-app';
import { getButton, type Name } from '../support/screen-queries';
import { type TestServices } from '../support/test-services';
import { navigateBack, pressButtons } from '../support/user-actions';

type DoubleTapCase = { name: string; options: RenderOptions; setupButtons?: Name[] };

/** Neither tap waits for the other's result, as when a save or a transition is slow. */
async function doubleTap(name: Name) {
  const control = screen.getByRole(/^(button|switch|radio)$/, { name });
  await advanceTimers(SECOND_MS);
  await runExternalEvent(async () => {
    await fireEvent.press(control);
    await fireEvent.press(control);
  });
}

function countCommits({ sqlite }: TestServices) {
  return sqlite.statements.filter((sql) => /^(COMMIT|END)/.test(sql)).length;
}

const OWN_ACTIVITY = { ownActivityCount: 1, url: '/activity/own-1' };

test.each<DoubleTapCase>([
  { name: 'Lift the cloche', options: {} },
  { name: 'Pick again', options: {}, setupButtons: ['Lift the cloche'] },
  { name: 'Done', options: OWN_ACTIVITY },
  { name: 'Add to favourites', options: OWN_ACTIVITY },
  { name: 'Delete', options: OWN_ACTIVITY, setupButtons: ['Delete'] },
  { name: 'Save', options: OWN_ACTIVITY, setupButtons: ['Edit'] },
  { name: 'Undo', options: OWN_ACTIVITY, setupButtons: ['Remove from menu'] },
  { name: 'Subscribe', options: { url: '/premium' } },
  { name: 'Daily reminder', options: { url: '/settings' } },
  { name: 'Restless', options: { url: '/filters' } },
])('a double tap on "$name" saves once', async ({ name, options, setupButtons = [] }) => {
  const services = await renderApp(options);
  await pressButtons(...setupButtons);
  const initialCommitCount = countCommits(services);

  await doubleTap(name);

  expect(countCommits(services)).toBe(initialCommitCount + 1);
});

test.each(['About', 'You’re on the free menu, See what Premium adds'])(
  'a double tap on "%s" opens one screen',
  async (name) => {
    await renderApp({ url: '/settings' });

    await doubleTap(name);
    expect(screen).not.toHavePathname('/settings');

    await navigateBack();
    expect(screen).toHavePathname('/settings');
  },
);

test.each(['Back', 'Not now', 'Remove from menu'])(
  'a double tap on "%s" closes one screen',
  async (name) => {
    await renderApp();
    await pressButtons('Lift the cloche', 'Do this');

    await doubleTap(name);

    expect(screen).toHavePathname('/pick');
  },
);

test('the second tap on "Do this" does not press the Done button that replaces it', async () => {
  await renderApp();
  await pressButtons('Lift the cloche', 'Do this');

  await userEvent.press(getButton('Done'));
  await advanceTimers(0);

  expect(getButton('Not now')).toBeOnTheScreen();
});

test('a later tap is ignored for as long as the first is still running', async () => {
  const { billing } = await renderApp({ storeConnection: 'unresponsive', url: '/settings' });
  jest.spyOn(billing, 'fetchEntitlement');

  await pressButtons('Restore purchases', 'Restore purchases');

  expect(billing.fetchEntitlement).toHaveBeenCalledTimes(1);
});
