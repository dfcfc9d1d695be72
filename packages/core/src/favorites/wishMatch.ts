import type { Listing } from '../marketplace/listing';
import type { MarketPrices } from '../markets/prices';
import type { WishFields } from './wishItem';

import { getListingWords, getQueryWords, hasAllWords, selectIndexWord } from '../marketplace/searchWords';
import { convertCurrency } from '../markets/prices';

/** Words of a description that say nothing about the piece, as in "Looking for Morgans, any year". */
const STOP_WORDS = getQueryWords('a an and any condition date for i in looking of or some the want wanted with year');

function getWishWords(description: string): string[] {
  return getQueryWords(description).filter((word) => !STOP_WORDS.includes(word));
}

export function getWishIndexWord(description: string): string {
  return selectIndexWord(getWishWords(description)) ?? '';
}

/** Words match as prefixes, as in a search. Numbers must be equal, so that "1 oz" does not match "10 oz". */
function matchesDescription(listing: Listing, description: string): boolean {
  const wishWords = getWishWords(description);
  if (!hasAllWords(listing, wishWords)) return false;
  const listingWords = getListingWords(listing);
  return wishWords.filter((word) => /^\d/.test(word)).every((number) => listingWords.includes(number));
}

/** A wish with a maximum price matches only a listing whose price is known to be within it. */
export function matchesWish(listing: Listing, wish: WishFields, rates: Pick<MarketPrices, 'fxRates'>): boolean {
  if (listing.metal !== wish.metal || listing.form !== wish.form) return false;
  if (!matchesDescription(listing, wish.description)) return false;
  if (wish.maxPrice === null) return true;
  if (listing.askPrice === null) return false;
  return convertCurrency(listing.askPrice, listing.currency, wish.currency, rates)?.lte(wish.maxPrice) ?? false;
}
