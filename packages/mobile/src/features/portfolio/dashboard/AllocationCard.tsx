import type { PortfolioValuation } from '@fineweight/core/portfolio/valuation';
import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { METAL_LABELS } from '@fineweight/core/common/metal';
import { Card } from '../../../ui/Card';
import { formatMoney, formatNumber } from '../../../ui/formatNumber';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { METAL_COLORS, SPACING, useTheme } from '../../../ui/theme';
import { useCurrency } from '../../auth/session';
import { useBalanceFormat } from '../balances';
import { AllocationRing } from './AllocationRing';

export interface AllocationCardProps {
  valuation: PortfolioValuation;
}

/** The share of melt value, the fine ounces and the average cost of each metal. */
export function AllocationCard({ valuation: { metals, melt: totalMelt } }: AllocationCardProps): ReactNode {
  const { colors } = useTheme();
  const currency = useCurrency();
  const { maskText, formatWeight } = useBalanceFormat();
  const pieceCount = metals.reduce((sum, entry) => sum + entry.pieceCount, 0);
  const entries = metals.map((entry) => ({ ...entry, share: totalMelt && entry.melt?.div(totalMelt) }));
  const slices = totalMelt
    ? entries.map(({ metal, share }) => ({ color: METAL_COLORS[metal], share: share?.toNumber() ?? 0 }))
    : [{ color: colors.surfaceRaised, share: 1 }];

  return (
    <Card>
      <Row wrap gap="lg" justify="center">
        <AllocationRing slices={slices}>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1}>
            {maskText(formatNumber(pieceCount))}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
            {pieceCount === 1 ? 'piece' : 'pieces'}
          </Text>
        </AllocationRing>
        <Column gap="sm" style={styles.legend}>
          {entries.map(({ metal, share, fineOzt, averageCostPerOzt }) => (
            <Column key={metal} accessible>
              <Row gap="sm">
                <View style={[styles.dot, { backgroundColor: METAL_COLORS[metal] }]} />
                <Text variant="secondaryMedium" style={styles.metalName}>
                  {METAL_LABELS[metal]}
                </Text>
                {share && (
                  <Text variant="secondaryMedium" isTabular>
                    {formatNumber(share.times(100), 1)}%
                  </Text>
                )}
              </Row>
              <Row wrap justify="space-between" style={styles.details}>
                <Text variant="caption" color="textMuted">
                  {formatWeight(fineOzt)}
                </Text>
                {averageCostPerOzt && (
                  <Text variant="caption" color="textMuted">
                    avg {formatMoney(averageCostPerOzt, currency)}/ozt
                  </Text>
                )}
              </Row>
            </Column>
          ))}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { columnGap: SPACING.sm, paddingLeft: SPACING.lg },
  dot: { borderRadius: 4, height: 8, width: 8 },
  legend: { flexBasis: 180, flexGrow: 1 },
  metalName: { flex: 1 },
});
