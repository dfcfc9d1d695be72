import type { CurrencyMark } from './cells/money';
import type { SheetUnit } from './cells/weight';

import { parseCurrencyMark } from './cells/money';
import { parseWeightUnit } from './cells/weight';

/** Header spellings without units, currencies, accents or punctuation. An earlier spelling beats a later one. */
const HEADER_SYNONYMS = {
  name: 'name|item name|product name|coin name|title|item|product|description|item description|coin|coin or bar|coin per bar|piece|asset|bezeichnung|artikel|produkt|nom|nombre',
  metal:
    'metal|metal type|type of metal|precious metal|material|gold or silver|gold per silver|silver per gold|metall|edelmetall',
  composition: 'composition|alloy',
  form: 'form|product type|item type|type|format|shape|category|kind|art|typ',
  year: 'gregorian year|year|mint year|year minted|yr|jahr|jahrgang|annee|ano',
  mint: 'mint|manufacturer|refiner|refinery|maker|brand|hersteller',
  quantity:
    'quantity|qty|count|pieces|pcs|units|number of pieces|no of pieces|number of coins|number of items|number owned|quantity owned|qty owned|anzahl|menge|stuck|stuckzahl|quantite|cantidad',
  unitWeight:
    'unit weight|weight each|weight per unit|weight per piece|weight per item|weight per coin|item weight|piece weight|gross weight|weight|wt|mass|size|gewicht|poids|peso',
  totalWeight: 'total weight|total gross weight|total wt|weight total|gesamtgewicht',
  fineWeight:
    'fine weight|weight fine|pure weight|asw|agw|apw|actual silver weight|actual gold weight|metal content|feingewicht',
  weightUnit: 'weight unit|unit of weight|unit|uom|unit of measure|einheit|unite',
  purity: 'purity|fineness|millesimal fineness|karat|karats|carat|fine|feinheit|feingehalt|reinheit|purete|pureza',
  totalCost:
    'total cost|total price|total paid|total purchase price|total spent|cost total|price total|cost basis|line total|total price paid|price paid total|gesamtpreis|kaufpreis gesamt|preis gesamt|gesamtkosten|prix total|total',
  unitCost:
    'unit cost|unit price|price each|cost each|paid each|each|price ea|cost ea|price per unit|cost per unit|price per piece|cost per piece|price per item|cost per item|price per coin|cost per coin|price paid each|purchase price each|purchase price per unit|stuckpreis|einzelpreis|prix unitaire',
  cost: 'purchase price|buying price|buy price|price paid|purchase cost|acquisition cost|amount paid|cost|paid|price|spent|kaufpreis|preis|prix|precio',
  currency: 'cost currency|purchase currency|currency|currency code|ccy|wahrung|devise|moneda',
  purchasedAt:
    'purchase date|date purchased|date of purchase|purchased at|purchased on|purchased|acquisition date|date acquired|acquired|date bought|bought on|bought|buy date|order date|date|kaufdatum|datum|fecha',
  notes: 'notes|note|comments|comment|private comment|remarks|memo|notizen|bemerkung',
  disposition: 'disposition type|disposition|sold|date sold|sold date|sale date|status',
};

/** `cost` is a price that may be for one piece or for the row. */
export type ColumnField = keyof typeof HEADER_SYNONYMS;

/** The index of the column that holds each field. */
export type ColumnMapping = Partial<Record<ColumnField, number>>;

export const WEIGHT_FIELDS = ['unitWeight', 'totalWeight', 'fineWeight'] as const;
export const COST_FIELDS = ['totalCost', 'unitCost', 'cost'] as const;

export interface ColumnHeader {
  /** The header without its unit and currency, in the form of `HEADER_SYNONYMS`. */
  phrase: string;
  unit: SheetUnit | null;
  currencyMark: CurrencyMark | null;
}

interface HeaderMatch {
  field: ColumnField;
  /** The index of the matching synonym. */
  rank: number;
}

const VALUATION_PATTERN = /current|today|now|spot|melt|market|retail|sale|sell|sold/i;
const FILLER_WORDS = new Set(['in', 'troy', 't']);

const SYNONYM_MATCHES = new Map(
  Object.entries(HEADER_SYNONYMS).flatMap(([field, synonyms]) =>
    synonyms.split('|').map((synonym, rank) => [synonym.replaceAll(' ', ''), { field: field as ColumnField, rank }]),
  ),
);

export function parseHeader(text: string): ColumnHeader {
  const spelling = text
    .replace(/([a-z])([A-Z])(?=[a-z]|[A-Z]{2})/g, '$1 $2')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/^#(?= o[fw])|#$/, ' number ')
    .replaceAll('/', ' per ');
  const header: ColumnHeader = { phrase: '', unit: null, currencyMark: null };
  for (const word of spelling.match(/\b[a-z]{1,3}\$|[a-z0-9]+|[$€£¥₹]/g) ?? []) {
    const unit = parseWeightUnit(word);
    const currencyMark = parseCurrencyMark(word);
    if (unit) header.unit = unit;
    else if (!currencyMark) header.phrase += FILLER_WORDS.has(word) ? '' : word;
    else if (!header.currencyMark || header.currencyMark === 'dollar') header.currencyMark = currencyMark;
  }
  return header;
}

function matchHeader({ phrase, unit }: ColumnHeader): HeaderMatch | undefined {
  if (!unit) return SYNONYM_MATCHES.get(phrase);
  // With a unit, "Total (oz)" and "Grams each" are weights, and "Price (oz)" is not a cost.
  const candidates = [phrase, `${phrase}weight`, `weight${phrase}`].map((synonym) => SYNONYM_MATCHES.get(synonym));
  return candidates.find((candidate) => WEIGHT_FIELDS.some((field) => field === candidate?.field));
}

/** A remark in parentheses, as in "Date (d/m/y)", is ignored unless it makes the column a valuation or a sale. */
function matchHeaderText(text: string): HeaderMatch | undefined {
  const header = parseHeader(text);
  const match = matchHeader(header);
  if (match || !text.includes('(') || VALUATION_PATTERN.test(text)) return match;
  return matchHeader({ ...header, phrase: parseHeader(text.replace(/\(.*\)/, '')).phrase });
}

/** Maps each field to the column whose header names it best. */
export function detectColumns(headerCells: readonly string[]): ColumnMapping {
  const mapping: ColumnMapping = {};
  const bestRanks: Partial<Record<ColumnField, number>> = {};
  headerCells.forEach((cell, columnIndex) => {
    const match = matchHeaderText(cell);
    if (!match || match.rank >= (bestRanks[match.field] ?? Infinity)) return;
    bestRanks[match.field] = match.rank;
    mapping[match.field] = columnIndex;
  });
  return mapping;
}

export function getColumnField(mapping: ColumnMapping, columnIndex: number): ColumnField | null {
  return (Object.keys(mapping) as ColumnField[]).find((field) => mapping[field] === columnIndex) ?? null;
}

/** Gives a column a new field, or none. The column that had the field loses it. */
export function assignColumn(mapping: ColumnMapping, columnIndex: number, field: ColumnField | null): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}
