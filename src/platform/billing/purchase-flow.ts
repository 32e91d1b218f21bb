import {
  type ExpoPurchaseError,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { Entitlement, PurchaseStatus } from '@/domain/services/billing-service';
import type { Unsubscribe } from '@/domain/services/unsubscribe';

import { queryEntitlement, queryOwnershipStatus } from './entitlement';
import type { Offer } from './offers';
import { presentPaymentSheet } from './payment-sheet';
import { classifyPurchaseError } from './purchase-errors';
import { finishPurchases } from './transactions';

type PurchaseListener = (entitlement: Entitlement) => void;

type PurchaseRequest = {
  productId: string;
  startTimestamp: number;
  resolve(status: PurchaseStatus): void;
  reject(error: unknown): void;
};

type PurchaseFlow = {
  purchaseOffer(offer: Offer): Promise<PurchaseStatus>;
  addPurchaseListener(listener: PurchaseListener): Unsubscribe;
};

/** Routes each store event to the purchase in progress, or else to the purchase listeners. */
export function createPurchaseFlow(): PurchaseFlow {
  const listeners = new Set<PurchaseListener>();
  let activeRequest: PurchaseRequest | null = null;

  async function routePurchase(purchase: Purchase): Promise<void> {
    const request = activeRequest?.productId === purchase.productId ? activeRequest : null;
    if (purchase.purchaseState === 'pending') {
      request?.resolve('pending');
      return;
    }
    try {
      await finishPurchases([purchase]);
      // The event can be a replay of an expired or refunded transaction, so it proves nothing.
      const entitlement = await queryEntitlement();
      if (!entitlement.active) {
        if (request && purchase.transactionDate >= request.startTimestamp)
          request.resolve('unconfirmed');
        return;
      }
      if (request) request.resolve('purchased');
      else listeners.forEach((listener) => listener(entitlement));
    } catch {
      // The user may have paid. The next entitlement check finds the purchase.
      request?.resolve('unconfirmed');
    }
  }

  function routeError(error: ExpoPurchaseError): void {
    // iOS also emits the errors of unrelated calls, such as finishTransaction.
    if (Platform.OS === 'ios' && error.productId !== activeRequest?.productId) return;
    activeRequest?.reject(error);
  }

  function waitForPurchaseStatus(offer: Offer): Promise<PurchaseStatus> {
    return new Promise((resolve, reject) => {
      activeRequest = { productId: offer.product.id, startTimestamp: Date.now(), resolve, reject };
      presentPaymentSheet(offer).then((status) => {
        if (status) resolve(status);
      }, reject);
    });
  }

  async function purchaseOffer(offer: Offer): Promise<PurchaseStatus> {
    // Google Play would bill the monthly and yearly products as two concurrent subscriptions.
    const ownershipStatus = await queryOwnershipStatus();
    if (ownershipStatus) return ownershipStatus;
    if (activeRequest) {
      throw new Error(`A purchase of productId "${activeRequest.productId}" is in progress.`);
    }
    try {
      return await waitForPurchaseStatus(offer).catch(classifyPurchaseError);
    } finally {
      activeRequest = null;
    }
  }

  function addPurchaseListener(listener: PurchaseListener): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  // Never removed: the store can deliver a transaction at any time while the process runs.
  purchaseUpdatedListener(routePurchase);
  purchaseErrorListener(routeError);

  return { purchaseOffer, addPurchaseListener };
}
