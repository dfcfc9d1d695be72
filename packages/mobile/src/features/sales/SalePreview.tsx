import type { Holding } from '@fineweight/core/portfolio/holding';
import type { SaleTerms } from '@fineweight/core/sales/sale';
import type { ReactNode } from 'react';

import { getRealizedGain } from '@fineweight/core/sales/realizedGain';
import { getSoldCost } from '@fineweight/core/sales/saleMutation';
import { FactTable } from '../../ui/Facts';
import { formatCount } from '../../ui/formatNumber';
import { Notice } from '../../ui/Notice';
import { getChangeColor } from '../../ui/tone';
import { useCurrency } from '../auth/session';
import { useMarketPrices } from '../markets/marketPrices';
import { useBalanceFormat } from '../portfolio/balances';

export interface SalePreviewProps {
  holding: Holding;
  /** Undefined until the typed terms are valid. */
  terms: SaleTerms | undefined;
}

export function SalePreview({ holding, terms }: SalePreviewProps): ReactNode {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const { formatBalance, formatGain } = useBalanceFormat();
  if (!terms) return <Notice message="Enter the pieces and the proceeds to see what you made." />;

  const amounts = { ...terms, cost: getSoldCost(holding, terms.quantity), costCurrency: holding.costCurrency };
  const { cost, gain } = getRealizedGain([amounts], currency, prices);
  const remainingCount = holding.quantity - terms.quantity;
  return (
    <FactTable
      facts={[
        { label: 'Cost of pieces', value: formatBalance(cost) },
        { label: 'Realized gain', value: formatGain(gain), color: getChangeColor(gain) },
        { label: 'Left in your stack', value: remainingCount > 0 ? formatCount(remainingCount, 'piece') : 'None' },
      ]}
    />
  );
}
