import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, expect, it } from 'vitest';

import { getBlockedUserPath } from '@fineweight/core/messages/blockedUser';
import { getConversationPath } from '@fineweight/core/messages/conversation';
import { getMessagePath } from '@fineweight/core/messages/message';
import {
  createBlockedUsersQuery,
  createConversationsQuery,
  createMessagesQuery,
  createSavedRepliesQuery,
  createUnreadConversationsQuery,
  MESSAGE_PAGE_SIZE,
} from '@fineweight/core/messages/queries';
import { getSavedReplyPath } from '@fineweight/core/messages/savedReply';
import { createListingConversation, createTestMessage } from '@fineweight/core/test/messageFixtures';
import { storeConversation } from '../../dev/storeConversation';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const buyer = await createTestUser();
const outsiders = Object.entries({
  'a third member': await createTestUser(),
  'an admin': await createTestUser({ role: 'admin' }),
  'a signed-out caller': null,
});
const conversation = createListingConversation(buyer);
const messages = Array.from({ length: 2 * MESSAGE_PAGE_SIZE }, () => createTestMessage('seller'));
await storeConversation(conversation, messages);

const queries = Object.entries({
  conversations: createConversationsQuery(buyer),
  'unread conversations': createUnreadConversationsQuery(buyer),
  messages: createMessagesQuery(conversation.id),
  'blocked users': createBlockedUsersQuery(buyer),
  'saved replies': createSavedRepliesQuery(buyer),
});

describe.each(queries)("a user's query of %s", (_, query) => {
  it('is allowed for that user', async () => {
    await assertSucceeds(runQueryAs(buyer, query));
  });

  it.each(outsiders)('is refused for %s', async (_, uid) => {
    await assertFails(runQueryAs(uid, query));
  });
});

describe('a conversation', () => {
  const path = getConversationPath(conversation.id);

  it('is readable by a participant', async () => {
    await assertSucceeds(connectAs(buyer).doc(path).get());
  });

  it.each(outsiders)('is not readable by %s', async (_, uid) => {
    await assertFails(connectAs(uid).doc(path).get());
  });

  it('opens with only the newest page of messages', async () => {
    const { docs } = await runQueryAs(buyer, createMessagesQuery(conversation.id));
    expect([docs.length, docs[0].get('sequence')]).toEqual([MESSAGE_PAGE_SIZE, messages.length]);
  });
});

describe('a direct write', () => {
  it.each([
    ['a conversation', getConversationPath(conversation.id)],
    ['a new message', getMessagePath(conversation.id, 'new')],
    ["the other participant's message", getMessagePath(conversation.id, messages[0].id)],
    ['a saved reply', getSavedReplyPath(buyer, 'new')],
    ['a deal partner', `users/${buyer}/dealPartners/seller`],
  ])('of %s is refused', async (_, path) => {
    await assertFails(
      connectAs(buyer)
        .doc(path)
        .set({ senderId: buyer, participantIds: [buyer] }),
    );
  });
});

describe('a block', () => {
  const path = getBlockedUserPath(buyer, 'seller');
  const block = { id: 'seller', createdAt: Date.now() };

  it('is created and deleted by its owner', async () => {
    await assertSucceeds(connectAs(buyer).doc(path).set(block));
    await assertSucceeds(connectAs(buyer).doc(path).delete());
  });

  it.each(outsiders)('cannot be deleted by %s', async (_, uid) => {
    await assertFails(connectAs(uid).doc(path).delete());
  });

  it.each([{ note: 'extra' }, { id: 'other' }, { createdAt: 'today' }])('cannot hold %o', async (fields) => {
    await assertFails(
      connectAs(buyer)
        .doc(path)
        .set({ ...block, ...fields }),
    );
  });

  it('cannot name its owner', async () => {
    await assertFails(
      connectAs(buyer)
        .doc(getBlockedUserPath(buyer, buyer))
        .set({ ...block, id: buyer }),
    );
  });
});
