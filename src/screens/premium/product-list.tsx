import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Column, flex, Row } from '@/components/box';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import type { Product } from '@/domain/services/billing-service';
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
});
