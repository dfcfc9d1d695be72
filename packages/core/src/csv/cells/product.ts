import type { CatalogProduct } from '../../catalog/catalog';
import type { Metal, ProductForm } from '../../common/metal';

import { CATALOG } from '../../catalog/catalog';
import { METALS } from '../../common/metal';

const METAL_PATTERNS: Record<Metal, RegExp> = {
  gold: /\b(gold(back|barren)?|oro)\b|^(or|x?au)\b/,
  silver: /\b(silver(back)?|silber(barren)?|argent|plata|sterling)\b|^x?ag\b/,
  platinum: /\b(platinum|platine?|platino)\b|^x?pt\b/,
  palladium: /\b(palladium|paladio)\b|^x?pd\b/,
};

/** Finishes and base alloys that are named after a precious metal. */
const IMITATION_PATTERN =
  /\b(gold|silver|platinum|palladium)[ -](plated|clad|filled|tone|layered|washed)|\b(nickel|german) silver|\bnordic gold/g;

const BASE_METAL_PATTERN = /\b(copper|brass|bronze|zinc|plated|clad|replica|copy)\b/i;
/** Names of products that are made in only one metal. The case tells the abbreviation AGE from the word. */
const SINGLE_METAL_PRODUCT_PATTERNS: [Metal, RegExp][] = [
  ['silver', /\b(ases?|smls?|(morgan|peace) dollars?|merc(ury)? dimes?)\b/i],
  ['gold', /(^|\d |oz )(AGE|AGB|GML)s?\b/],
];
const FORM_PATTERNS: [ProductForm, RegExp][] = [
  ['bar', /\b(bars?|ingots?|lingots?|lingotes?)\b|barren\b/],
  ['round', /\brounds?\b/],
  ['coin', /\b(coins?|constitutional|junk|monedas?|pièces?)\b|münzen?\b/],
];

/** The words of a catalog name that people leave out. */
const OPTIONAL_WORDS = new Set(['american', 'us', 'oz', 'g', 'kg', 'leaf', 'on', 'to', ...METALS]);

function getLetterWords(text: string): string[] {
  // Dropping a final "s" on both sides of a comparison makes plurals match. German writes "Krügerrand".
  return (
    text
      .toLowerCase()
      .replaceAll('ü', 'u')
      .replace(/s\b/g, '')
      .match(/[a-z]+/g) ?? []
  );
}

const CATALOG_PHRASES = CATALOG.flatMap((product) =>
  [product.name.replace(/^US /, ''), ...product.aliases].map((phrase) => ({
    product,
    words: getLetterWords(phrase).filter((word) => !OPTIONAL_WORDS.has(word)),
  })),
).filter(({ words }) => words.length > 0);

const CATALOG_WORDS = new Set(CATALOG_PHRASES.flatMap(({ words }) => words));

/** Returns the precious metals that `text` names. Plating does not count. */
export function findMetals(text: string): Metal[] {
  const description = text.toLowerCase().replace(IMITATION_PATTERN, '');
  return METALS.filter((metal) => METAL_PATTERNS[metal].test(description));
}

/** Returns the metal of a row that names none, from its product or else from its section of the sheet. */
export function inferMetal(name: string, sectionMetal: Metal | null): Metal | null {
  if (BASE_METAL_PATTERN.test(name)) return null;
  return SINGLE_METAL_PRODUCT_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? sectionMetal;
}

export function findForm(text: string): ProductForm | null {
  const description = text.toLowerCase();
  return FORM_PATTERNS.find(([, pattern]) => pattern.test(description))?.[0] ?? null;
}

/** Keeps the words of `name` that occur in the catalog. Many names share the result, so it is a good cache key. */
export function getCatalogWords(name: string): string {
  return getLetterWords(name)
    .filter((word) => CATALOG_WORDS.has(word))
    .join(' ');
}

/** Returns the products, of any metal and size, whose name or alias occurs in a `getCatalogWords` result. */
export function findCatalogProducts(catalogWords: string): CatalogProduct[] {
  const nameWords = new Set(catalogWords.split(' '));
  const matches = CATALOG_PHRASES.filter(({ words }) => words.every((word) => nameWords.has(word)));
  return [...new Set(matches.map(({ product }) => product))];
}
