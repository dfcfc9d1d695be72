import type { Sale } from '@fineweight/core/sales/sale';
import type { ReactNode } from 'react';

import HandCoins from 'lucide-react-native/icons/hand-coins';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { getFineOzt } from '@fineweight/core/common/weight';
import { getRealizedGain } from '@fineweight/core/sales/realizedGain';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FactTable } from '../../ui/Facts';
import { formatCalendarDate } from '../../ui/formatDate';
import { formatMoney, formatPieces } from '../../ui/formatNumber';
import { ItemHeading } from '../../ui/ItemHeading';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { useCurrency } from '../auth/session';
import { useMarketPrices } from '../markets/marketPrices';
import { useBalanceFormat } from '../portfolio/balances';
import { GainHeadline } from './GainHeadline';

export interface SaleDetailViewProps {
  sale: Sale | undefined;
  onUndo: () => Promise<void>;
}

export function SaleDetailView({ sale, onUndo }: SaleDetailViewProps): ReactNode {
  const { maskText, formatWeight } = useBalanceFormat();
  const userCurrency = useCurrency();
  const prices = useMarketPrices();
  if (!sale) {
    return (
      <Screen title="Sale">
        <EmptyState icon={HandCoins} title="This sale was undone" message="Its pieces are back in your stack." />
      </Screen>
    );
  }

  const { proceeds, fees, currency, cost, costCurrency, soldAt, purchasedAt } = sale;
  return (
    <Screen
      title="Sale"
      banner={<OfflineBanner />}
      footer={<Button fill variant="secondary" icon={Undo2} label="Undo sale" onPress={onUndo} />}
    >
      <ItemHeading item={sale} subtitle={maskText(formatPieces(sale))} />
      <GainHeadline realizedGain={getRealizedGain([sale], userCurrency, prices)} />
      <FactTable
        facts={[
          { label: 'Proceeds', value: maskText(formatMoney(proceeds, currency)) },
          { label: 'Fees', value: maskText(formatMoney(fees, currency)) },
          { label: 'Cost', value: maskText(formatMoney(cost, costCurrency)) },
        ]}
      />
      <FactTable
        facts={[
          { label: 'Fine weight', value: formatWeight(getFineOzt(sale)) },
          { label: 'Purchased', value: purchasedAt && formatCalendarDate(purchasedAt) },
          { label: 'Sold', value: formatCalendarDate(soldAt) },
        ]}
      />
    </Screen>
  );
}
