import { screen } from '@testing-library/react-native';

import { SCENARIOS } from '../../../dev/scenarios/scenarios';
import { FRESH_AIR_AMUSE } from '../../../test/support/catalogue-samples';
import { renderApp, renderRoutes } from '../../../test/support/render-app';
import { getButton, getHeading, getHeadingTexts } from '../../../test/support/screen-queries';
import { createTestServices } from '../../../test/support/test-services';
import { openTab, pressButton, pressButtons } from '../../../test/support/user-actions';

describe('a database that does not open', () => {
  async function renderLoadError() {
    const services = await createTestServices({ completionCount: 3 });
    services.sqlite.failStatementAt(0);
    await renderRoutes(services);
    return services;
  }

  test('shows an error instead of Onboarding, and Retry opens the stored data', async () => {
    await renderLoadError();
    expect(getHeadingTexts()).toEqual(['Your menu didn’t open']);

    await pressButton('Retry');

    expect(screen.getByLabelText('30 points')).toBeOnTheScreen();
  });

  test('a failed Retry says so', async () => {
    await renderApp(SCENARIOS['load-error']);

    await pressButton('Retry');

    expect(screen.getByText(/^It still won’t open/)).toBeOnTheScreen();
  });

  test('the file can be shared', async () => {
    const { sqlite } = await renderLoadError();
    jest.spyOn(sqlite, 'shareDatabaseFile');

    await pressButton('Save a copy of my data');

    expect(sqlite.shareDatabaseFile).toHaveBeenCalledTimes(1);
  });

  test('starting again erases nothing until it is confirmed', async () => {
    await renderLoadError();

    await pressButtons('Erase and start again', 'Keep my data', 'Retry');

    expect(screen.getByLabelText('30 points')).toBeOnTheScreen();
  });

  test('starting again opens Onboarding', async () => {
    await renderLoadError();

    await pressButtons('Erase and start again', 'Erase everything');

    expect(getButton('Skip')).toBeOnTheScreen();
  });

  test('a newer format asks for an update', async () => {
    await renderApp(SCENARIOS['newer-format']);

    expect(screen.getByText(/update the app to open it/)).toBeOnTheScreen();
  });
});

test('a render error shows the root error boundary, and Retry returns to the app', async () => {
  function TimePicker(): never {
    throw new Error('Injected render failure');
  }
  await renderApp({ TimePicker, profile: { reminderEnabled: true }, url: '/settings' });
  // React logs the error that a boundary catches.
  const logError = jest.mocked(console.error).mockImplementationOnce(() => {});

  await pressButton('Time');
  expect(getHeading('We dropped a plate')).toBeOnTheScreen();
  logError.mockClear();

  await pressButton('Retry');
  await openTab('Menu');
  expect(getHeading('What sounds good?')).toBeOnTheScreen();
});

test('Retry leaves a screen that fails on every render', async () => {
  const { device } = await renderApp({ url: '/settings' });
  jest.spyOn(device, 'getAppVersion').mockImplementation(() => {
    throw new Error('Injected render failure');
  });
  const logError = jest.mocked(console.error).mockImplementationOnce(() => {});
  await pressButton('About');
  logError.mockClear();

  await pressButton('Retry');

  expect(getHeading('What sounds good?')).toBeOnTheScreen();
});

describe('not found', () => {
  test.each([
    '/no/such/route',
    '/activity/unknown',
    '/activity-form?id=unknown',
    '/pack/unknown',
    // These exist, but a new user has no access to them or no record for them.
    FRESH_AIR_AMUSE.url,
    '/unlocked/fresh-air',
    '/completion',
    '/timer',
  ])('%s offers a way back to the Menu', async (url) => {
    await renderApp({ url });
    expect(getHeading('That’s not on the menu')).toBeOnTheScreen();

    await pressButton('Back to the menu');

    expect(getHeading('What sounds good?')).toBeOnTheScreen();
  });

  test('an unknown link on a fresh install leads to Onboarding', async () => {
    await renderApp({ isOnboardingDone: false, url: '/no/such/route' });

    await pressButton('Back to the menu');

    expect(getButton('Skip')).toBeOnTheScreen();
  });

  test('unknown ids in stored data are ignored', async () => {
    await renderApp({
      favouriteIds: ['unknown'],
      hiddenActivityIds: ['unknown'],
      hiddenPackIds: ['unknown'],
      profile: { nextPackId: 'unknown' },
      url: '/hidden-items',
    });

    await pressButton('Back to the menu');
    await openTab('Packs');

    expect(getButton('Fresh Air, Up next')).toBeOnTheScreen();
  });
});
