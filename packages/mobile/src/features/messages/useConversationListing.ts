import type { ListingSummary } from '@fineweight/core/marketplace/listing';
import type { Conversation } from '@fineweight/core/messages/conversation';

import { toListingSummary } from '@fineweight/core/marketplace/listing';
import { useListing } from '../marketplace/useListing';

export interface ConversationListing {
  summary: ListingSummary;
  availability: 'unknown' | 'available' | 'reserved' | 'unavailable';
}

/** Follows the conversation's listing, and falls back to the stored copy. Returns null when it has none. */
export function useConversationListing({ listing: storedSummary }: Conversation): ConversationListing | null {
  const remote = useListing(storedSummary?.id ?? null);
  if (!storedSummary) return null;
  if (remote.status !== 'ready') return { summary: storedSummary, availability: 'unknown' };
  const listing = remote.data;
  if (listing?.status !== 'active') return { summary: storedSummary, availability: 'unavailable' };
  return { summary: toListingSummary(listing), availability: listing.acceptedOfferId ? 'reserved' : 'available' };
}
