import type { Currency } from '../common/currency';
import type { MarketPrices } from '../markets/prices';
import type { Sale } from './sale';

import { CURRENCIES } from '../common/currency';
import { Decimal, fromScaledInteger, getPercentChange, toScaledInteger } from '../common/decimal';
import { convertCurrency } from '../markets/prices';
import { sumAmounts } from '../portfolio/valuation';

export type SaleAmounts = Pick<Sale, 'proceeds' | 'fees' | 'currency' | 'cost' | 'costCurrency'>;

/** Amounts in the user's currency. A figure is null when a rate that it needs is missing. */
export interface RealizedGain {
  proceeds: Decimal | null;
  fees: Decimal | null;
  cost: Decimal | null;
  gain: Decimal | null;
  gainPercent: Decimal | null;
}

export interface SalesYear {
  year: string;
  sales: Sale[];
}

/** Gain is proceeds less fees and cost, each converted at the current rate like the unrealized gain. */
export function getRealizedGain(
  sales: readonly SaleAmounts[],
  currency: Currency,
  rates: Pick<MarketPrices, 'fxRates'>,
): RealizedGain {
  function sumField(amountField: 'proceeds' | 'fees' | 'cost', currencyField: 'currency' | 'costCurrency') {
    const subtotals = CURRENCIES.map((sourceCurrency) => {
      const scaledSum = sales
        .filter((sale) => sale[currencyField] === sourceCurrency)
        .reduce((sum, sale) => sum + toScaledInteger(sale[amountField]), 0n);
      if (scaledSum === 0n) return new Decimal(0);
      return convertCurrency(fromScaledInteger(scaledSum), sourceCurrency, currency, rates);
    });
    return sumAmounts(subtotals);
  }

  const proceeds = sumField('proceeds', 'currency');
  const fees = sumField('fees', 'currency');
  const cost = sumField('cost', 'costCurrency');
  if (!proceeds || !fees || !cost) return { proceeds, fees, cost, gain: null, gainPercent: null };
  const netProceeds = proceeds.minus(fees);
  return { proceeds, fees, cost, gain: netProceeds.minus(cost), gainPercent: getPercentChange(cost, netProceeds) };
}

function compareNewestFirst(a: Sale, b: Sale): number {
  if (a.soldAt === b.soldAt) return b.createdAt - a.createdAt;
  return a.soldAt < b.soldAt ? 1 : -1;
}

/** Groups sales by the year of `soldAt`. Years and sales are newest first. */
export function groupSalesByYear(sales: readonly Sale[]): SalesYear[] {
  const years: SalesYear[] = [];
  for (const sale of [...sales].sort(compareNewestFirst)) {
    const year = sale.soldAt.slice(0, 4);
    const lastYear = years.at(-1);
    if (lastYear?.year === year) lastYear.sales.push(sale);
    else years.push({ year, sales: [sale] });
  }
  return years;
}
