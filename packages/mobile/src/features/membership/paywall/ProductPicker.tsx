import type { BillingPeriod } from '@fineweight/core/membership/products';
import type { ReactNode } from 'react';
import type { Product } from '../../../services/billing/billing';

import { StyleSheet } from 'react-native';

import { getMonthlyPrice, getYearlySavingPercent } from '@fineweight/core/membership/pricing';
import { Skeleton, SkeletonGroup } from '../../../ui/Skeleton';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const OPTION_HEIGHT = 96;

export const PERIOD_LABELS: Record<BillingPeriod, string> = { monthly: 'Monthly', yearly: 'Yearly' };

function describeRate({ period, price, currencyCode }: Product): string {
  if (period === 'monthly') return 'per month';
  const formatter = new Intl.NumberFormat(undefined, { style: 'currency', currency: currencyCode });
  return `${formatter.format(getMonthlyPrice(price).toNumber())} per month`;
}

export interface ProductPickerProps {
  products: Product[];
  selectedProduct: Product | undefined;
  isDisabled: boolean;
  onSelect: (product: Product) => void;
}

export function ProductPicker({ products, selectedProduct, isDisabled, onSelect }: ProductPickerProps): ReactNode {
  const { colors } = useTheme();
  const monthlyProduct = products.find(({ period }) => period === 'monthly');

  function renderOption(product: Product): ReactNode {
    const isSelected = product === selectedProduct;
    const savingPercent =
      product.period === 'yearly' && monthlyProduct ? getYearlySavingPercent(monthlyProduct.price, product.price) : 0;

    return (
      <Touchable
        key={product.id}
        role="radio"
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(product)}
        style={[
          styles.option,
          isSelected
            ? { backgroundColor: colors.accentTint, borderColor: colors.accentText }
            : { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      >
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="secondary" color="textMuted">
            {PERIOD_LABELS[product.period]}
          </Text>
          {savingPercent > 0 && <Tag label={`Save ${savingPercent}%`} tone="accent" />}
        </Row>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {product.displayPrice}
        </Text>
        <Text variant="secondary" color="textMuted">
          {describeRate(product)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label="Billing period" gap="sm" align="stretch">
      {products.map(renderOption)}
    </Row>
  );
}

export function ProductPickerSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <Row gap="sm">
        {Object.keys(PERIOD_LABELS).map((period) => (
          <Column key={period} fill>
            <Skeleton height={OPTION_HEIGHT} radius={RADIUS.card} />
          </Column>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: 20 },
  option: { borderRadius: RADIUS.card, borderWidth: 1, flex: 1, minHeight: OPTION_HEIGHT, padding: SPACING.md },
});
