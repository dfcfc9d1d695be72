import type { RealizedGain, SaleAmounts } from '@fineweight/core/sales/realizedGain';

import { useMemo } from 'react';

import { getRealizedGain } from '@fineweight/core/sales/realizedGain';
import { useCurrency } from '../auth/session';
import { useMarketPrices } from '../markets/marketPrices';

/** The realized gain of `sales` in the user's currency. */
export function useRealizedGain(sales: readonly SaleAmounts[]): RealizedGain {
  const currency = useCurrency();
  const { fxRates } = useMarketPrices();
  return useMemo(() => getRealizedGain(sales, currency, { fxRates }), [currency, fxRates, sales]);
}
