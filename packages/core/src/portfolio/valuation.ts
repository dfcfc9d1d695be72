import type { Currency } from '../common/currency';
import type { Metal } from '../common/metal';
import type { MetalContent } from '../common/weight';
import type { MarketPrices } from '../markets/prices';
import type { HoldingFields } from './holding';
import type { MetalTotals } from './totals';

import { Decimal, getPercentChange } from '../common/decimal';
import { getFineOzt } from '../common/weight';
import { convertCurrency, getMeltValue } from '../markets/prices';

/** Amounts in the user's currency. A figure is null when a price or rate that it needs is missing. */
export interface Valuation {
  melt: Decimal | null;
  cost: Decimal | null;
  gain: Decimal | null;
  gainPercent: Decimal | null;
}

export interface HoldingValuation extends Valuation {
  fineOzt: Decimal;
}

export interface MetalCost {
  metal: Metal;
  pieceCount: number;
  fineOzt: Decimal;
  cost: Decimal | null;
  averageCostPerOzt: Decimal | null;
}

/** The part of a valuation that depends on exchange rates but not on spot prices. */
export interface PortfolioCost {
  currency: Currency;
  metals: MetalCost[];
  cost: Decimal | null;
}

export interface PortfolioValuation extends Valuation {
  metals: (MetalCost & { melt: Decimal | null })[];
}

type ValuedFields = MetalContent & Pick<HoldingFields, 'metal' | 'totalCost' | 'costCurrency'>;

/** A total with an unavailable part is unavailable. Treating the part as zero would understate it. */
export function sumAmounts(amounts: (Decimal | null)[]): Decimal | null {
  return amounts.reduce((sum, amount) => (sum && amount ? sum.plus(amount) : null), new Decimal(0));
}

function createValuation(melt: Decimal | null, cost: Decimal | null): Valuation {
  if (!melt || !cost) return { melt, cost, gain: null, gainPercent: null };
  return { melt, cost, gain: melt.minus(cost), gainPercent: getPercentChange(cost, melt) };
}

export function valueHolding(holding: ValuedFields, currency: Currency, prices: MarketPrices): HoldingValuation {
  const fineOzt = getFineOzt(holding);
  const melt = getMeltValue(holding.metal, fineOzt, currency, prices);
  const cost = convertCurrency(holding.totalCost, holding.costCurrency, currency, prices);
  return { fineOzt, ...createValuation(melt, cost) };
}

export function getPortfolioCost(
  totals: MetalTotals[],
  currency: Currency,
  rates: Pick<MarketPrices, 'fxRates'>,
): PortfolioCost {
  const metals = totals.map(({ metal, pieceCount, fineOzt, costs }) => {
    const cost = sumAmounts(costs.map((entry) => convertCurrency(entry.amount, entry.currency, currency, rates)));
    return { metal, pieceCount, fineOzt: new Decimal(fineOzt), cost, averageCostPerOzt: cost?.div(fineOzt) ?? null };
  });
  return { currency, metals, cost: sumAmounts(metals.map(({ cost }) => cost)) };
}

/** Runs on every price tick. Its cost depends on the number of metals, not on the number of holdings. */
export function valuePortfolio({ currency, metals, cost }: PortfolioCost, prices: MarketPrices): PortfolioValuation {
  const valuedMetals = metals.map((entry) => ({
    ...entry,
    melt: getMeltValue(entry.metal, entry.fineOzt, currency, prices),
  }));
  return { metals: valuedMetals, ...createValuation(sumAmounts(valuedMetals.map(({ melt }) => melt)), cost) };
}
