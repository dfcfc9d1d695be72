import type { EpochMs } from '@fineweight/core/common/time';
import type { PriceAlert } from '@fineweight/core/markets/priceAlert';
import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { ReactNode } from 'react';

import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Decimal, getPercentChange } from '@fineweight/core/common/decimal';
import { METAL_LABELS } from '@fineweight/core/common/metal';
import { getAlertSpot, isTargetReached } from '@fineweight/core/markets/priceAlert';
import { IconButton, TextButton } from '../../../ui/Button';
import { formatTimeAgo } from '../../../ui/formatDate';
import { formatMoney, formatNumber } from '../../../ui/formatNumber';
import { ListRow } from '../../../ui/ListRow';
import { MetalArt } from '../../../ui/MetalArt';
import { Column, Row } from '../../../ui/Stack';
import { SPACING, useTheme } from '../../../ui/theme';
import { useMarketPrices } from '../marketPrices';

export interface PriceAlertActions {
  onEdit: (alert: PriceAlert) => void;
  onRearm: (alert: PriceAlert) => Promise<void>;
  onDelete: (alert: PriceAlert) => Promise<void>;
}

export interface PriceAlertRowProps extends PriceAlertActions {
  alert: PriceAlert;
  now: EpochMs;
}

function describeStatus(alert: PriceAlert, prices: MarketPrices, now: EpochMs): string {
  if (alert.triggeredAt !== null) {
    return `${formatMoney(alert.triggeredPrice, alert.currency)} · ${formatTimeAgo(alert.triggeredAt, now)}`;
  }
  if (isTargetReached(alert, prices)) return 'Goes off at the next price update';
  const spot = getAlertSpot(alert, prices);
  const distancePercent = spot && getPercentChange(spot, new Decimal(alert.targetPrice));
  if (!distancePercent) return 'Waiting for prices';
  return `${formatNumber(distancePercent.abs(), 1)}% to go · spot ${formatMoney(spot, alert.currency)}`;
}

export function PriceAlertRow({ alert, now, onEdit, onRearm, onDelete }: PriceAlertRowProps): ReactNode {
  const { colors } = useTheme();
  const prices = useMarketPrices();
  const title = `${METAL_LABELS[alert.metal]} ${alert.direction} ${formatMoney(alert.targetPrice, alert.currency)}`;
  return (
    <Row style={[styles.row, { borderColor: colors.border }]}>
      <Column fill>
        <ListRow
          title={title}
          subtitle={describeStatus(alert, prices, now)}
          leading={<MetalArt metal={alert.metal} form="coin" size={36} />}
          trailing={null}
          hasDivider={false}
          onPress={() => onEdit(alert)}
        />
      </Column>
      {alert.status === 'triggered' && (
        <TextButton label="Rearm" accessibilityLabel={`Rearm ${title}`} onPress={() => onRearm(alert)} />
      )}
      <IconButton label={`Delete ${title}`} icon={Trash} color="textMuted" onPress={() => onDelete(alert)} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { borderBottomWidth: 1, paddingRight: SPACING.xs } });
