import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/box';
import { Button } from '@/components/button';
import type { Product } from '@/domain/services/billing-service';
import { useLayout } from '@/theme/use-layout';

import { formatPrice } from './product-list';
import type { Billing } from './use-billing';
import { goBack } from '../shared/navigation';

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
  const { hasLargeText } = useLayout();
  if (billing.status === 'pending') return <Button label="Carry on" onPress={goBack} />;
  if (billing.hasUnsettledPurchase) {
    return (
      <Button
        label="Check with the store again"
        isBusy={billing.operation === 'restore'}
        onPress={billing.startRestore}
      />
    );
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
  // With large text, the prices scroll while this button stays in view.
  const label = hasLargeText ? `Subscribe, ${formatPrice(product)}` : 'Subscribe';
  const isPurchasing = billing.operation === 'purchase';
  return (
    <Button
      label={isPurchasing ? 'Waiting for the store' : label}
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
