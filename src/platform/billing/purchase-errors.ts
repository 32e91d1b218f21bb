import { ErrorCode, type ExpoPurchaseError } from 'expo-iap';

import type { PurchaseStatus } from '@/domain/services/billing-service';

import { queryOwnershipStatus } from './entitlement';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseStatus>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  // Google Play reports a declined payment method as BillingUnavailable.
  [ErrorCode.BillingUnavailable]: 'refused',
  [ErrorCode.IapNotAvailable]: 'refused',
  [ErrorCode.ItemUnavailable]: 'refused',
  [ErrorCode.PurchaseError]: 'refused',
  [ErrorCode.TransactionValidationFailed]: 'refused',
  [ErrorCode.UserError]: 'refused',
};

/** Rethrows an error that is not the store's decision on the purchase, such as a network error. */
export async function classifyPurchaseError(error: ExpoPurchaseError): Promise<PurchaseStatus> {
  if (error.code === ErrorCode.AlreadyOwned) return (await queryOwnershipStatus()) ?? 'refused';
  const status = error.code && STATUS_BY_ERROR_CODE[error.code];
  if (!status) throw error;
  return status;
}
