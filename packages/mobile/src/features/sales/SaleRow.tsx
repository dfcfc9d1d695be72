import type { Sale } from '@fineweight/core/sales/sale';
import type { ReactNode } from 'react';

import { getRealizedGain } from '@fineweight/core/sales/realizedGain';
import { formatCalendarDate } from '../../ui/formatDate';
import { formatNumber, formatSignedPercent } from '../../ui/formatNumber';
import { ListRow } from '../../ui/ListRow';
import { MetalArt } from '../../ui/MetalArt';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getChangeColor } from '../../ui/tone';
import { useCurrency } from '../auth/session';
import { useMarketPrices } from '../markets/marketPrices';
import { useBalanceFormat } from '../portfolio/balances';

export interface SaleRowProps {
  sale: Sale;
  onPress: (sale: Sale) => void;
}

export function SaleRow({ sale, onPress }: SaleRowProps): ReactNode {
  const { maskText, formatGain } = useBalanceFormat();
  const { gain, gainPercent } = getRealizedGain([sale], useCurrency(), useMarketPrices());
  return (
    <ListRow
      leading={<MetalArt metal={sale.metal} form={sale.form} />}
      title={sale.name}
      subtitle={`${maskText(formatNumber(sale.quantity))} sold · ${formatCalendarDate(sale.soldAt)}`}
      trailing={
        <Column align="flex-end">
          <Text variant="bodyMedium" color={getChangeColor(gain)} isTabular>
            {formatGain(gain)}
          </Text>
          {gainPercent && (
            <Text variant="secondary" color="textMuted" isTabular>
              {formatSignedPercent(gainPercent, 1)}
            </Text>
          )}
        </Column>
      }
      onPress={() => onPress(sale)}
    />
  );
}
