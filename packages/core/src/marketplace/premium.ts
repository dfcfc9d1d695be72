import type { Currency } from '../common/currency';
import type { Decimal } from '../common/decimal';
import type { MetalContent } from '../common/weight';
import type { MarketPrices } from '../markets/prices';
import type { ListingFields } from './listing';

import { getPercentChange } from '../common/decimal';
import { getFineOzt } from '../common/weight';
import { convertCurrency, getMeltValue } from '../markets/prices';

export const SUSPICIOUS_DISCOUNT_PERCENT = 10;

export type PricedLot = MetalContent & Pick<ListingFields, 'metal' | 'askPrice' | 'currency'>;

/** Amounts in the viewer's currency. A figure is null without a price, a spot price or a rate that it needs. */
export interface ListingValuation {
  fineOzt: Decimal;
  price: Decimal | null;
  melt: Decimal | null;
  premiumPercent: Decimal | null;
}

/** Returns (askPrice − melt) / melt × 100. It is the same in every viewer's currency. */
export function getPremiumPercent(lot: PricedLot, prices: MarketPrices): Decimal | null {
  const price = lot.askPrice === null ? null : convertCurrency(lot.askPrice, lot.currency, 'USD', prices);
  const melt = getMeltValue(lot.metal, getFineOzt(lot), 'USD', prices);
  return price && melt && getPercentChange(melt, price);
}

export function valueListing(lot: PricedLot, currency: Currency, prices: MarketPrices): ListingValuation {
  const fineOzt = getFineOzt(lot);
  return {
    fineOzt,
    price: lot.askPrice === null ? null : convertCurrency(lot.askPrice, lot.currency, currency, prices),
    melt: getMeltValue(lot.metal, fineOzt, currency, prices),
    premiumPercent: getPremiumPercent(lot, prices),
  };
}

/** Any dealer pays close to melt, so a price far below it is the usual sign of a fake. */
export function isSuspiciouslyCheap(premiumPercent: Decimal | null): boolean {
  return premiumPercent?.lt(-SUSPICIOUS_DISCOUNT_PERCENT) ?? false;
}
