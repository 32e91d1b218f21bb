import * as ExpoIap from 'expo-iap';
import { Platform } from 'react-native';

import { createBillingService } from './billing-service';

jest.mock('expo-iap');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'test.package' } } }));

const iap = jest.mocked(ExpoIap);
const queryUnfinishedPurchases =
  Platform.OS === 'ios' ? iap.getPendingTransactionsIOS : iap.getAvailablePurchases;

const PRODUCT_ID = 'premium_monthly';
const SUBSCRIPTION = { productId: PRODUCT_ID, isActive: true } as ExpoIap.ActiveSubscription;
const PURCHASE = { productId: PRODUCT_ID, purchaseState: 'purchased' } as ExpoIap.PurchaseIOS;
const STORE_PRODUCT = {
  platform: 'android',
  id: PRODUCT_ID,
  subscriptionOffers: [
    {
      offerTokenAndroid: 'base-plan-token',
      pricingPhasesAndroid: { pricingPhaseList: [{ formattedPrice: '£2.99', recurrenceMode: 1 }] },
    },
  ],
} as ExpoIap.ProductSubscription;

beforeEach(() => {
  jest.resetAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([STORE_PRODUCT]);
  iap.getActiveSubscriptions.mockResolvedValue([]);
  iap.requestPurchase.mockRejectedValue({ code: 'user-cancelled' });
  queryUnfinishedPurchases.mockResolvedValue([]);
});

test('registers both store listeners before it connects', () => {
  createBillingService();

  expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
  expect(iap.purchaseErrorListener).toHaveBeenCalledTimes(1);
  expect(iap.initConnection).not.toHaveBeenCalled();
});

test.each(['fetchProducts', 'fetchEntitlement', 'restorePurchases'] as const)(
  '%s rejects when the store does not connect',
  async (methodName) => {
    iap.initConnection.mockResolvedValue(false);

    await expect(createBillingService()[methodName]()).rejects.toThrow('initConnection');
  },
);

test('reconnects after a failed connection', async () => {
  const billing = createBillingService();
  iap.initConnection.mockRejectedValueOnce(new Error('Connection failed'));
  await expect(billing.fetchProducts()).rejects.toThrow('Connection failed');

  expect(await billing.fetchProducts()).toHaveLength(1);
});

test('rejects when the subscription query fails', async () => {
  iap.getActiveSubscriptions.mockRejectedValue(new Error('Service error'));

  await expect(createBillingService().fetchEntitlement()).rejects.toThrow('Service error');
});

test('finishes a purchase that completed while the app was closed', async () => {
  queryUnfinishedPurchases.mockResolvedValue([PURCHASE]);

  await createBillingService().fetchEntitlement();

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('reports a paid subscription when its transaction cannot be finished', async () => {
  queryUnfinishedPurchases.mockResolvedValue([PURCHASE]);
  iap.finishTransaction.mockRejectedValue(new Error('Network error'));
  iap.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);

  expect(await createBillingService().fetchEntitlement()).toMatchObject({ active: true });
});

test('does not restore purchases during an entitlement check', async () => {
  await createBillingService().fetchEntitlement();

  expect(iap.restorePurchases).not.toHaveBeenCalled();
});

test('queries the entitlement after restoring purchases', async () => {
  iap.restorePurchases.mockImplementation(async () => {
    iap.getActiveSubscriptions.mockResolvedValue([SUBSCRIPTION]);
  });

  expect(await createBillingService().restorePurchases()).toMatchObject({ active: true });
});

test('purchases with the token of the displayed offer', async () => {
  const billing = createBillingService();
  await billing.fetchProducts();

  await billing.purchaseProduct(PRODUCT_ID);

  const subscriptionOffers = [{ sku: PRODUCT_ID, offerToken: 'base-plan-token' }];
  expect(iap.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID], subscriptionOffers } },
  });
});

test('rejects the purchase of a product whose price was not fetched', async () => {
  await expect(createBillingService().purchaseProduct(PRODUCT_ID)).rejects.toThrow(PRODUCT_ID);
});

test('opens subscription management for the app package', async () => {
  await createBillingService().openSubscriptionManagement();

  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({ packageNameAndroid: 'test.package' });
});
