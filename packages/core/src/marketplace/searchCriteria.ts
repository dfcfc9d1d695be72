import type { DecimalSeparator } from '../common/decimalInput';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { Decimal, decimalStringSchema } from '../common/decimal';
import { allowBlankInput, createDecimalInputSchema } from '../common/decimalInput';
import { metalSchema, productFormSchema } from '../common/metal';

export const LISTING_SORTS = ['newest', 'priceAscending', 'priceDescending', 'lowestPremium'] as const;
export type ListingSort = (typeof LISTING_SORTS)[number];

const filtersShape = {
  form: productFormSchema.nullable(),
  /** A listing of type `both` matches either value. */
  type: z.enum(['sale', 'trade']).nullable(),
  minPrice: decimalStringSchema.nullable(),
  maxPrice: decimalStringSchema.nullable(),
};

/** A null filter matches every listing. */
export const searchCriteriaSchema = z
  .object({
    text: z.string().max(100),
    metal: metalSchema.nullable(),
    ...filtersShape,
    /** The currency of `minPrice` and `maxPrice`. */
    currency: currencySchema,
    sort: z.enum(LISTING_SORTS),
  })
  .refine(({ sort, metal }) => sort !== 'lowestPremium' || metal !== null, 'Sorting by premium requires a metal.');

export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;

export const DEFAULT_SEARCH_CRITERIA: SearchCriteria = {
  text: '',
  metal: null,
  form: null,
  type: null,
  minPrice: null,
  maxPrice: null,
  currency: 'USD',
  sort: 'newest',
};

export function hasPriceRange({ minPrice, maxPrice }: Pick<SearchCriteria, 'minPrice' | 'maxPrice'>): boolean {
  return minPrice !== null || maxPrice !== null;
}

/** The criteria of the filter form. */
export type SearchFilters = Pick<SearchCriteria, keyof typeof filtersShape>;

export type FilterFormValues = Pick<SearchFilters, 'form' | 'type'> & { minPrice: string; maxPrice: string };

export const NO_SEARCH_FILTERS: SearchFilters = { form: null, type: null, minPrice: null, maxPrice: null };

export function createFilterFormSchema(separator: DecimalSeparator): z.ZodType<SearchFilters, FilterFormValues> {
  const boundSchema = allowBlankInput(createDecimalInputSchema('money', separator).pipe(decimalStringSchema));
  const orderedSchema = z
    .object(filtersShape)
    .refine(({ minPrice, maxPrice }) => minPrice === null || maxPrice === null || new Decimal(minPrice).lte(maxPrice), {
      path: ['maxPrice'],
      error: 'Enter at least the minimum.',
    });
  return z.object({ ...filtersShape, minPrice: boundSchema, maxPrice: boundSchema }).pipe(orderedSchema);
}
