import type { Entitlement } from '@/domain/services/billing-service';

import { eraseAllData } from './data-actions';
import {
  BILLING_STATUS_TEXT,
  loadProducts,
  openSubscriptionManagement,
  purchasePremium,
  restorePurchases,
} from './premium-actions';
import { YEARLY_PRODUCT_ID } from '../../../dev/fakes/fake-billing';
import {
  flushPromises,
  launchApp,
  moveToForeground,
  restartApp,
  type TestApp,
} from '../../../test/support/launch-app';
import { selectIsPremium, selectProfile } from '../selectors/profile-selectors';

const purchaseYearly = (app: TestApp) => purchasePremium(app, YEARLY_PRODUCT_ID);

async function sendResponsesAfterTimeout(app: TestApp) {
  await jest.advanceTimersByTimeAsync(60_000);
  app.services.billing.sendDeferredResponses();
  await flushPromises();
}

describe('purchasePremium', () => {
  test('grants Premium, which survives an offline restart', async () => {
    const app = await launchApp();

    expect(await purchaseYearly(app)).toBe('purchased');

    app.services.billing.setConnection('offline');
    expect((await restartApp(app)).selectState(selectIsPremium)).toBe(true);
  });

  test.each([
    ['pending', { purchaseStatus: 'pending' }],
    ['cancelled', { purchaseStatus: 'cancelled' }],
    ['refused', { purchaseStatus: 'refused' }],
    ['unavailable', { storeConnection: 'offline' }],
  ] as const)('reports %s and grants nothing', async (expectedStatus, options) => {
    const app = await launchApp(options);

    expect(await purchaseYearly(app)).toBe(expectedStatus);
    expect(app.selectState(selectIsPremium)).toBe(false);
  });

  test('has no timeout while the payment sheet is open', async () => {
    const app = await launchApp({ purchaseStatus: 'sheet-open' });

    const purchase = purchaseYearly(app);
    await sendResponsesAfterTimeout(app);

    expect(await purchase).toBe('purchased');
  });

  test('grants Premium when a pending purchase is approved', async () => {
    const app = await launchApp({ purchaseStatus: 'pending' });
    await purchaseYearly(app);

    await app.services.billing.approvePendingPurchase();
    await flushPromises();

    expect(app.selectState(selectIsPremium)).toBe(true);
  });
});

describe('the entitlement check', () => {
  test('does not delay the launch', async () => {
    const app = await launchApp({ storeConnection: 'unresponsive' });

    expect(app.getState().loadStatus).toBe('ready');
  });

  test('records the time of a successful answer', async () => {
    const app = await launchApp({ time: '2027-02-01T10:00Z' });

    expect(app.selectState(selectProfile).premiumCheckedAt).toBe('2027-02-01T10:00:00.000Z');
  });

  test('finds a purchase that completed while the app was closed', async () => {
    const app = await launchApp();
    app.stopApp();

    await app.services.billing.approvePendingPurchase();

    expect((await restartApp(app)).selectState(selectIsPremium)).toBe(true);
  });

  test.each([
    ['online', false],
    ['offline', true],
    ['unresponsive', true],
  ] as const)('after a lapse, an %s store leaves isPremium %s', async (connection, expected) => {
    const app = await launchApp({ isPremium: true });
    await app.services.billing.expireSubscription();
    app.services.billing.setConnection(connection);

    await moveToForeground(app);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(app.selectState(selectIsPremium)).toBe(expected);
  });

  test('ignores a "no subscription" answer that predates a purchase', async () => {
    const app = await launchApp({ storeConnection: 'unresponsive' });
    app.services.billing.setConnection('online');
    await purchaseYearly(app);

    await sendResponsesAfterTimeout(app);

    expect(app.selectState(selectIsPremium)).toBe(true);
  });

  test('never grants Premium from a stale "no subscription" answer', async () => {
    const app = await launchApp({ storeConnection: 'unresponsive' });
    app.services.billing.setConnection('online');
    await purchaseYearly(app);
    await app.services.billing.expireSubscription();
    await moveToForeground(app);

    await sendResponsesAfterTimeout(app);

    expect(app.selectState(selectIsPremium)).toBe(false);
  });

  test('does not recreate an erased profile with a late answer', async () => {
    const app = await launchApp({ isPremium: true, storeConnection: 'unresponsive' });
    await eraseAllData(app);

    await sendResponsesAfterTimeout(app);

    expect(app.getState().records.profile.size).toBe(0);
  });

  test('shows no message when its result cannot be saved', async () => {
    const app = await launchApp({ failingSql: /^INSERT/ });

    expect(app.getState().message).toBeNull();
  });
});

describe('restorePurchases', () => {
  /** The store has a subscription that the profile lacks. */
  async function launchWithUnsavedPurchase() {
    const app = await launchApp();
    app.services.sqlite.failStatementAt(0);
    await purchaseYearly(app);
    return app;
  }

  test('reports that there is nothing to restore', async () => {
    expect(await restorePurchases(await launchApp())).toBe('nothing-to-restore');
  });

  test('restores a subscription', async () => {
    expect(await restorePurchases(await launchWithUnsavedPurchase())).toBe('restored');
  });

  test('does not report success when the subscription cannot be saved', async () => {
    const app = await launchWithUnsavedPurchase();
    app.services.sqlite.failStatementAt(0);

    expect(await restorePurchases(app)).toBe('not-saved');
  });

  test('times out after 10 seconds', async () => {
    const app = await launchApp({ storeConnection: 'unresponsive' });
    const onStatus = jest.fn();

    void restorePurchases(app).then(onStatus);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onStatus).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onStatus).toHaveBeenCalledWith('unavailable');
  });

  test('applies an answer that arrives after the timeout', async () => {
    const app = await launchWithUnsavedPurchase();
    app.services.billing.setConnection('unresponsive');

    void restorePurchases(app);
    await sendResponsesAfterTimeout(app);

    expect(app.selectState(selectIsPremium)).toBe(true);
  });
});

test('loadProducts delivers prices that arrive after the timeout', async () => {
  const app = await launchApp({ storeConnection: 'unresponsive' });
  const onProducts = jest.fn();

  void loadProducts(app, onProducts);
  await sendResponsesAfterTimeout(app);

  expect(onProducts.mock.lastCall[0]).toMatchObject([
    { displayPrice: '$19.99' },
    { displayPrice: '$2.99' },
  ]);
});

test('openSubscriptionManagement reports an unavailable store', async () => {
  const app = await launchApp({ storeConnection: 'offline' });

  await openSubscriptionManagement(app);

  expect(app.getState().message?.text).toBe('Store unavailable, try later');
});

test('each billing status has its own text', () => {
  const texts = Object.values(BILLING_STATUS_TEXT);

  expect(new Set(texts).size).toBe(texts.length);
});

test('a restore waits for a sign-in prompt that outlasts the query timeout', async () => {
  const app = await launchApp();
  const signIn = Promise.withResolvers<Entitlement>();
  jest.spyOn(app.services.billing, 'restorePurchases').mockReturnValue(signIn.promise);

  const statusPromise = restorePurchases(app);
  await jest.advanceTimersByTimeAsync(30_000);
  signIn.resolve({ productId: 'premium_yearly', active: true, expiresAt: null });

  expect(await statusPromise).toBe('restored');
});

test('a purchase times out if the store does not answer before the payment sheet', async () => {
  const app = await launchApp({ storeConnection: 'unresponsive' });

  const statusPromise = purchasePremium(app, 'premium_yearly');
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await statusPromise).toBe('unavailable');
});
