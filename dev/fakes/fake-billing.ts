import type {
  BillingService,
  Entitlement,
  Product,
  PurchaseStatus,
} from '@/domain/services/billing-service';

import { createEventEmitter } from './event-emitter';

export const YEARLY_PRODUCT_ID = 'premium_yearly';

const PRODUCTS: Product[] = [
  { id: YEARLY_PRODUCT_ID, period: 'year', displayPrice: '$19.99' },
  { id: 'premium_monthly', period: 'month', displayPrice: '$2.99' },
];

/** 'offline' rejects every call. 'unresponsive' defers every response. */
export type StoreConnection = 'online' | 'offline' | 'unresponsive';

/** 'sheet-open' defers the response, which is then 'purchased'. */
export type FakePurchaseStatus = PurchaseStatus | 'sheet-open';

/** Holds the id of the subscribed product, or null without a subscription. */
export type SubscriptionStorage = {
  readProductId(): Promise<string | null>;
  writeProductId(productId: string | null): Promise<void>;
};

export type FakeBilling = BillingService & {
  setConnection(connection: StoreConnection): void;
  /** Applies to every later purchase. */
  setPurchaseStatus(status: FakePurchaseStatus): void;
  /** Each response has the content that it had when it was requested. */
  sendDeferredResponses(): void;
  approvePendingPurchase(): Promise<void>;
  expireSubscription(): Promise<void>;
};

export function createMemorySubscription(initialProductId: string | null): SubscriptionStorage {
  let storedProductId = initialProductId;
  return {
    readProductId: async () => storedProductId,
    async writeProductId(productId) {
      storedProductId = productId;
    },
  };
}

export function createFakeBilling(subscription: SubscriptionStorage): FakeBilling {
  const purchaseEvents = createEventEmitter<Entitlement>();
  const deferredResponses: (() => void)[] = [];
  let connection: StoreConnection = 'online';
  let purchaseStatus: FakePurchaseStatus = 'purchased';
  let requestedProductId = YEARLY_PRODUCT_ID;

  function deferResponse(): Promise<void> {
    return new Promise((resolve) => deferredResponses.push(resolve));
  }

  async function handleRequest<Result>(getResult: () => Promise<Result>): Promise<Result> {
    if (connection === 'offline') throw new Error('The fake store connection is "offline"');
    const delay = connection === 'unresponsive' ? deferResponse() : null;
    const result = await getResult();
    await delay;
    return result;
  }

  async function readEntitlement(): Promise<Entitlement> {
    const productId = await subscription.readProductId();
    // expiresAt is null, as it is on Google Play.
    return { productId, active: productId !== null, expiresAt: null };
  }

  async function runPaymentSheet(productId: string): Promise<PurchaseStatus> {
    requestedProductId = productId;
    const status = purchaseStatus === 'sheet-open' ? 'purchased' : purchaseStatus;
    if (purchaseStatus === 'sheet-open') await deferResponse();
    if (status === 'purchased') await subscription.writeProductId(productId);
    return status;
  }

  return {
    fetchProducts: () => handleRequest(async () => PRODUCTS),
    purchaseProduct: (productId) => handleRequest(() => runPaymentSheet(productId)),
    restorePurchases: () => handleRequest(readEntitlement),
    fetchEntitlement: () => handleRequest(readEntitlement),
    addPurchaseListener: purchaseEvents.addListener,
    openSubscriptionManagement: () => handleRequest(async () => {}),

    setConnection(newConnection) {
      connection = newConnection;
    },
    setPurchaseStatus(status) {
      purchaseStatus = status;
    },
    sendDeferredResponses: () => deferredResponses.splice(0).forEach((resolve) => resolve()),
    async approvePendingPurchase() {
      await subscription.writeProductId(requestedProductId);
      purchaseEvents.emitEvent(await readEntitlement());
    },
    expireSubscription: () => subscription.writeProductId(null),
  };
}
