import type { WishItem } from '@fineweight/core/favorites/wishItem';
import type { Listing } from '@fineweight/core/marketplace/listing';

import { onDocumentCreated } from 'firebase-functions/firestore';

import { createWishCandidatesQuery, MAX_INDEX_WORDS_PER_QUERY } from '@fineweight/core/favorites/queries';
import { matchesWish } from '@fineweight/core/favorites/wishMatch';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { runQuery } from '../common/buildQuery';
import { readDocument } from '../common/firebase';
import { readMarketPrices } from '../markets/readMarketPrices';
import { canContact } from '../messages/blocks';
import { sendNotification } from '../notifications/sendNotification';

/** Yields pages of the wishes that share the listing's metal and form, and one of its words or no word at all. */
async function* readCandidateWishes(listing: Listing): AsyncGenerator<WishItem[]> {
  const indexWords = ['', ...listing.searchPrefixes];
  for (let start = 0; start < indexWords.length; start += MAX_INDEX_WORDS_PER_QUERY) {
    const wordBatch = indexWords.slice(start, start + MAX_INDEX_WORDS_PER_QUERY);
    let lastWish: WishItem | undefined;
    do {
      const query = createWishCandidatesQuery(listing, wordBatch, lastWish);
      const wishes = await runQuery(query);
      yield wishes;
      lastWish = wishes[query.limit - 1];
    } while (lastWish);
  }
}

async function notifyWishOwner(uid: string, listing: Listing): Promise<void> {
  if (uid === listing.sellerId || !(await canContact(listing.sellerId, uid))) return;
  await sendNotification(uid, {
    // One id per listing makes one notification, however many wishes match and however often this runs.
    id: `wishMatch_${listing.id}`,
    category: 'wishMatches',
    title: 'A match for your wish list',
    body: listing.title,
    link: { route: 'ListingDetail', params: { listingId: listing.id } },
    senderUid: listing.sellerId,
  });
}

export async function notifyWishMatches(listingId: string): Promise<void> {
  const listing = await readDocument(getListingPath(listingId));
  if (listing?.status !== 'active') return;
  const prices = await readMarketPrices();
  for await (const wishes of readCandidateWishes(listing)) {
    const uids = new Set(wishes.filter((wish) => matchesWish(listing, wish, prices)).map(({ userId }) => userId));
    await Promise.all([...uids].map((uid) => notifyWishOwner(uid, listing)));
  }
}

/** A trigger, so that publishing does not wait for the notifications and a failed run is retried. */
export const notifyWishMatchesOnListingCreate = onDocumentCreated(
  { document: 'listings/{listingId}', retry: true, timeoutSeconds: 540 },
  ({ params }) => notifyWishMatches(params.listingId),
);
