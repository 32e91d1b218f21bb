import { type ActiveSubscription, getActiveSubscriptions } from 'expo-iap';
import { Platform } from 'react-native';

import { queryEntitlement, queryOwnershipStatus } from './entitlement';

jest.mock('expo-iap');

function mockSubscription(fields: Partial<ActiveSubscription>) {
  const subscription = { productId: 'premium_yearly', isActive: true, ...fields };
  jest.mocked(getActiveSubscriptions).mockResolvedValue([subscription as ActiveSubscription]);
}

afterEach(() => jest.restoreAllMocks());

test('reports an inactive entitlement when the store lists no subscription', async () => {
  jest.mocked(getActiveSubscriptions).mockResolvedValue([]);

  expect(await queryEntitlement()).toEqual({ productId: null, active: false, expiresAt: null });
});

test('converts the App Store expiry to an ISO timestamp', async () => {
  mockSubscription({ expirationDateIOS: Date.UTC(2030, 0, 2) });

  expect(await queryEntitlement()).toEqual({
    productId: 'premium_yearly',
    active: true,
    expiresAt: '2030-01-02T00:00:00.000Z',
  });
});

test('reports a null expiry when the store gives none', async () => {
  mockSubscription({ expirationDateIOS: undefined });

  expect(await queryEntitlement()).toMatchObject({ active: true, expiresAt: null });
});

test('stays active during an iOS billing grace period', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  mockSubscription({ isActive: false });

  expect(await queryEntitlement()).toMatchObject({ active: true });
});

test('stays inactive while an Android purchase awaits payment', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockSubscription({ isActive: false });

  expect(await queryEntitlement()).toMatchObject({ active: false });
});

test('reports pending ownership while an Android purchase awaits payment', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  mockSubscription({ isActive: false });

  expect(await queryOwnershipStatus()).toBe('pending');
});
