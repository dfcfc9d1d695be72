import type { ListingSummary } from '@fineweight/core/marketplace/listing';
import type { Conversation } from '@fineweight/core/messages/conversation';

import { getErrorCode } from '@fineweight/core/common/appError';
import { getListingPath, toListingSummary } from '@fineweight/core/marketplace/listing';
import { useLiveDocument } from '../../services/backend/useLiveData';

export interface ConversationListing {
  summary: ListingSummary;
  availability: 'unknown' | 'available' | 'reserved' | 'unavailable';
}

/** Follows the conversation's listing, and falls back to the stored copy. Returns null when it has none. */
export function useConversationListing({ listing: storedSummary }: Conversation): ConversationListing | null {
  const remote = useLiveDocument(storedSummary && getListingPath(storedSummary.id));
  if (!storedSummary) return null;
  if (remote.status !== 'ready') {
    // The rules refuse a hidden or removed listing.
    const isRefused = remote.status === 'error' && getErrorCode(remote.error) === 'forbidden';
    return { summary: storedSummary, availability: isRefused ? 'unavailable' : 'unknown' };
  }
  const listing = remote.data;
  if (listing?.status !== 'active') return { summary: storedSummary, availability: 'unavailable' };
  return { summary: toListingSummary(listing), availability: listing.acceptedOfferId ? 'reserved' : 'available' };
}
