import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MAIN, OTHER_STARTER_IDS, STARTER } from '../support/catalogue-samples';
import { renderApp, setWindowDimensions } from '../support/render-app';
import { getAnnouncements } from '../support/screen-queries';
import { openLink, openTab, pressButton, pressButtons, selectRadio } from '../support/user-actions';

/** Every host element that reacts to a press, on the focused screen and those beneath it. */
function getPressableElements() {
  return screen.container.queryAll(({ props }) => props.onClick !== undefined);
}

async function renderEveryScreen() {
  await renderApp({ completionCount: 3, ownActivityCount: 1, hiddenActivityIds: [MAIN.id] });
  for (const name of ['Packs', 'History', 'Settings', 'Menu'] as const) await openTab(name);
  await pressButtons('Lift the cloche', 'Do this', /^Start .* timer$/);
  const urls = [
    '/filters',
    '/search',
    '/activity/own-1',
    '/activity-form',
    '/pack/brain-fog',
    '/premium',
    '/preferences',
    '/hidden-items',
    '/backup',
    '/about',
  ];
  for (const url of urls) await openLink(url);
}

test('every control has a role and a name', async () => {
  await renderEveryScreen();

  const controls = getPressableElements().map(({ props }) => ({
    role: props.role ?? props.accessibilityRole,
    name: props['aria-label'] ?? props.accessibilityLabel,
  }));

  expect(controls.map(({ name }) => name)).toEqual(
    expect.arrayContaining(['Lift the cloche', 'Daily reminder', 'Pause', 'Save', 'Subscribe']),
  );
  expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
});

test('every control with a set height is at least 48 dp tall, including its hitSlop', async () => {
  await renderEveryScreen();

  const heights = getPressableElements().flatMap(({ props }) => {
    const style = StyleSheet.flatten(props.style);
    const height = style.height ?? style.minHeight;
    return height === undefined ? [] : height + 2 * (props.hitSlop ?? 0);
  });

  expect(Math.min(...heights)).toBe(48);
});

test('the main flow keeps its controls at 320 dp and 200% font size', async () => {
  setWindowDimensions({ width: 320, height: 568, fontScale: 2 });
  await renderApp({ isOnboardingDone: false });

  await pressButtons('Skip', 'Lift the cloche', 'Do this', 'Done', 'Back to the menu');

  expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
});

describe('announcements', () => {
  test('the pick, the points and the unlock are announced once each', async () => {
    await renderApp({ completionCount: 4, hiddenActivityIds: OTHER_STARTER_IDS });
    await selectRadio('Starters');

    await pressButtons('Lift the cloche', 'Do this', 'Back', 'Do this', 'Done');
    await pressButtons('See what you’ve earned', 'See on menu');

    expect(getAnnouncements()).toEqual([
      `The chef picked: ${STARTER.title}. Starter · 5 min`,
      'Done. 10 points added, 50 in all.',
      'New on your menu: Fresh Air',
    ]);
  });

  test('a pick is announced even if it repeats the previous activity', async () => {
    await renderApp({ hiddenActivityIds: OTHER_STARTER_IDS });
    await selectRadio('Starters');

    await pressButtons('Lift the cloche', 'Pick again');

    expect(getAnnouncements()).toHaveLength(2);
  });

  test('a message is announced once, however many screens show it', async () => {
    await renderApp({ url: STARTER.url });

    await pressButton('Remove from menu');
    await openTab('Settings');

    expect(getAnnouncements()).toEqual([
      'Removed from your menu. Undo is at the bottom of the screen.',
    ]);
  });

  test('a repeated message is announced each time', async () => {
    await renderApp({ url: '/settings' });

    await pressButtons('Restore purchases', 'Restore purchases');

    expect(getAnnouncements()).toHaveLength(2);
  });
});
