import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { getUserPath } from '@fineweight/core/auth/user';
import { createId } from '@fineweight/core/common/id';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { getUnreadCount } from '@fineweight/core/messages/conversation';
import { MAX_MESSAGE_LENGTH } from '@fineweight/core/messages/message';
import { createConversationsQuery, createSavedRepliesQuery } from '@fineweight/core/messages/queries';
import { getSavedReplyPath, MAX_SAVED_REPLIES } from '@fineweight/core/messages/savedReply';
import { getNotificationsPath } from '@fineweight/core/notifications/notification';
import { deleteSavedReply, markConversationRead, openConversation, saveReply } from '.';
import { blockUser, createTestThread, readConversation, sendTestMessage } from '../../test/conversations';
import { invokeAs } from '../../test/invokeAs';
import { uploadTestPhoto } from '../../test/photos';
import { createTestUser } from '../../test/users';
import { runQuery } from '../common/buildQuery';
import { firestore } from '../common/firebase';
import { MESSAGE_RATE_LIMIT } from './admitMessage';

const stranger = await createTestUser();
const sharedThread = await createTestThread();

describe('openConversation', () => {
  it('returns the same conversation for a buyer and a listing', async () => {
    const { buyer, listingId, conversationId } = sharedThread;
    expect(await invokeAs(buyer, openConversation, { listingId })).toEqual({ conversationId });
  });

  it("refuses the listing's own seller", async () => {
    const { seller, listingId } = sharedThread;
    await expect(invokeAs(seller, openConversation, { listingId })).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses a new conversation about a sold listing', async () => {
    await expect(createTestThread({ status: 'sold' })).rejects.toMatchObject({ code: 'listingUnavailable' });
  });

  it("keeps a conversation without messages out of the seller's list", async () => {
    expect(await runQuery(createConversationsQuery(sharedThread.seller))).toEqual([]);
  });
});

describe('sendMessage', () => {
  it('keeps unread counts exact through 50 interleaved messages with retries', { timeout: 120_000 }, async () => {
    const { seller, buyer, conversationId } = await createTestThread();
    for (let index = 0; index < 50; index += 1) {
      const sender = index % 5 < 3 ? buyer : seller;
      const message = { messageId: createId() };
      await sendTestMessage(sender, conversationId, message);
      if (index % 3 === 0) await sendTestMessage(sender, conversationId, message);
      if (index === 24) await invokeAs(seller, markConversationRead, { conversationId, readCount: 12 });
    }
    const conversation = await readConversation(conversationId);
    expect([getUnreadCount(conversation, seller), getUnreadCount(conversation, buyer)]).toEqual([30 - 12, 20]);
  });

  it('stores simultaneous messages and a simultaneous retry once each', async () => {
    const { seller, buyer, conversationId } = await createTestThread();
    const message = { messageId: createId() };
    const storedMessages = await Promise.all([
      sendTestMessage(buyer, conversationId, message),
      sendTestMessage(buyer, conversationId, message),
      sendTestMessage(seller, conversationId),
    ]);
    expect(new Set(storedMessages.map(({ sequence }) => sequence))).toEqual(new Set([1, 2]));
  });

  it('notifies the recipient once, with a link to the conversation', async () => {
    const { seller, buyer, conversationId } = await createTestThread();
    const message = { messageId: createId(), text: 'Any rim marks?' };
    await sendTestMessage(buyer, conversationId, message);
    await sendTestMessage(buyer, conversationId, message);
    const { docs } = await firestore.collection(getNotificationsPath(seller)).get();
    expect(docs.map((document) => document.data())).toMatchObject([
      { body: 'Any rim marks?', link: { route: 'Conversation', params: { conversationId } } },
    ]);
  });

  it('still works after the listing is deleted', async () => {
    const { buyer, listingId, conversationId } = await createTestThread();
    await firestore.doc(getListingPath(listingId)).delete();
    expect(await sendTestMessage(buyer, conversationId)).toMatchObject({ sequence: 1 });
  });

  it("refuses another user's photo", async () => {
    const photoUrls = [await uploadTestPhoto(stranger)];
    const request = sendTestMessage(sharedThread.buyer, sharedThread.conversationId, { photoUrls });
    await expect(request).rejects.toMatchObject({ code: 'photoUnavailable' });
  });

  it.each([' ', 'x'.repeat(MAX_MESSAGE_LENGTH + 1)])('refuses blank or oversize text (%#)', async (text) => {
    const request = sendTestMessage(sharedThread.buyer, sharedThread.conversationId, { text });
    await expect(request).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  it('refuses a third user', async () => {
    await expect(sendTestMessage(stranger, sharedThread.conversationId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses a blocked sender', async () => {
    const { seller, buyer, conversationId } = await createTestThread();
    await blockUser(seller, buyer);
    await expect(sendTestMessage(buyer, conversationId)).rejects.toMatchObject({ code: 'recipientUnavailable' });
  });

  it('refuses a deleted recipient', async () => {
    const { seller, buyer, conversationId } = await createTestThread();
    await firestore.doc(getUserPath(seller)).update({ status: 'deleted' });
    await expect(sendTestMessage(buyer, conversationId)).rejects.toMatchObject({ code: 'recipientUnavailable' });
  });

  it('refuses a sender at the rate limit', async () => {
    const { buyer, conversationId } = await createTestThread();
    const { name, maxCount, windowMs } = MESSAGE_RATE_LIMIT;
    const expireAt = Timestamp.fromMillis(Date.now() + windowMs);
    await firestore.doc(`users/${buyer}/rateLimits/${name}`).set({ count: maxCount, expireAt });
    await expect(sendTestMessage(buyer, conversationId)).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('markConversationRead', () => {
  it('refuses a third user', async () => {
    const request = { conversationId: sharedThread.conversationId, readCount: 1 };
    await expect(invokeAs(stranger, markConversationRead, request)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('saved replies', () => {
  const reply = { replyId: createId(), text: 'I ship insured.' };

  it('refuses a free user', async () => {
    await expect(invokeAs(stranger, saveReply, reply)).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  it('replaces the reply with the same id', async () => {
    const uid = await createTestUser({ plan: 'premium' });
    await invokeAs(uid, saveReply, reply);
    await invokeAs(uid, saveReply, { ...reply, text: 'I ship tracked.' });
    expect(await runQuery(createSavedRepliesQuery(uid))).toMatchObject([{ text: 'I ship tracked.' }]);
  });

  it('refuses a reply beyond the limit', async () => {
    const uid = await createTestUser({ plan: 'premium' });
    const ids = Array.from({ length: MAX_SAVED_REPLIES }, createId);
    await Promise.all(ids.map((id) => firestore.doc(getSavedReplyPath(uid, id)).set({ id, createdAt: 1 })));
    await expect(invokeAs(uid, saveReply, reply)).rejects.toMatchObject({ code: 'savedReplyLimitReached' });
  });

  it('lets a user whose Premium has lapsed delete one', async () => {
    await firestore.doc(getSavedReplyPath(stranger, reply.replyId)).set({ id: reply.replyId, createdAt: 1 });
    await invokeAs(stranger, deleteSavedReply, reply);
    expect(await runQuery(createSavedRepliesQuery(stranger))).toEqual([]);
  });
});
