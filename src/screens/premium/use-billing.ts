import { useState } from 'react';

import {
  purchasePremium,
  restorePurchases,
  type BillingStatus,
} from '@/state/actions/premium-actions';
import { useApp } from '@/state/app-provider';

type BillingOperation = 'purchase' | 'restore';

export type Billing = {
  /** The operation in progress. While there is one, another does not start. */
  operation: BillingOperation | null;
  /** The result of the latest operation. */
  status: BillingStatus | null;
  /** True once a purchase has produced a transaction without turning Premium on. */
  hasUnsettledPurchase: boolean;
  startPurchase(productId: string): Promise<void>;
  startRestore(): Promise<void>;
};

export function useBilling(): Billing {
  const app = useApp();
  const [operation, setOperation] = useState<BillingOperation | null>(null);
  const [status, setStatus] = useState<BillingStatus | null>(null);
  const [hasUnsettledPurchase, setHasUnsettledPurchase] = useState(false);

  async function runOperation(
    name: BillingOperation,
    action: () => Promise<BillingStatus>,
  ): Promise<void> {
    if (operation) return;
    setOperation(name);
    setStatus(null);
    const result = await action();
    if (result === 'unconfirmed' || result === 'not-saved') setHasUnsettledPurchase(true);
    setStatus(result);
    setOperation(null);
  }

  return {
    operation,
    status,
    hasUnsettledPurchase,
    startPurchase: (productId) => runOperation('purchase', () => purchasePremium(app, productId)),
    startRestore: () => runOperation('restore', () => restorePurchases(app)),
  };
}
