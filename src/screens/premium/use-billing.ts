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
  startPurchase(productId: string): Promise<void>;
  startRestore(): Promise<void>;
};

export function useBilling(): Billing {
  const app = useApp();
  const [operation, setOperation] = useState<BillingOperation | null>(null);
  const [status, setStatus] = useState<BillingStatus | null>(null);

  async function runOperation(
    name: BillingOperation,
    action: () => Promise<BillingStatus>,
  ): Promise<void> {
    if (operation) return;
    setOperation(name);
    setStatus(null);
    setStatus(await action());
    setOperation(null);
  }

  return {
    operation,
    status,
    startPurchase: (productId) => runOperation('purchase', () => purchasePremium(app, productId)),
    startRestore: () => runOperation('restore', () => restorePurchases(app)),
  };
}
