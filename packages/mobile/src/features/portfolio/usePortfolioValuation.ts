import type { MetalTotals } from '@fineweight/core/portfolio/totals';
import type { PortfolioValuation } from '@fineweight/core/portfolio/valuation';

import { useMemo } from 'react';

import { getPortfolioCost, valuePortfolio } from '@fineweight/core/portfolio/valuation';
import { useCurrency } from '../auth/session';
import { useMarketPrices } from '../markets/marketPrices';

export function usePortfolioValuation(totals: MetalTotals[]): PortfolioValuation {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const { fxRates } = prices;
  const portfolioCost = useMemo(() => getPortfolioCost(totals, currency, { fxRates }), [currency, fxRates, totals]);
  return useMemo(() => valuePortfolio(portfolioCost, prices), [portfolioCost, prices]);
}
