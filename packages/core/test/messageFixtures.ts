import type { Conversation } from '../src/messages/conversation';
import type { Message, MessageContent } from '../src/messages/message';
import type { OfferTerms } from '../src/messages/offer';

import { createId } from '../src/common/id';
import { toListingSummary } from '../src/marketplace/listing';
import { createConversation, getListingConversationId } from '../src/messages/conversation';
import { createTestListing } from './listingFixtures';

export function createPriceTerms(amount = '4280'): OfferTerms {
  return { type: 'price', amount, currency: 'USD' };
}

export function createTextContent(text: string, photoUrls: string[] = []): MessageContent {
  return { kind: 'text', text, photoUrls };
}

export function createTestMessage(
  senderId: string,
  content: MessageContent = createTextContent('Hello'),
  overrides: Partial<Pick<Message, 'id' | 'sequence' | 'createdAt'>> = {},
): Message {
  return { ...content, id: createId(), senderId, sequence: 1, createdAt: Date.now(), ...overrides };
}

export function createListingConversation(
  buyerId: string,
  listing = createTestListing({ sellerId: 'seller' }),
): Conversation {
  const subject = { listingId: listing.id, listing: toListingSummary(listing) };
  const id = getListingConversationId(listing.id, buyerId);
  return createConversation(id, [buyerId, listing.sellerId], subject, Date.now());
}
