import { screen } from '@testing-library/react-native';

import { STARTER } from '../support/catalogue-samples';
import { renderApp, type RenderOptions } from '../support/render-app';
import { getButton } from '../support/screen-queries';
import { enterText, pressButton, pressButtons } from '../support/user-actions';

const FAILURE_TEXT = 'That didn’t save, so nothing has changed. Please try again.';
const WRITE_STATEMENT = /^(INSERT|DELETE)/;

test.each<RenderOptions & { name: string; url: string }>([
  { name: 'Skip', url: '/onboarding', isOnboardingDone: false },
  { name: 'Lift the cloche', url: '/' },
  { name: 'Done', url: STARTER.url },
  { name: 'Start a 5 min timer', url: STARTER.url },
  { name: 'Remove from menu', url: STARTER.url },
  { name: 'Brain Fog, Locked', url: '/packs' },
])('a failed "$name" shows a message and stays on the screen', async ({ name, ...options }) => {
  const { sqlite } = await renderApp(options);
  sqlite.failMatchingStatements(WRITE_STATEMENT);

  await pressButton(name);

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen).toHavePathname(options.url);
  expect(getButton(name)).toBeOnTheScreen();
});

test('Done works on the same visit after a failed attempt', async () => {
  const { sqlite } = await renderApp({ url: STARTER.url });
  sqlite.failStatementAt(0);

  await pressButtons('Done', 'Done', 'Back to the menu');

  expect(screen.getByLabelText('10 points')).toBeOnTheScreen();
});

test('a failed Undo does not claim that the completion is undone', async () => {
  const { sqlite } = await renderApp({ url: STARTER.url });
  await pressButton('Done');
  sqlite.failMatchingStatements(WRITE_STATEMENT);

  await pressButton('Undo');

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen).toHavePathname('/completion');
});

test('a failed Save keeps the typed text', async () => {
  await renderApp({ failingSql: WRITE_STATEMENT, url: '/activity-form?course=main' });
  await enterText('What is it?', 'Bake scones');

  await pressButton('Save');

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Bake scones');
});
