import type { CatalogProduct } from '../catalog/catalog';
import type { ListingFields, ListingSearchFields } from './listing';

import { CATALOG, getPieceFineOzt } from '../catalog/catalog';
import { Decimal } from '../common/decimal';
import { METALS, PRODUCT_FORMS } from '../common/metal';
import { getSearchWords } from '../common/searchText';
import { getFineOzt } from '../common/weight';

const FINE_WEIGHT_TOLERANCE = '0.02';

/** Words that a large share of all listings has. */
const COMMON_WORDS: string[] = [...METALS, ...PRODUCT_FORMS, 'american'];

/** A size, a fraction or a range of years in a catalog name, as in "Gold Panda 1 oz (1982-2015)". */
const QUALIFIER_PATTERN = /[\d/]+ (oz|kg|g)\b|\d+\/\d+|\(.*\)/g;

/** A round's aliases name different designs, not the same product, so rounds are left out. */
const PRODUCT_NAMES = CATALOG.filter(({ form }) => form !== 'round').map((product) => ({
  product,
  phrases: [product.name, ...product.aliases].map((name) => getSearchWords(name.replace(QUALIFIER_PATTERN, ''))),
}));

/** "eagles" becomes "eagle". Numbers and short words are unchanged. */
export function toSingular(word: string): string {
  return word.length > 3 ? word.replace(/([^s])s$/, '$1') : word;
}

function hasProductWeight(listing: ListingFields, product: CatalogProduct): boolean {
  const pieceFineOzt = getFineOzt({ ...listing, quantity: 1 });
  return pieceFineOzt.div(getPieceFineOzt(product)).minus(1).abs().lte(FINE_WEIGHT_TOLERANCE);
}

/**
 * Returns the other names of the catalog products that the listing's title names. A coin's name counts when it
 * appears verbatim. Scattered words also need the product's weight: a "Gold Double Eagle" is not a "Gold Eagle".
 */
function getAliasWords(listing: ListingFields): string[] {
  const titleWords = getSearchWords(listing.title).map(toSingular);
  const knownWords = [...titleWords, listing.metal, listing.form];

  function isNamedBy(product: CatalogProduct, phrase: string[]): boolean {
    const words = phrase.map(toSingular);
    if (!words.every((word) => knownWords.includes(word))) return false;
    const isVerbatim = ` ${titleWords.join(' ')} `.includes(` ${words.join(' ')} `);
    return (isVerbatim && product.form === 'coin') || hasProductWeight(listing, product);
  }

  return PRODUCT_NAMES.filter(({ product }) => product.metal === listing.metal && product.form === listing.form)
    .filter(({ product, phrases }) => phrases.some((phrase) => isNamedBy(product, phrase)))
    .flatMap(({ phrases }) => phrases.flat())
    .filter((word) => !/\d/.test(word));
}

/** Returns the words that find a listing: its title, metal and form, and the catalog's other names for it. */
export function getListingWords(listing: ListingFields): string[] {
  return [...new Set([...getSearchWords(listing.title), listing.metal, listing.form, ...getAliasWords(listing)])];
}

/** Returns the words of a search, in the singular, so that "eagles" finds an "Eagle". */
export function getQueryWords(text: string): string[] {
  return [...new Set(getSearchWords(text).map(toSingular))];
}

/** Firestore can match one word per query. Returns the one likely to match the fewest listings, if there is any. */
export function selectIndexWord(words: string[]): string | undefined {
  const getRank = (word: string): number => (COMMON_WORDS.includes(word) ? 0 : word.length);
  return [...words].sort((a, b) => getRank(b) - getRank(a))[0];
}

export function hasAllWords({ searchPrefixes }: Pick<ListingSearchFields, 'searchPrefixes'>, words: string[]): boolean {
  return words.every((word) => searchPrefixes.includes(word));
}

/** Splits by code point, because half of a surrogate pair is not valid in a Firestore string. */
function getPrefixes(word: string): string[] {
  return [...word].map((_, index, characters) => characters.slice(0, index + 1).join(''));
}

export function createSearchFields(listing: ListingFields): ListingSearchFields {
  const price = listing.askPrice === null ? null : new Decimal(listing.askPrice);
  return {
    searchPrefixes: [...new Set(getListingWords(listing).flatMap(getPrefixes))],
    priceCents: price && price.times(100).toNumber(),
    pricePerOzt: price && price.div(getFineOzt(listing)).toNumber(),
  };
}
