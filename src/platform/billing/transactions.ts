import {
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  type Purchase,
  type PurchaseAndroid,
} from 'expo-iap';
import { Platform } from 'react-native';

async function queryUnfinishedPurchases(): Promise<Purchase[]> {
  if (Platform.OS === 'ios') return getPendingTransactionsIOS();
  const purchases: PurchaseAndroid[] = await getAvailablePurchases();
  return purchases.filter(({ isAcknowledgedAndroid }) => !isAcknowledgedAndroid);
}

/**
 * Google Play refunds an unfinished purchase after 3 days, and StoreKit replays it at each launch.
 * Never rejects: a failure must not withhold Premium, and the next entitlement check retries.
 */
export async function finishPurchases(purchases: Purchase[]): Promise<void> {
  const paidPurchases = purchases.filter(({ purchaseState }) => purchaseState === 'purchased');
  await Promise.allSettled(
    paidPurchases.map((purchase) => finishTransaction({ purchase, isConsumable: false })),
  );
}

/** Covers purchases that completed while the app was closed. Never rejects. */
export async function finishOutstandingPurchases(): Promise<void> {
  const purchases = await queryUnfinishedPurchases().catch(() => []);
  await finishPurchases(purchases);
}
