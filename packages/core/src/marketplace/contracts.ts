import type { CallableContract } from '../common/callable';
import type { ListingPreview } from './listing';
import type { SearchCursor } from './search';

import { z } from 'zod';

import { CURRENCIES } from '../common/currency';
import { idSchema } from '../common/id';
import { marketPricesSchema } from '../markets/prices';
import { listingFieldsSchema } from './listing';
import { searchCriteriaSchema } from './searchCriteria';

const listingIdSchema = z.object({ listingId: idSchema });
const updateListingSchema = listingIdSchema.extend({ fields: listingFieldsSchema });
const createListingSchema = updateListingSchema.extend({ holdingId: idSchema.nullable() });

const searchPositionSchema = z.object({
  id: idSchema,
  createdAt: z.number(),
  priceCents: z.number().nullable(),
  pricePerOzt: z.number().nullable(),
});

const searchListingsSchema = z.object({
  criteria: searchCriteriaSchema,
  /** The rates that the caller displays prices with. They must not change between the pages of one search. */
  fxRates: marketPricesSchema.shape.fxRates,
  cursor: z
    .array(z.union([searchPositionSchema, z.literal('end'), z.null()]))
    .max(CURRENCIES.length + 1)
    .nullable(),
});

export interface SearchListingsResponse {
  items: ListingPreview[];
  nextCursor: SearchCursor | null;
}

export const searchListingsContract: CallableContract<typeof searchListingsSchema, SearchListingsResponse> = {
  name: 'searchListings',
  requestSchema: searchListingsSchema,
};

export interface CreateListingResponse {
  /** False when an earlier request with this `listingId` created the listing. This request then changed nothing. */
  isNew: boolean;
}

export const createListingContract: CallableContract<typeof createListingSchema, CreateListingResponse> = {
  name: 'createListing',
  requestSchema: createListingSchema,
};

export const updateListingContract: CallableContract<typeof updateListingSchema, null> = {
  name: 'updateListing',
  requestSchema: updateListingSchema,
};

export const markListingSoldContract: CallableContract<typeof listingIdSchema, null> = {
  name: 'markListingSold',
  requestSchema: listingIdSchema,
};

export const deleteListingContract: CallableContract<typeof listingIdSchema, null> = {
  name: 'deleteListing',
  requestSchema: listingIdSchema,
};
