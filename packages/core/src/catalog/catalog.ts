import type { Metal, ProductForm } from '../common/metal';
import type { MetalContent } from '../common/weight';

import { Decimal } from '../common/decimal';
import { getSearchWords, matchesWordPrefixes } from '../common/searchText';
import { convertToOzt, getFineOzt } from '../common/weight';
import products from './products.json' with { type: 'json' };

export interface CatalogProduct {
  id: string;
  name: string;
  aliases: string[];
  metal: Metal;
  form: ProductForm;
  mint: string | null;
  firstYear: number | null;
  lastYear: number | null;
  grossWeightGrams: string;
  purity: string;
  diameterMm: string | null;
  thicknessMm: string | null;
  /** The dealers and catalogs that the figures were checked against. Empty when they are unconfirmed. */
  sources: string[];
}

/** The gross weight and purity of one piece. */
export type PieceContent = Omit<MetalContent, 'quantity'>;

export const CATALOG = products as CatalogProduct[];

const MIN_NOMINAL_WEIGHT_PURITY = '0.999';
const NOMINAL_WEIGHT_PATTERN = /(\d+)(?:\/(\d+))? (oz|kg)/;
const FINE_WEIGHT_TOLERANCE = '0.005';

const SEARCH_ENTRIES = CATALOG.map((product) => ({
  product,
  words: getSearchWords([product.name, ...product.aliases, product.metal].join(' ')),
  aliasPhrases: product.aliases.map((alias) => getSearchWords(alias).join(' ')),
}));

/** Returns the products whose name and aliases match every word of `query`. An exact alias ranks first. */
export function searchCatalog(query: string): CatalogProduct[] {
  const queryWords = getSearchWords(query);
  if (queryWords.length === 0) return [];
  const phrase = queryWords.join(' ');
  return SEARCH_ENTRIES.filter(({ words }) => matchesWordPrefixes(words, queryWords))
    .sort((a, b) => Number(b.aliasPhrases.includes(phrase)) - Number(a.aliasPhrases.includes(phrase)))
    .map(({ product }) => product);
}

/**
 * Returns the figures that fill a form. The weight is gross. The nominal weight in the name is used only for
 * pure metal: a "1 oz" Krugerrand weighs 33.93 g, and 1 ozt at 0.9167 would apply the purity twice.
 */
export function getPieceContent({ name, grossWeightGrams, purity }: CatalogProduct): PieceContent {
  const [, numerator, denominator = '1', unit] = NOMINAL_WEIGHT_PATTERN.exec(name) ?? [];
  if (!numerator || new Decimal(purity).lt(MIN_NOMINAL_WEIGHT_PURITY)) {
    return { unitWeight: grossWeightGrams, weightUnit: 'g', purity };
  }
  return {
    unitWeight: new Decimal(numerator).div(denominator).toString(),
    weightUnit: unit === 'kg' ? 'kg' : 'ozt',
    purity,
  };
}

export function getPieceFineOzt(product: CatalogProduct): Decimal {
  return getFineOzt({ quantity: 1, ...getPieceContent(product) });
}

/** True when `nameWords` contains every word of one of the product's aliases. The size is judged by weight. */
function containsAlias(nameWords: string[], aliasPhrases: string[]): boolean {
  return aliasPhrases.some((phrase) => {
    const wordsWithoutFraction = phrase.split(' ').filter((word) => !word.includes('/'));
    return matchesWordPrefixes(nameWords, wordsWithoutFraction);
  });
}

/** The product's name without its size or years, such as "gold eagle", and its aliases. */
function getNamePhrases({ product, aliasPhrases }: (typeof SEARCH_ENTRIES)[number]): string[] {
  const baseName = product.name.replace(/ [\d/]+ oz.*/, '').replace(/^(American|Gold) /, '');
  return [getSearchWords(baseName).join(' '), ...aliasPhrases];
}

/**
 * Finds the alloy product that `name` refers to when the typed weight is that product's fine weight and the
 * typed purity would reduce it a second time.
 */
export function findFineWeightMistake(name: string, metal: Metal, piece: PieceContent): CatalogProduct | null {
  if (new Decimal(piece.purity).gte(MIN_NOMINAL_WEIGHT_PURITY)) return null;
  const nameWords = getSearchWords(name);
  const typedOzt = convertToOzt(new Decimal(piece.unitWeight), piece.weightUnit);
  const match = SEARCH_ENTRIES.find((entry) => {
    const { product } = entry;
    if (product.metal !== metal || new Decimal(product.purity).gte(MIN_NOMINAL_WEIGHT_PURITY)) return false;
    return (
      containsAlias(nameWords, getNamePhrases(entry)) &&
      typedOzt.div(getPieceFineOzt(product)).minus(1).abs().lte(FINE_WEIGHT_TOLERANCE)
    );
  });
  return match?.product ?? null;
}
