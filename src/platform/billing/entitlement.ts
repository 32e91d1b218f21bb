import { type ActiveSubscription, getActiveSubscriptions } from 'expo-iap';
import { Platform } from 'react-native';

import type { Entitlement } from '@/domain/services/billing-service';

import { PRODUCT_IDS } from './offers';

function isEntitled(subscription: ActiveSubscription): boolean {
  // iOS lists only current entitlements, and isActive is false during a billing grace period.
  // Android also lists purchases that are awaiting payment, with isActive false.
  return Platform.OS === 'ios' || subscription.isActive;
}

export async function queryEntitlement(): Promise<Entitlement> {
  const subscriptions = await getActiveSubscriptions(PRODUCT_IDS);
  const subscription = subscriptions.find(isEntitled);
  if (!subscription) return { productId: null, active: false, expiresAt: null };

  const { productId, expirationDateIOS } = subscription;
  const expiresAt = expirationDateIOS ? new Date(expirationDateIOS).toISOString() : null;
  return { productId, active: true, expiresAt };
}

/** Resolves to null when the store account holds neither product. */
export async function queryOwnershipStatus(): Promise<'purchased' | 'pending' | null> {
  const subscriptions = await getActiveSubscriptions(PRODUCT_IDS);
  if (subscriptions.length === 0) return null;
  return subscriptions.some(isEntitled) ? 'purchased' : 'pending';
}
