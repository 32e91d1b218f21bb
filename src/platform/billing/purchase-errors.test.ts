import { type ActiveSubscription, ErrorCode, getActiveSubscriptions } from 'expo-iap';

import { classifyPurchaseError } from './purchase-errors';

jest.mock('expo-iap');

function createStoreError(code?: ErrorCode) {
  return Object.assign(new Error('Store error'), { code });
}

test.each([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.BillingUnavailable, 'refused'],
  [ErrorCode.PurchaseError, 'refused'],
])('classifies %s as %s', async (code, expectedStatus) => {
  expect(await classifyPurchaseError(createStoreError(code))).toBe(expectedStatus);
});

test.each([
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  undefined,
])('rethrows an error whose code is %s', async (code) => {
  const error = createStoreError(code);

  await expect(classifyPurchaseError(error)).rejects.toBe(error);
});

test('classifies already-owned as purchased when the store lists the subscription', async () => {
  jest.mocked(getActiveSubscriptions).mockResolvedValue([{ isActive: true } as ActiveSubscription]);

  expect(await classifyPurchaseError(createStoreError(ErrorCode.AlreadyOwned))).toBe('purchased');
});

test('classifies already-owned as refused when the store lists no subscription', async () => {
  jest.mocked(getActiveSubscriptions).mockResolvedValue([]);

  expect(await classifyPurchaseError(createStoreError(ErrorCode.AlreadyOwned))).toBe('refused');
});
