import type { Currency } from '../common/currency';
import type { EpochMs } from '../common/time';
import type { ListingSummary } from '../marketplace/listing';
import type { MarketPrices } from '../markets/prices';
import type { IdentifiedItem } from './identifiedItem';

import { AppError } from '../common/appError';
import { Decimal } from '../common/decimal';
import { METALS, PRODUCT_FORMS } from '../common/metal';
import { getSearchWords } from '../common/searchText';
import { getFineOzt } from '../common/weight';
import { valueListing } from '../marketplace/premium';
import { getSpotPerOzt } from '../markets/prices';

const MAX_COMPARABLES = 5;
const COMPARABLE_WEIGHT_TOLERANCE = '0.05';

/** Words that sellers often leave out of a title, or that the metal and form filters already cover. */
const GENERIC_WORDS = new Set<string>([...METALS, ...PRODUCT_FORMS, 'american', 'canadian', 'us', 'oz', 'g', 'kg']);

export interface PremiumEstimate {
  quantity: number;
  lowPremiumPercent: number;
  highPremiumPercent: number;
}

/** Amounts are in `currency`, for the whole lot, at the spot price quoted at `spotAsOf`. */
export interface PriceRange extends PremiumEstimate {
  currency: Currency;
  spotPerOzt: string;
  spotAsOf: EpochMs;
  fineOzt: string;
  meltValue: string;
  lowPrice: string;
  highPrice: string;
}

export interface ComparableListing extends Pick<ListingSummary, 'id' | 'title' | 'quantity' | 'photoUrl'> {
  unitPrice: string;
  premiumPercent: string;
}

/** Throws `priceUnavailable` when the spot price or an exchange rate is missing. */
export function getPriceRange(
  item: IdentifiedItem,
  { quantity, lowPremiumPercent, highPremiumPercent }: PremiumEstimate,
  currency: Currency,
  prices: MarketPrices,
): PriceRange {
  const spotPrice = prices.spotPrices[item.metal];
  const spotPerOzt = getSpotPerOzt(item.metal, currency, prices);
  if (!spotPrice || !spotPerOzt) throw new AppError('priceUnavailable', `No ${item.metal} price in ${currency}.`);

  const fineOzt = getFineOzt({ ...item, quantity });
  const meltValue = fineOzt.times(spotPerOzt);
  const addPremium = (percent: number): string => meltValue.times(new Decimal(percent).div(100).plus(1)).toString();
  return {
    quantity,
    lowPremiumPercent,
    highPremiumPercent,
    currency,
    spotPerOzt: spotPerOzt.toString(),
    spotAsOf: spotPrice.asOf,
    fineOzt: fineOzt.toString(),
    meltValue: meltValue.toString(),
    lowPrice: addPremium(lowPremiumPercent),
    highPrice: addPremium(highPremiumPercent),
  };
}

/** The first distinctive word of an item's name, such as "eagle". It is empty for a generic bar or round. */
export function getComparableSearchText(name: string): string {
  return getSearchWords(name).find((word) => !GENERIC_WORDS.has(word) && !/\d/.test(word)) ?? '';
}

/** Keeps the priced listings whose pieces hold about as much metal as the item. */
export function selectComparables(
  item: IdentifiedItem,
  listings: ListingSummary[],
  currency: Currency,
  prices: MarketPrices,
): ComparableListing[] {
  const itemFineOzt = getFineOzt({ ...item, quantity: 1 });
  return listings
    .flatMap((listing) => {
      const { id, title, quantity, photoUrl } = listing;
      const { fineOzt, price, premiumPercent } = valueListing(listing, currency, prices);
      const isSameSize = fineOzt.div(quantity).div(itemFineOzt).minus(1).abs().lte(COMPARABLE_WEIGHT_TOLERANCE);
      if (!isSameSize || !price || !premiumPercent) return [];
      const unitPrice = price.div(quantity).toString();
      return [{ id, title, quantity, photoUrl, unitPrice, premiumPercent: premiumPercent.toString() }];
    })
    .slice(0, MAX_COMPARABLES);
}
