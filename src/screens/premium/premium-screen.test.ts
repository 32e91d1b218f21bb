import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/domain/local-time';

import { AMUSE } from '../../../test/support/catalogue-samples';
import {
  advanceTimers,
  renderApp,
  runExternalEvent,
  type RenderOptions,
} from '../../../test/support/render-app';
import {
  getButton,
  getButtonNames,
  getHeading,
  getPickedTitle,
  getRadio,
} from '../../../test/support/screen-queries';
import { pressButton, pressButtons, selectRadio } from '../../../test/support/user-actions';

const UNAVAILABLE_TEXT = 'Store unavailable, try later';

function renderPremium(options?: RenderOptions) {
  return renderApp({ ...options, url: '/premium' });
}

describe('products', () => {
  test('the renewal terms and the purchase follow the selected product', async () => {
    const { billing } = await renderPremium();
    expect(getRadio('Yearly, $19.99 a year')).toBeChecked();

    await selectRadio('Monthly, $2.99 a month');
    expect(screen.getByText(/^Renews at \$2\.99 a month until you cancel/)).toBeOnTheScreen();

    await pressButton('Subscribe');
    expect(await billing.fetchEntitlement()).toMatchObject({ productId: 'premium_monthly' });
  });

  test('a slow store shows loading, then unavailable, then its late prices', async () => {
    const { billing } = await renderPremium({ storeConnection: 'unresponsive' });
    expect(getButton('Fetching prices')).toBeBusy();

    await advanceTimers(10 * SECOND_MS);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();

    await runExternalEvent(billing.sendDeferredResponses);
    expect(getButton('Subscribe')).toBeOnTheScreen();
  });

  test('Retry loads the prices once the store is reachable', async () => {
    const { billing } = await renderPremium({ storeConnection: 'offline' });
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();

    billing.setConnection('online');
    await pressButton('Retry');

    expect(getButton('Subscribe')).toBeOnTheScreen();
  });

  test.each(['Terms', 'Privacy'])('%s opens while offline', async (name) => {
    await renderPremium({ storeConnection: 'offline' });

    await pressButton(name);

    expect(getHeading(name)).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test('waits for the payment sheet without a timeout, then shows success', async () => {
    const { billing } = await renderPremium({ purchaseStatus: 'sheet-open' });

    await pressButton('Subscribe');
    await advanceTimers(MINUTE_MS);
    expect(getButton('Waiting for the store')).toBeBusy();

    await runExternalEvent(billing.sendDeferredResponses);
    expect(getHeading('Come on in')).toBeOnTheScreen();
  });

  test.each([
    ['cancelled', /^Purchase cancelled/],
    ['refused', /didn’t accept the payment/],
  ] as const)('a %s purchase has its own message', async (purchaseStatus, expectedText) => {
    await renderPremium({ purchaseStatus });

    await pressButton('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton('Subscribe')).toBeEnabled();
  });

  test('an unconfirmed purchase is not offered for sale again', async () => {
    await renderPremium({ purchaseStatus: 'unconfirmed' });

    await pressButtons('Subscribe', 'Check with the store again');

    expect(getButtonNames(/^(Subscribe|Check)/)).toEqual(['Check with the store again']);
  });

  test('a pending purchase waits for approval, then shows success', async () => {
    const { billing } = await renderPremium({ purchaseStatus: 'pending' });

    await pressButton('Subscribe');
    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();

    await runExternalEvent(billing.approvePendingPurchase);
    expect(getHeading('Come on in')).toBeOnTheScreen();
  });

  test('"Restore purchases" says when there is nothing to restore', async () => {
    await renderPremium();

    await pressButton('Restore purchases');

    expect(screen.getByText(/no subscription to restore/)).toBeOnTheScreen();
  });

  test('a subscriber is offered management instead of a purchase', async () => {
    await renderPremium({ isPremium: true });

    expect(screen.getByText(/already subscribed/)).toBeOnTheScreen();
    expect(getButtonNames(/subscri/i)).toEqual(['Manage subscription']);
  });
});

describe('at the pick limit', () => {
  test('says that picks return tomorrow, and keeps today’s picks openable', async () => {
    await renderApp({ usedPickCount: 5 });

    await pressButton('Lift the cloche');
    expect(screen.getByText('Your picks return tomorrow')).toBeOnTheScreen();
    expect(getButtonNames(/, Amuse-bouche/)).toHaveLength(5);

    await pressButton(AMUSE.title);
    expect(screen).toHavePathname(AMUSE.url);
  });

  test('subscribing returns to Chef’s Pick, where picking continues', async () => {
    await renderApp({ usedPickCount: 4 });
    await pressButton('Lift the cloche');
    const fifthTitle = getPickedTitle();

    await pressButtons('Pick again', 'Subscribe', 'Carry on', 'Pick again');

    expect(getPickedTitle()).not.toBe(fifthTitle);
  });
});
