import Constants from 'expo-constants';
import { deepLinkToSubscriptions, restorePurchases as syncStorePurchases } from 'expo-iap';

import type {
  BillingService,
  Entitlement,
  Product,
  PurchaseStatus,
} from '@/domain/services/billing-service';

import { connectToStore } from './connection';
import { queryEntitlement } from './entitlement';
import { type Offer, queryOffers } from './offers';
import { createPurchaseFlow } from './purchase-flow';
import { finishOutstandingPurchases } from './transactions';

async function fetchEntitlement(): Promise<Entitlement> {
  await connectToStore();
  await finishOutstandingPurchases();
  return queryEntitlement();
}

async function restorePurchases(): Promise<Entitlement> {
  await connectToStore();
  // On iOS this shows a sign-in prompt, so no other operation calls it.
  await syncStorePurchases();
  return fetchEntitlement();
}

function openSubscriptionManagement(): Promise<void> {
  return deepLinkToSubscriptions({ packageNameAndroid: Constants.expoConfig?.android?.package });
}

export function createBillingService(): BillingService {
  const { purchaseOffer, addPurchaseListener } = createPurchaseFlow();
  let displayedOffers: Offer[] = [];

  async function fetchProducts(): Promise<Product[]> {
    await connectToStore();
    displayedOffers = await queryOffers();
    return displayedOffers.map(({ product }) => product);
  }

  async function purchaseProduct(productId: string): Promise<PurchaseStatus> {
    const offer = displayedOffers.find(({ product }) => product.id === productId);
    if (!offer) throw new Error(`productId "${productId}" was not returned by fetchProducts.`);
    await connectToStore();
    // StoreKit returns an unfinished transaction instead of presenting the payment sheet.
    await finishOutstandingPurchases();
    return purchaseOffer(offer);
  }

  return {
    fetchProducts,
    purchaseProduct,
    restorePurchases,
    fetchEntitlement,
    addPurchaseListener,
    openSubscriptionManagement,
  };
}
