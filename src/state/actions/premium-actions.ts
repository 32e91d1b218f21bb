import { SECOND_MS } from '@/domain/local-time';
import { patchProfile } from '@/domain/records';
import type { Entitlement, Product, PurchaseStatus } from '@/domain/services/billing-service';

import type { AppContext } from '../app-context';
import { logFailure, reportFailure } from './message-actions';
import { runDatabaseTask } from './run-action';
import { selectIsOnboardingDone, selectIsPremium } from '../selectors/profile-selectors';

const STORE_QUERY_TIMEOUT_MS = 10 * SECOND_MS;

export type BillingStatus =
  PurchaseStatus | 'restored' | 'nothing-to-restore' | 'unavailable' | 'not-saved';

export const BILLING_STATUS_TEXT: Record<BillingStatus, string> = {
  purchased: 'Premium is on. Enjoy the whole kitchen.',
  restored: 'Premium is restored. Welcome back.',
  pending: 'Waiting for approval. Premium starts by itself once the store confirms.',
  unconfirmed: 'The store hasn’t confirmed that yet. If you paid, Premium starts once it does.',
  cancelled: 'Purchase cancelled. You haven’t been charged.',
  refused: 'The store didn’t accept the payment, so nothing has changed.',
  'nothing-to-restore': 'There’s no subscription to restore on this store account.',
  unavailable: 'Store unavailable, try later',
  'not-saved': 'You’re subscribed, but this phone couldn’t save that. Please check again.',
};

/** Resolves to null on a rejection or a timeout. query keeps running, so a late result applies. */
function awaitStoreQuery<Result>(app: AppContext, query: Promise<Result>): Promise<Result | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), STORE_QUERY_TIMEOUT_MS);
    void logFailure(app, query)
      .then(resolve)
      .finally(() => clearTimeout(timeoutId));
  });
}

/**
 * Does nothing without a profile, and shows no message on failure, because most calls come from a
 * background check. The entitlement is queried again after Onboarding and on each foreground.
 */
export async function savePremiumStatus(app: AppContext, isPremium: boolean): Promise<void> {
  if (isPremium) {
    app.store.setState((state) => ({ premiumGrantCount: state.premiumGrantCount + 1 }));
  }
  await runDatabaseTask(app, async ({ database, state, now }) => {
    if (!selectIsOnboardingDone(state)) return;
    const patch = { isPremium, premiumCheckedAt: now.isoTimestamp };
    await database.commitChanges([patchProfile(state.records, patch)]);
  }).catch(app.services.device.logError);
}

/** Resolves to whether the store has confirmed a subscription. */
async function applyEntitlement(app: AppContext, query: Promise<Entitlement>): Promise<boolean> {
  const initialGrantCount = app.store.getState().premiumGrantCount;
  const { active } = await query;
  // A slow "no subscription" must not cancel a purchase that completed after the query began.
  if (!active && app.store.getState().premiumGrantCount !== initialGrantCount) return true;
  await savePremiumStatus(app, active);
  return active;
}

/** Returns successStatus only if the confirmed subscription has been saved. */
function getGrantStatus(app: AppContext, successStatus: BillingStatus): BillingStatus {
  return selectIsPremium(app.store.getState()) ? successStatus : 'not-saved';
}

/** An error keeps the last known status. */
export async function refreshEntitlement(app: AppContext): Promise<void> {
  if (!selectIsOnboardingDone(app.store.getState())) return;
  await awaitStoreQuery(app, applyEntitlement(app, app.services.billing.fetchEntitlement()));
}

/** Resolves on an answer, a failure or the timeout. onProducts also receives a late answer. */
export async function loadProducts(
  app: AppContext,
  onProducts: (products: Product[]) => void,
): Promise<void> {
  await awaitStoreQuery(app, app.services.billing.fetchProducts().then(onProducts));
}

export async function purchasePremium(app: AppContext, productId: string): Promise<BillingStatus> {
  const { billing } = app.services;
  if ((await awaitStoreQuery(app, billing.fetchEntitlement())) === null) return 'unavailable';
  // The store is reachable. This call has no timeout, because it shows the payment sheet.
  const status = await logFailure(app, billing.purchaseProduct(productId));
  if (status !== 'purchased') return status ?? 'unavailable';
  await savePremiumStatus(app, true);
  return getGrantStatus(app, 'purchased');
}

export async function restorePurchases(app: AppContext): Promise<BillingStatus> {
  const { billing } = app.services;
  let isSubscribed = await awaitStoreQuery(app, applyEntitlement(app, billing.fetchEntitlement()));
  if (isSubscribed === false) {
    // The store is reachable. This call has no timeout, because it can show a sign-in prompt.
    isSubscribed = await logFailure(app, applyEntitlement(app, billing.restorePurchases()));
  }
  if (isSubscribed === null) return 'unavailable';
  return isSubscribed ? getGrantStatus(app, 'restored') : 'nothing-to-restore';
}

export async function openSubscriptionManagement(app: AppContext): Promise<void> {
  await reportFailure(
    app,
    BILLING_STATUS_TEXT.unavailable,
    app.services.billing.openSubscriptionManagement(),
  );
}
