import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { positiveDecimalStringSchema } from '../common/decimal';
import { metalSchema, productFormSchema } from '../common/metal';
import { metalContentSchema } from '../common/weight';
import { photoUrlSchema } from '../photos/photoUrl';

export const LISTINGS_PATH = 'listings';
export const MAX_LISTING_PHOTOS = 8;
export const MAX_TITLE_LENGTH = 80;

export const LISTING_TYPES = ['sale', 'trade', 'both'] as const;
export type ListingType = (typeof LISTING_TYPES)[number];

/** `hidden` awaits a moderator and can become `active` again. `sold` and `removed` are final. */
export type ListingStatus = 'active' | 'sold' | 'removed' | 'hidden';

/** Why a listing is `hidden` (reports, suspension) or `removed` (seller, moderator). */
export type ListingStatusReason = 'reports' | 'suspension' | 'seller' | 'moderator';

export const priceSchema = positiveDecimalStringSchema.regex(/^\d+(\.\d{1,2})?$/, 'Use at most two decimal places.');

export const listingFieldsShape = {
  title: z
    .string()
    .trim()
    .min(3, 'Use at least 3 characters.')
    .max(MAX_TITLE_LENGTH, `Use at most ${MAX_TITLE_LENGTH} characters.`),
  metal: metalSchema,
  form: productFormSchema,
  ...metalContentSchema.shape,
  type: z.enum(LISTING_TYPES),
  /** The price of the whole lot. Null exactly when `type` is `trade`. */
  askPrice: priceSchema.nullable(),
  currency: currencySchema,
  description: z.string().trim().max(2000, 'Use at most 2,000 characters.'),
  photoUrls: z.array(photoUrlSchema).min(1).max(MAX_LISTING_PHOTOS),
};

export const listingFieldsSchema = z
  .object(listingFieldsShape)
  .refine(({ type, askPrice }) => (type === 'trade') === (askPrice === null), {
    path: ['askPrice'],
    error: 'askPrice must be null exactly when type is trade.',
  });

/** The fields that the seller edits. */
export type ListingFields = z.infer<typeof listingFieldsSchema>;

/** A copy of the seller's public fields, so that a card costs one read. The server keeps it current. */
export interface ListingSeller {
  displayName: string;
  isVerifiedDealer: boolean;
}

/** The derived fields that search queries filter and sort by. Both prices are in the listing's currency. */
export interface ListingSearchFields {
  searchPrefixes: string[];
  priceCents: number | null;
  pricePerOzt: number | null;
}

export interface Listing extends ListingFields, ListingSearchFields {
  id: string;
  sellerId: string;
  seller: ListingSeller;
  status: ListingStatus;
  statusReason: ListingStatusReason | null;
  /** The accepted offer that reserves this listing until its deal is confirmed or canceled. */
  acceptedOfferId: string | null;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

/** The copy that other documents keep, because a removed listing is unreadable to them. It holds no name. */
export interface ListingSummary extends Omit<ListingFields, 'description' | 'photoUrls'> {
  id: string;
  sellerId: string;
  photoUrl: string | null;
}

/** Everything that a card shows. */
export type ListingPreview = ListingSummary & Pick<Listing, 'seller' | 'status' | 'acceptedOfferId'>;

/** The holding that a listing was made from. Only the seller can read it. */
export interface ListingSource {
  listingId: string;
  holdingId: string;
}

export function getListingPath(listingId: string): DocumentPath<Listing> {
  return `${LISTINGS_PATH}/${listingId}`;
}

export function getListingSourcePath(uid: string, listingId: string): DocumentPath<ListingSource> {
  return `users/${uid}/listingSources/${listingId}`;
}

export function toListingSummary(listing: Listing): ListingSummary {
  const { id, sellerId, title, metal, form, quantity, unitWeight, weightUnit, purity, type, askPrice, currency } =
    listing;
  const content = { quantity, unitWeight, weightUnit, purity };
  return {
    id,
    sellerId,
    title,
    metal,
    form,
    ...content,
    type,
    askPrice,
    currency,
    photoUrl: listing.photoUrls[0] ?? null,
  };
}

export function toListingPreview(listing: Listing): ListingPreview {
  const { seller, status, acceptedOfferId } = listing;
  return { ...toListingSummary(listing), seller, status, acceptedOfferId };
}
