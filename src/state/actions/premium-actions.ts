import { SECOND_MS } from '@/domain/local-time';
import { getProfile, patchProfile } from '@/domain/records';
import type { Entitlement, Product, PurchaseStatus } from '@/domain/services/billing-service';

import type { AppContext } from '../app-context';
import { reportFailure } from './message-actions';
import { saveChanges } from './run-action';
import { selectIsOnboardingDone } from '../selectors/profile-selectors';

const STORE_QUERY_TIMEOUT_MS = 10 * SECOND_MS;

export type BillingStatus = PurchaseStatus | 'restored' | 'nothing-to-restore' | 'unavailable';

export const BILLING_STATUS_TEXT: Record<BillingStatus, string> = {
  purchased: 'Premium is on. Enjoy the whole kitchen.',
  restored: 'Premium is restored. Welcome back.',
  pending: 'Waiting for approval. Premium starts by itself once the store confirms.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  refused: 'The store didn’t accept the payment, so nothing has changed.',
  'nothing-to-restore': 'There’s no subscription to restore on this store account.',
  unavailable: 'Store unavailable, try later',
};

/** Resolves to null on a rejection or a timeout. query keeps running, so a late result applies. */
function awaitStoreQuery<Result>(query: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), STORE_QUERY_TIMEOUT_MS);
    void query.then(resolve, () => resolve(null)).finally(() => clearTimeout(timeoutId));
  });
}

/** Does nothing without a profile. The entitlement is queried again once there is one. */
export async function savePremiumStatus(app: AppContext, isPremium: boolean): Promise<void> {
  if (isPremium)
    app.store.setState((state) => ({ premiumGrantCount: state.premiumGrantCount + 1 }));
  if (app.store.getState().loadStatus !== 'ready') return;
  await saveChanges(app, (records, now) =>
    getProfile(records).onboardingDone
      ? [patchProfile(records, { isPremium, premiumCheckedAt: now.isoTimestamp })]
      : [],
  );
}

async function applyEntitlement(app: AppContext, query: Promise<Entitlement>): Promise<boolean> {
  const initialGrantCount = app.store.getState().premiumGrantCount;
  const { active } = await query;
  // A slow "no subscription" must not cancel a purchase that completed after the query began.
  const isPremium = active || app.store.getState().premiumGrantCount !== initialGrantCount;
  await savePremiumStatus(app, isPremium);
  return isPremium;
}

/** An error keeps the last known status. */
export async function refreshEntitlement(app: AppContext): Promise<void> {
  if (!selectIsOnboardingDone(app.store.getState())) return;
  await awaitStoreQuery(applyEntitlement(app, app.services.billing.fetchEntitlement()));
}

/** Resolves on an answer, a failure or the timeout. onProducts also receives a late answer. */
export async function loadProducts(
  app: AppContext,
  onProducts: (products: Product[]) => void,
): Promise<void> {
  await awaitStoreQuery(app.services.billing.fetchProducts().then(onProducts));
}

/** Has no timeout, because the user controls how long the payment sheet stays open. */
export async function purchasePremium(app: AppContext, productId: string): Promise<BillingStatus> {
  const status = await app.services.billing
    .purchaseProduct(productId)
    .catch((): BillingStatus => 'unavailable');
  if (status === 'purchased') await savePremiumStatus(app, true);
  return status;
}

export async function restorePurchases(app: AppContext): Promise<BillingStatus> {
  const isPremium = await awaitStoreQuery(
    applyEntitlement(app, app.services.billing.restorePurchases()),
  );
  if (isPremium === null) return 'unavailable';
  return isPremium ? 'restored' : 'nothing-to-restore';
}

export async function openSubscriptionManagement(app: AppContext): Promise<void> {
  await reportFailure(
    app,
    BILLING_STATUS_TEXT.unavailable,
    app.services.billing.openSubscriptionManagement(),
  );
}
