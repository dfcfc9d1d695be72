import type { RowError } from '@fineweight/core/csv/importPreview';
import type { HoldingFields } from '@fineweight/core/portfolio/holding';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { formatCalendarDate } from '../../../ui/formatDate';
import { formatExactNumber, formatMoney, formatNumber, formatPieces } from '../../../ui/formatNumber';
import { ListRow } from '../../../ui/ListRow';
import { MetalArt } from '../../../ui/MetalArt';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';

export function PlannedHoldingRow({ fields }: { fields: HoldingFields }): ReactNode {
  const { name, metal, form, purity, totalCost, costCurrency, purchasedAt } = fields;
  return (
    <ListRow
      leading={<MetalArt metal={metal} form={form} />}
      title={name}
      subtitle={`${formatPieces(fields)} · ${formatExactNumber(purity)}`}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyMedium" isTabular>
            {formatMoney(totalCost, costCurrency)}
          </Text>
          {purchasedAt && (
            <Text variant="secondary" color="textMuted">
              {formatCalendarDate(purchasedAt)}
            </Text>
          )}
        </Column>
      }
    />
  );
}

export function SkippedRow({ rowNumber, message }: RowError): ReactNode {
  const { colors } = useTheme();
  return (
    <Row accessible inset gap="md" align="flex-start" style={[styles.skippedRow, { borderColor: colors.border }]}>
      <Text variant="bodyMedium" color="warning" isTabular style={styles.rowNumber}>
        Row {formatNumber(rowNumber)}
      </Text>
      <Text style={styles.message}>{message}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
  rowNumber: { minWidth: 56 },
  skippedRow: { borderBottomWidth: 1, paddingVertical: SPACING.md },
});
