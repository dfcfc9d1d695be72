import type { RateLimit } from '../common/rateLimit';

import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS } from '@fineweight/core/common/time';
import { toListingSummary } from '@fineweight/core/marketplace/listing';
import {
  markConversationReadContract,
  openConversationContract,
  sendMessageContract,
} from '@fineweight/core/messages/contracts';
import {
  createConversation,
  getConversationPath,
  getListingConversationId,
  withReadCount,
} from '@fineweight/core/messages/conversation';
import { getMessagePath } from '@fineweight/core/messages/message';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { consumeRateLimit } from '../common/rateLimit';
import { assertListingActive, readListing } from '../marketplace/listingStatus';
import { attachPhotos } from '../photos/attachPhotos';
import { admitMessage } from './admitMessage';
import { assertCanContact } from './blocks';
import { postMessage, readOwnConversation } from './postMessage';

const NEW_CONVERSATION_RATE_LIMIT: RateLimit = { name: 'conversations', maxCount: 30, windowMs: HOUR_MS };

/** Returns the caller's conversation about the listing, and creates it on the first call. */
export const openConversation = defineCallable(openConversationContract, async ({ uid }, { listingId }) => {
  const conversationId = getListingConversationId(listingId, uid);
  const path = getConversationPath(conversationId);
  if (await readDocument(path)) return { conversationId };

  const listing = await readListing(listingId);
  if (listing.sellerId === uid) throw new AppError('forbidden', `User ${uid} is the seller of listing ${listingId}.`);
  assertListingActive(listing);
  await assertCanContact(uid, listing.sellerId);
  await consumeRateLimit(uid, NEW_CONVERSATION_RATE_LIMIT);

  const subject = { listingId, listing: toListingSummary(listing) };
  await firestore.runTransaction(async (transaction) => {
    if (await readDocument(path, transaction)) return;
    const conversation = createConversation(conversationId, [uid, listing.sellerId], subject, Date.now());
    transaction.create(getReference(path), conversation);
  });
  return { conversationId };
});

export const sendMessage = defineCallable(sendMessageContract, async ({ uid }, request) => {
  const { conversationId, messageId, text } = request;
  await admitMessage(uid, conversationId);
  const photoUrls = await attachPhotos({
    uid,
    documentPath: getMessagePath(conversationId, messageId),
    photoUrls: request.photoUrls,
    isPublic: true,
  });
  return postMessage({ conversationId, messageId, senderId: uid }, () => ({
    content: { kind: 'text', text, photoUrls },
  }));
});

export const markConversationRead = defineCallable(markConversationReadContract, ({ uid }, request) =>
  firestore.runTransaction(async (transaction) => {
    const conversation = await readOwnConversation(uid, request.conversationId, transaction);
    const { readStates, unreadUids } = withReadCount(conversation, uid, request.readCount);
    transaction.update(getReference(getConversationPath(conversation.id)), { readStates, unreadUids });
    return null;
  }),
);
