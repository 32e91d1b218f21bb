import type { Unsubscribe } from './unsubscribe';

export type Product = {
  id: string;
  period: 'month' | 'year';
  /** The recurring price, formatted by the store in the user's currency. */
  displayPrice: string;
};

export type Entitlement = { productId: string | null; active: boolean; expiresAt: string | null };

/** 'unconfirmed' means that a transaction exists, but the store lists no subscription for it. */
export type PurchaseStatus = 'purchased' | 'pending' | 'unconfirmed' | 'cancelled' | 'refused';

/** Every call rejects when the store is unreachable. The caller applies timeouts. */
export type BillingService = {
  fetchProducts(): Promise<Product[]>;
  /** Resolves when the payment sheet closes. Only 'purchased' grants Premium. */
  purchaseProduct(productId: string): Promise<PurchaseStatus>;
  restorePurchases(): Promise<Entitlement>;
  fetchEntitlement(): Promise<Entitlement>;
  /** Reports a purchase that completes outside purchaseProduct, such as a late approval. */
  addPurchaseListener(listener: (entitlement: Entitlement) => void): Unsubscribe;
  openSubscriptionManagement(): Promise<void>;
};
