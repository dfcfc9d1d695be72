import { idSchema } from '../common/id';

const LINK_PREFIX = 'fineweight://listing/';

export function createListingLink(listingId: string): string {
  return `${LINK_PREFIX}${listingId}`;
}

/** Returns the listing id, or null when `url` is not a listing link. */
export function parseListingLink(url: string): string | null {
  if (!url.startsWith(LINK_PREFIX)) return null;
  const [listingId] = url.slice(LINK_PREFIX.length).split(/[/?#]/);
  return idSchema.safeParse(listingId).data ?? null;
}
