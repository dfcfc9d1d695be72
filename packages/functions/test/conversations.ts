import { createId } from '@fineweight/core/common/id';
import { getBlockedUserPath } from '@fineweight/core/messages/blockedUser';
import { getConversationPath } from '@fineweight/core/messages/conversation';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { storeListings } from '../dev/storeListings';
import { getReference, readDocument } from '../src/common/firebase';
import { openConversation, sendMessage } from '../src/messages';
import { invokeAs } from './invokeAs';
import { createTestUser } from './users';

/** Opens a conversation about a new listing. A missing seller or buyer is created. */
export async function createTestThread({ sellerId = '', buyerId = '', ...listingFields } = {}) {
  const [seller, buyer] = await Promise.all([sellerId || createTestUser(), buyerId || createTestUser()]);
  const listing = createTestListing({ sellerId: seller, ...listingFields });
  await storeListings([listing]);
  const { conversationId } = await invokeAs(buyer, openConversation, { listingId: listing.id });
  return { seller, buyer, listingId: listing.id, conversationId };
}

export function sendTestMessage(uid: string, conversationId: string, overrides = {}) {
  return invokeAs(uid, sendMessage, {
    conversationId,
    messageId: createId(),
    text: 'Hello',
    photoUrls: [],
    ...overrides,
  });
}

export function readConversation(conversationId: string) {
  return readDocument(getConversationPath(conversationId));
}

export async function blockUser(uid: string, blockedUid: string) {
  await getReference(getBlockedUserPath(uid, blockedUid)).set({ id: blockedUid, createdAt: Date.now() });
}
