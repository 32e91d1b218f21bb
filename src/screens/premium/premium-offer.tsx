import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Column, Row } from '@/components/box';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import type { Product } from '@/domain/services/billing-service';
import {
  BILLING_STATUS_TEXT,
  purchasePremium,
  restorePurchases,
  type BillingStatus,
} from '@/state/actions/premium-actions';
import { useApp } from '@/state/app-provider';
import { useLayout } from '@/theme/use-layout';

import { BenefitList } from './benefit-list';
import { PickedActivityList } from './picked-activity-list';
import { PremiumLayout } from './premium-layout';
import { formatPrice, ProductList, StoreStatusCard } from './product-list';
import { useProducts } from './use-products';
import { openMenu } from '../shared/navigation';

type BillingOperation = 'purchase' | 'restore';

type PurchaseActionsProps = { product?: Product; isLoading: boolean; onRetry(): void };

function PurchaseActions({ product, isLoading, onRetry }: PurchaseActionsProps): ReactElement {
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

  // Without products, StoreStatusCard already says that the store is unavailable.
  const isStatusRedundant = status === 'unavailable' && !product && !isLoading;
  return (
    <Column gap="xs">
      {status && !isStatusRedundant && <Notice text={BILLING_STATUS_TEXT[status]} />}
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {product && `Renews at ${formatPrice(product)} until you cancel.\n`}The menu itself is
        always free.
      </AppText>
      {product ? (
        <Button
          label={operation === 'purchase' ? 'Waiting for the store' : 'Subscribe'}
          isBusy={operation === 'purchase'}
          onPress={() => runOperation('purchase', () => purchasePremium(app, product.id))}
        />
      ) : (
        <Button
          label={isLoading ? 'Fetching prices' : 'Retry'}
          isBusy={isLoading}
          onPress={onRetry}
        />
      )}
      <Row isCentered isWrapping>
        <Button
          label="Restore purchases"
          variant="text"
          isSmall
          isBusy={operation === 'restore'}
          onPress={() => runOperation('restore', () => restorePurchases(app))}
        />
        <Button label="Terms" variant="text" isSmall onPress={() => router.navigate('/terms')} />
        <Button
          label="Privacy"
          variant="text"
          isSmall
          onPress={() => router.navigate('/privacy')}
        />
      </Row>
    </Column>
  );
}

export function PremiumOffer({ isPickLimit }: { isPickLimit: boolean }): ReactElement {
  const { isCompact } = useLayout();
  const { products, isLoading, retryLoad } = useProducts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  const actions = <PurchaseActions product={product} isLoading={isLoading} onRetry={retryLoad} />;
  const offer = (
    <>
      <BenefitList />
      {product ? (
        <ProductList products={products} selectedId={product.id} onSelect={setSelectedId} />
      ) : (
        <StoreStatusCard isLoading={isLoading} />
      )}
    </>
  );

  // At the pick limit, the free ways forward come first and the offer follows them.
  if (isPickLimit) {
    return (
      <PremiumLayout
        expression="asleep"
        title="The chef is resting"
        subtitle="Your picks return tomorrow"
        footer={<Button label="Browse the menu" variant="secondary" onPress={openMenu} />}
      >
        <PickedActivityList />
        <Section title="Or keep picking, with Premium" />
        {offer}
        {actions}
      </PremiumLayout>
    );
  }
  return (
    <PremiumLayout title="The whole kitchen" subtitle="with Premium" footer={!isCompact && actions}>
      {offer}
      {isCompact && actions}
    </PremiumLayout>
  );
}
