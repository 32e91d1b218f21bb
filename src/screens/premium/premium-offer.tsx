import { useState, type ReactElement } from 'react';

import { Column } from '@/components/box';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { SupportingText } from '@/components/supporting-text';
import { BILLING_STATUS_TEXT } from '@/state/actions/premium-actions';
import { useLayout } from '@/theme/use-layout';

import { BenefitList } from './benefit-list';
import { PickedActivityList } from './picked-activity-list';
import { PremiumLayout } from './premium-layout';
import { formatPrice, ProductList } from './product-list';
import { PurchaseButton, PurchaseLinks } from './purchase-actions';
import { StoreStatusCard } from './store-status-card';
import { useBilling } from './use-billing';
import { useProducts } from './use-products';
import { openMenu } from '../shared/navigation';

export function PremiumOffer({ isPickLimit }: { isPickLimit: boolean }): ReactElement {
  const { isCompact } = useLayout();
  const billing = useBilling();
  const { products, isLoading, retryLoad } = useProducts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  const isUnavailable = !product && !isLoading;
  const offer = (
    <>
      {isUnavailable && <StoreStatusCard isLoading={false} />}
      <BenefitList />
      {!product && isLoading && <StoreStatusCard isLoading />}
      {product && (
        <ProductList products={products} selectedId={product.id} onSelect={setSelectedId} />
      )}
    </>
  );
  const renewalText = product ? `Renews at ${formatPrice(product)} until you cancel.\n` : '';
  const renewalNote = <SupportingText text={`${renewalText}The menu itself is always free.`} />;
  // Without products, StoreStatusCard already says that the store is unavailable.
  const isStatusRedundant = billing.status === 'unavailable' && isUnavailable;
  const purchaseAction = (
    <>
      {billing.status && !isStatusRedundant && (
        <Notice text={BILLING_STATUS_TEXT[billing.status]} />
      )}
      <PurchaseButton
        billing={billing}
        product={product}
        isLoading={isLoading}
        onRetry={retryLoad}
      />
    </>
  );
  const links = <PurchaseLinks billing={billing} />;

  // At the pick limit, the free actions come first and the offer follows them.
  if (isPickLimit) {
    return (
      <PremiumLayout
        expression="asleep"
        title="The chef is resting"
        subtitle="Your picks return tomorrow"
        primaryAction={<Button label="Browse the menu" variant="secondary" onPress={openMenu} />}
      >
        <PickedActivityList />
        <Section title="Or keep picking, with Premium" />
        {offer}
        <Column gap="xs">
          {renewalNote}
          {purchaseAction}
          {links}
        </Column>
      </PremiumLayout>
    );
  }
  return (
    <PremiumLayout
      title="The whole kitchen"
      subtitle="with Premium"
      footerNote={renewalNote}
      primaryAction={purchaseAction}
      secondaryActions={!isCompact && links}
    >
      {offer}
      {isCompact && links}
    </PremiumLayout>
  );
}
