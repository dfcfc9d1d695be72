import type { QuoteAnswer, QuoteRequest } from '@fineweight/core/dealers/quote';
import type { Transaction } from 'firebase-admin/firestore';
import type { RateLimit } from '../common/rateLimit';

import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { answerQuoteContract, closeQuoteContract, requestQuoteContract } from '@fineweight/core/dealers/contracts';
import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getQuoteRequestPath } from '@fineweight/core/dealers/quote';
import { createConversation } from '@fineweight/core/messages/conversation';
import { getMessagePath } from '@fineweight/core/messages/message';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { consumeRateLimit } from '../common/rateLimit';
import { admitMessage } from '../messages/admitMessage';
import { assertCanContact } from '../messages/blocks';
import { appendMessage, notifyRecipient, postMessage } from '../messages/postMessage';

const QUOTE_REQUEST_RATE_LIMIT: RateLimit = { name: 'quoteRequests', maxCount: 20, windowMs: HOUR_MS };

async function assertVerifiedDealer(transaction: Transaction, dealerId: string): Promise<void> {
  if (await readDocument(getDealerPath(dealerId), transaction)) return;
  throw new AppError('dealerUnavailable', `User ${dealerId} is not a verified dealer.`);
}

async function readUnclosedQuote(transaction: Transaction, quoteId: string): Promise<QuoteRequest> {
  const quote = await readDocument(getQuoteRequestPath(quoteId), transaction);
  if (!quote) throw new AppError('notFound', `Quote request ${quoteId} does not exist.`);
  if (quote.status === 'closed') throw new AppError('quoteClosed', `Quote request ${quoteId} is closed.`);
  return quote;
}

/** The request, its conversation and its first message all take `quoteId` as their id. */
export const requestQuote = defineCallable(requestQuoteContract, async ({ uid }, { quoteId, dealerId, ...request }) => {
  if (dealerId === uid) throw new AppError('forbidden', `Dealer ${uid} cannot request a quote from themselves.`);
  await assertCanContact(uid, dealerId);
  await consumeRateLimit(uid, QUOTE_REQUEST_RATE_LIMIT);

  const message = await firestore.runTransaction(async (transaction) => {
    const storedQuote = await readDocument(getQuoteRequestPath(quoteId), transaction);
    if (storedQuote?.requesterId === uid && storedQuote.dealerId === dealerId) {
      return readDocument(getMessagePath(quoteId, quoteId), transaction);
    }
    if (storedQuote) throw new AppError('forbidden', `Quote request ${quoteId} belongs to other users.`);
    await assertVerifiedDealer(transaction, dealerId);

    const now = Date.now();
    transaction.create(getReference(getQuoteRequestPath(quoteId)), {
      ...request,
      id: quoteId,
      requesterId: uid,
      dealerId,
      conversationId: quoteId,
      status: 'open',
      answer: null,
      createdAt: now,
      updatedAt: now,
    });
    const conversation = createConversation(quoteId, [uid, dealerId], { quoteId, quoteItems: request.items }, now);
    const key = { messageId: quoteId, senderId: uid };
    return appendMessage(transaction, conversation, key, { kind: 'quoteRequest', request });
  });

  if (message) await notifyRecipient(dealerId, quoteId, message);
  return { conversationId: quoteId };
});

export const answerQuote = defineCallable(answerQuoteContract, async ({ uid }, request) => {
  const { quoteId, answerId, amount, currency, note, validityMinutes } = request;
  await admitMessage(uid, quoteId);
  await postMessage({ conversationId: quoteId, messageId: answerId, senderId: uid }, async (transaction) => {
    const quote = await readUnclosedQuote(transaction, quoteId);
    if (quote.dealerId !== uid) throw new AppError('forbidden', `User ${uid} is not the dealer of quote ${quoteId}.`);
    await assertVerifiedDealer(transaction, uid);

    const now = Date.now();
    const answer: QuoteAnswer = { id: answerId, amount, currency, note, validUntil: now + validityMinutes * MINUTE_MS };
    transaction.update(getReference(getQuoteRequestPath(quoteId)), { status: 'answered', answer, updatedAt: now });
    return { content: { kind: 'quoteAnswer', answer } };
  });
  return null;
});

/** Either side can close a request, also after a block or a revocation. */
export const closeQuote = defineCallable(closeQuoteContract, async ({ uid }, { quoteId }) => {
  await postMessage({ conversationId: quoteId, messageId: `close_${uid}`, senderId: uid }, async (transaction) => {
    await readUnclosedQuote(transaction, quoteId);
    transaction.update(getReference(getQuoteRequestPath(quoteId)), { status: 'closed', updatedAt: Date.now() });
    return { content: { kind: 'quoteClosed' } };
  });
  return null;
});
