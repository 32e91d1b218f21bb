import { setImmediate as flushPromises } from 'node:timers/promises';

import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';

import type { Offer } from './offers';
import { createPurchaseFlow } from './purchase-flow';

jest.mock('expo-iap');

const iap = jest.mocked(ExpoIap);
const { ErrorCode } = ExpoIap;
const PRODUCT_ID = 'premium_monthly';
const OFFER: Offer = {
  product: { id: PRODUCT_ID, period: 'month', displayPrice: '£2.99' },
  offerToken: null,
};
const PURCHASE = { productId: PRODUCT_ID, purchaseState: 'purchased' } as ExpoIap.Purchase;

function activateSubscription(productId = PRODUCT_ID) {
  const subscription = { productId, isActive: true } as ExpoIap.ActiveSubscription;
  iap.getActiveSubscriptions.mockResolvedValue([subscription]);
}

function emitPurchase(purchase = PURCHASE) {
  iap.purchaseUpdatedListener.mock.lastCall![0](purchase);
}

function emitError(code: ExpoIap.ErrorCode, productId?: string) {
  iap.purchaseErrorListener.mock.lastCall![0]({ code, productId } as ExpoIap.ExpoPurchaseError);
}

function createFlow() {
  const flow = createPurchaseFlow();
  const listener = jest.fn();
  return { flow, listener, unsubscribe: flow.addPurchaseListener(listener) };
}

async function startPurchase() {
  const { flow, listener } = createFlow();
  const statusPromise = flow.purchaseOffer(OFFER);
  await flushPromises();
  return { flow, listener, statusPromise };
}

beforeEach(() => {
  jest.resetAllMocks();
  iap.getActiveSubscriptions.mockResolvedValue([]);
  iap.requestPurchase.mockResolvedValue([]);
});

afterEach(() => jest.restoreAllMocks());

describe('purchaseOffer', () => {
  test('resolves to purchased when the store confirms a purchase event', async () => {
    const { statusPromise } = await startPurchase();
    activateSubscription();
    emitPurchase();

    expect(await statusPromise).toBe('purchased');
  });

  test('resolves to pending on a pending purchase event', async () => {
    const { statusPromise } = await startPurchase();
    emitPurchase({ ...PURCHASE, purchaseState: 'pending' });

    expect(await statusPromise).toBe('pending');
  });

  test('resolves to cancelled when requestPurchase rejects with user-cancelled', async () => {
    iap.requestPurchase.mockRejectedValue({ code: ErrorCode.UserCancelled });

    expect(await createPurchaseFlow().purchaseOffer(OFFER)).toBe('cancelled');
  });

  test('resolves to unconfirmed when requestPurchase returns an unlisted transaction', async () => {
    iap.requestPurchase.mockResolvedValue(PURCHASE);

    expect(await createPurchaseFlow().purchaseOffer(OFFER)).toBe('unconfirmed');
  });

  test('ignores an expired transaction replayed while the payment sheet is open', async () => {
    const { statusPromise } = await startPurchase();
    emitPurchase();
    await flushPromises();
    emitError(ErrorCode.UserCancelled, PRODUCT_ID);

    expect(await statusPromise).toBe('cancelled');
  });

  test('ignores an iOS error event from an unrelated call', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { statusPromise } = await startPurchase();
    emitError(ErrorCode.PurchaseError);
    emitError(ErrorCode.DeferredPayment, PRODUCT_ID);

    expect(await statusPromise).toBe('pending');
  });

  test('resolves to unconfirmed when the store cannot confirm a purchase event', async () => {
    const { statusPromise } = await startPurchase();
    iap.getActiveSubscriptions.mockRejectedValue(new Error('Service error'));
    emitPurchase();

    expect(await statusPromise).toBe('unconfirmed');
  });

  test('resolves to unconfirmed when a new transaction is not listed yet', async () => {
    const { statusPromise } = await startPurchase();
    emitPurchase({ ...PURCHASE, transactionDate: Date.now() });

    expect(await statusPromise).toBe('unconfirmed');
  });

  test('skips the payment sheet when the other product is owned', async () => {
    activateSubscription('premium_yearly');

    expect(await createPurchaseFlow().purchaseOffer(OFFER)).toBe('purchased');
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  test('rejects a second purchase while the payment sheet is open', async () => {
    const { flow } = await startPurchase();

    await expect(flow.purchaseOffer(OFFER)).rejects.toThrow('in progress');
  });

  test('accepts a new purchase after a failed one', async () => {
    const flow = createPurchaseFlow();
    iap.requestPurchase.mockRejectedValueOnce(new Error('Network error'));
    await expect(flow.purchaseOffer(OFFER)).rejects.toThrow('Network error');
    iap.requestPurchase.mockRejectedValueOnce({ code: ErrorCode.DeferredPayment });

    expect(await flow.purchaseOffer(OFFER)).toBe('pending');
  });

  test('does not also report its purchase to the listeners', async () => {
    const { listener, statusPromise } = await startPurchase();
    activateSubscription();
    emitPurchase();
    await statusPromise;

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a purchase event outside purchaseOffer', () => {
  test('reports the entitlement to the listeners', async () => {
    const { listener } = createFlow();
    activateSubscription();
    emitPurchase();
    await flushPromises();

    expect(listener).toHaveBeenCalledWith({ productId: PRODUCT_ID, active: true, expiresAt: null });
  });

  test('finishes the transaction', () => {
    createFlow();
    emitPurchase();

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  test('reports nothing for an expired transaction', async () => {
    const { listener } = createFlow();
    emitPurchase();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing to a removed listener', async () => {
    const { listener, unsubscribe } = createFlow();
    unsubscribe();
    activateSubscription();
    emitPurchase();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
