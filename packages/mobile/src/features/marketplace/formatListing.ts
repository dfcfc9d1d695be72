import type { Currency } from '@fineweight/core/common/currency';
import type { ListingSummary, ListingType } from '@fineweight/core/marketplace/listing';
import type { MarketPrices } from '@fineweight/core/markets/prices';

import { convertCurrency } from '@fineweight/core/markets/prices';
import { formatMoney } from '../../ui/formatNumber';

export const UNAVAILABLE_LISTING_TEXT = 'No longer available';

export const LISTING_TYPE_LABELS: Record<ListingType, string> = {
  sale: 'For sale',
  trade: 'For trade',
  both: 'For sale or trade',
};

/** Returns the price in `currency`, marked when it is converted. Without a rate it stays in the seller's currency. */
export function formatListingPrice(
  listing: Pick<ListingSummary, 'askPrice' | 'currency'>,
  currency: Currency,
  prices: MarketPrices,
): string {
  if (listing.askPrice === null) return 'Trade';
  const price = convertCurrency(listing.askPrice, listing.currency, currency, prices);
  if (!price || listing.currency === currency) return formatMoney(listing.askPrice, listing.currency);
  return `≈${formatMoney(price, currency)}`;
}
