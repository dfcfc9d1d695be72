import type { LocalHolding } from '@fineweight/core/portfolio/sync/mutationQueue';
import type { ReactNode } from 'react';

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { valueHolding } from '@fineweight/core/portfolio/valuation';
import { formatFineOzt, formatPieces, formatSignedPercent } from '../../ui/formatNumber';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { getChangeColor } from '../../ui/tone';
import { Touchable } from '../../ui/Touchable';
import { useCurrency } from '../auth/session';
import { useMarketPrices } from '../markets/marketPrices';
import { ItemThumbnail } from '../photos/ItemThumbnail';
import { useBalanceFormat } from './balances';

const REJECTION_LABELS = { limitReached: 'Not synced: over your limit', invalid: 'Not synced: needs a fix' };

export interface HoldingRowProps {
  holding: LocalHolding;
  onPress: (holdingId: string) => void;
}

export function HoldingRow({ holding, onPress }: HoldingRowProps): ReactNode {
  const { colors } = useTheme();
  // With large text, a figure moves to its own line instead of squeezing out the name.
  const hasLargeText = useWindowDimensions().fontScale > 1.3;
  const leftTextStyle = hasLargeText ? styles.fullWidthText : styles.leftText;
  const { maskText, formatBalance } = useBalanceFormat();
  const { fineOzt, melt, gainPercent } = valueHolding(holding, useCurrency(), useMarketPrices());
  const { id, name, metal, form, syncState } = holding;
  const contentText = `${formatPieces(holding)} · ${formatFineOzt(fineOzt)}`;

  return (
    <Touchable onPress={() => onPress(id)} style={[styles.row, { borderColor: colors.border }]}>
      <ItemThumbnail url={holding.photoUrls[0]} metal={metal} form={form} />
      <Column fill>
        <Row wrap={hasLargeText} gap={hasLargeText ? undefined : 'sm'}>
          <Text variant="bodyMedium" numberOfLines={1} style={leftTextStyle}>
            {name}
          </Text>
          {syncState === 'pending' && <Icon icon={CloudUpload} size={14} color="textMuted" />}
          <Text variant="bodyMedium" isTabular numberOfLines={1}>
            {formatBalance(melt)}
          </Text>
        </Row>
        <Row wrap={hasLargeText} gap={hasLargeText ? undefined : 'sm'}>
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={leftTextStyle}>
            {maskText(contentText)}
          </Text>
          {gainPercent && (
            <Text variant="secondary" color={getChangeColor(gainPercent)} isTabular>
              {formatSignedPercent(gainPercent, 1)}
            </Text>
          )}
        </Row>
        {syncState && syncState !== 'pending' && (
          <Text variant="secondary" color="warning">
            {REJECTION_LABELS[syncState]}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fullWidthText: { width: '100%' },
  leftText: { flex: 1 },
  row: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
