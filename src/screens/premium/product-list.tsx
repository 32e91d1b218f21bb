import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, flex, Row } from '@/components/box';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ClocheLid } from '@/components/illustrations/cloche-illustration';
import { Touchable } from '@/components/touchable';
import { useAnnouncement } from '@/components/use-announcement';
import type { Product } from '@/domain/services/billing-service';
import { BILLING_STATUS_TEXT } from '@/state/actions/premium-actions';
import { RADII, SPACING } from '@/theme/metrics';
import { useAppTheme } from '@/theme/theme';

const PERIOD_LABELS: Record<Product['period'], string> = { year: 'Yearly', month: 'Monthly' };

export function formatPrice(product: Product): string {
  return `${product.displayPrice} a ${product.period}`;
}

type ProductListProps = {
  products: Product[];
  selectedId: string;
  onSelect(productId: string): void;
};

export function ProductList({ products, selectedId, onSelect }: ProductListProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Column role="radiogroup" aria-label="Subscription" gap="xs">
      {products.map((product) => {
        const isSelected = product.id === selectedId;
        const borderColor = isSelected ? colors.primary : colors.outlineVariant;
        return (
          <Touchable
            key={product.id}
            role="radio"
            aria-label={`${PERIOD_LABELS[product.period]}, ${formatPrice(product)}`}
            aria-checked={isSelected}
            onPress={() => onSelect(product.id)}
            style={[flex.row, styles.option, { backgroundColor: colors.surface, borderColor }]}
          >
            <Icon
              name={isSelected ? 'checkCircle' : 'circle'}
              weight={isSelected ? 'fill' : 'regular'}
              size={26}
              color={isSelected ? 'primary' : 'outline'}
            />
            <Row isWrapping style={styles.optionText}>
              <AppText variant="subheading">{PERIOD_LABELS[product.period]}</AppText>
              <AppText variant="label">{formatPrice(product)}</AppText>
            </Row>
          </Touchable>
        );
      })}
    </Column>
  );
}

/** Takes the place of the products until the store has provided them. */
export function StoreStatusCard({ isLoading }: { isLoading: boolean }): ReactElement {
  const text = isLoading ? 'Asking the store for today’s prices' : BILLING_STATUS_TEXT.unavailable;
  useAnnouncement(isLoading ? null : text);
  return (
    <Card>
      <Column gap="xs" isCentered style={styles.status}>
        <ClocheLid width={88} expression={isLoading ? 'curious' : 'apologetic'} />
        <AppText variant="label" isCentered>
          {text}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  optionText: { flex: 1, justifyContent: 'space-between', columnGap: SPACING.xs },
  status: { padding: SPACING.sm },
});
