import { requestPurchase } from 'expo-iap';

import type { PurchaseStatus } from '@/domain/services/billing-service';

import { queryOwnershipStatus } from './entitlement';
import type { Offer } from './offers';

/** Resolves to null when the store returns no transaction; an event then carries the result. */
export async function presentPaymentSheet(offer: Offer): Promise<PurchaseStatus | null> {
  const { product, offerToken } = offer;
  const sku = product.id;
  const subscriptionOffers = offerToken === null ? [] : [{ sku, offerToken }];
  const result = await requestPurchase({
    type: 'subs',
    request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } },
  });
  const transaction = Array.isArray(result) ? result[0] : result;
  if (!transaction) return null;

  // StoreKit can return an expired transaction, and expo-iap emits no event for a replayed one.
  return (await queryOwnershipStatus().catch(() => null)) ?? 'unconfirmed';
}
