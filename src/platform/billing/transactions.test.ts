import { finishTransaction, getAvailablePurchases, type Purchase } from 'expo-iap';
import { Platform } from 'react-native';

import { finishOutstandingPurchases, finishPurchases } from './transactions';

jest.mock('expo-iap');

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test('does not finish a purchase that awaits payment', async () => {
  await finishPurchases([{ purchaseState: 'pending' } as Purchase]);

  expect(finishTransaction).not.toHaveBeenCalled();
});

test('does not finish an acknowledged Android purchase again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const purchase = { purchaseState: 'purchased', isAcknowledgedAndroid: true } as Purchase;
  jest.mocked(getAvailablePurchases).mockResolvedValue([purchase]);

  await finishOutstandingPurchases();

  expect(finishTransaction).not.toHaveBeenCalled();
});
