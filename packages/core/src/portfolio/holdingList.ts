import type { Metal, ProductForm } from '../common/metal';
import type { MarketPrices } from '../markets/prices';
import type { Holding } from './holding';

import { CURRENCIES } from '../common/currency';
import { METAL_LABELS, METALS } from '../common/metal';
import { getSearchWords, matchesWordPrefixes } from '../common/searchText';
import { getFineOzt, WEIGHT_UNITS } from '../common/weight';
import { convertCurrency, getSpotPerOzt } from '../markets/prices';

export type HoldingSort = 'newest' | 'value' | 'gain' | 'fineWeight' | 'name';

export interface HoldingFilter {
  metal: Metal | null;
  form: ProductForm | null;
  searchText: string;
}

const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

// Holdings are immutable, so each one is split into words once rather than on every keystroke.
const searchWordsCache = new WeakMap<Holding, string[]>();

function getHoldingWords(holding: Holding): string[] {
  const { name, mint, year, metal, notes } = holding;
  const words =
    searchWordsCache.get(holding) ?? getSearchWords([name, mint, year, METAL_LABELS[metal], notes].join(' '));
  searchWordsCache.set(holding, words);
  return words;
}

export function filterHoldings<Item extends Holding>(
  holdings: readonly Item[],
  { metal, form, searchText }: HoldingFilter,
): Item[] {
  const queryWords = getSearchWords(searchText);
  return holdings.filter(
    (holding) =>
      (!metal || holding.metal === metal) &&
      (!form || holding.form === form) &&
      (queryWords.length === 0 || matchesWordPrefixes(getHoldingWords(holding), queryWords)),
  );
}

function createLookup<Key extends string>(
  keys: readonly Key[],
  getValue: (key: Key) => number | undefined,
): Record<Key, number> {
  return Object.fromEntries(keys.map((key) => [key, getValue(key) ?? NaN])) as Record<Key, number>;
}

/** Sort keys are floats: they order rows and are never displayed. An unavailable figure is NaN. */
function createSortKeyGetter(sort: Exclude<HoldingSort, 'name'>, prices: MarketPrices): (holding: Holding) => number {
  const oztPerUnit = createLookup(WEIGHT_UNITS, (weightUnit) =>
    getFineOzt({ quantity: 1, unitWeight: '1', weightUnit, purity: '1' }).toNumber(),
  );
  const spotUsd = createLookup(METALS, (metal) => getSpotPerOzt(metal, 'USD', prices)?.toNumber());
  const usdPerUnit = createLookup(CURRENCIES, (currency) => convertCurrency('1', currency, 'USD', prices)?.toNumber());

  return (holding) => {
    if (sort === 'newest') return holding.createdAt;
    const fineOzt =
      holding.quantity * Number(holding.unitWeight) * Number(holding.purity) * oztPerUnit[holding.weightUnit];
    if (sort === 'fineWeight') return fineOzt;
    const meltUsd = fineOzt * spotUsd[holding.metal];
    return sort === 'value' ? meltUsd : meltUsd / (Number(holding.totalCost) * usdPerUnit[holding.costCurrency]);
  };
}

/** Sorts by name ascending, or by a figure descending with the unavailable ones last. */
export function sortHoldings<Item extends Holding>(
  holdings: readonly Item[],
  sort: HoldingSort,
  prices: MarketPrices,
): Item[] {
  if (sort === 'name') return [...holdings].sort((a, b) => nameCollator.compare(a.name, b.name));
  const getSortKey = createSortKeyGetter(sort, prices);
  return holdings
    .map((holding) => {
      const sortKey = getSortKey(holding);
      return { holding, sortKey: Number.isFinite(sortKey) ? sortKey : -1 };
    })
    .sort((a, b) => b.sortKey - a.sortKey)
    .map(({ holding }) => holding);
}
