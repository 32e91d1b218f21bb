import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/box';
import { Button } from '@/components/button';
import type { Product } from '@/domain/services/billing-service';
import type { BillingStatus } from '@/state/actions/premium-actions';

import type { Billing } from './use-billing';
import { goBack } from '../shared/navigation';

/** After these, the user may already have paid, so Subscribe is not offered again. */
const POSSIBLY_PAID_STATUSES: (BillingStatus | null)[] = ['unconfirmed', 'not-saved'];

type PurchaseButtonProps = {
  billing: Billing;
  product?: Product;
  isLoading: boolean;
  onRetry(): void;
};

export function PurchaseButton({
  billing,
  product,
  isLoading,
  onRetry,
}: PurchaseButtonProps): ReactElement {
  if (billing.status === 'pending') return <Button label="Carry on" onPress={goBack} />;
  if (POSSIBLY_PAID_STATUSES.includes(billing.status)) {
    return <Button label="Check with the store again" onPress={billing.startRestore} />;
  }
  if (!product) {
    return (
      <Button
        label={isLoading ? 'Fetching prices' : 'Retry'}
        isBusy={isLoading}
        onPress={onRetry}
      />
    );
  }
  const isPurchasing = billing.operation === 'purchase';
  return (
    <Button
      label={isPurchasing ? 'Waiting for the store' : 'Subscribe'}
      isBusy={isPurchasing}
      onPress={() => billing.startPurchase(product.id)}
    />
  );
}

export function PurchaseLinks({ billing }: { billing: Billing }): ReactElement {
  return (
    <Row isCentered isWrapping>
      <Button
        label="Restore purchases"
        variant="text"
        isSmall
        isBusy={billing.operation === 'restore'}
        onPress={billing.startRestore}
      />
      <Button label="Terms" variant="text" isSmall onPress={() => router.navigate('/terms')} />
      <Button label="Privacy" variant="text" isSmall onPress={() => router.navigate('/privacy')} />
    </Row>
  );
}
