import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Message, MessageContent } from '@fineweight/core/messages/message';
import type { Transaction } from 'firebase-admin/firestore';

import { getProfilePath } from '@fineweight/core/auth/profile';
import { AppError } from '@fineweight/core/common/appError';
import { getConversationPath, getCounterpartId, withMessage } from '@fineweight/core/messages/conversation';
import { getMessagePath, summarizeMessage } from '@fineweight/core/messages/message';
import { firestore, getReference, readDocument } from '../common/firebase';
import { formatMoney } from '../common/formatMoney';
import { sendNotification } from '../notifications/sendNotification';
import { hasBlocked } from './blocks';

export interface MessageKey {
  conversationId: string;
  messageId: string;
  senderId: string;
}

export interface MessageDraft {
  content: MessageContent;
  conversationChanges?: Partial<Pick<Conversation, 'offer' | 'listing'>>;
}

export async function readOwnConversation(
  uid: string,
  conversationId: string,
  transaction?: Transaction,
): Promise<Conversation> {
  const conversation = await readDocument(getConversationPath(conversationId), transaction);
  if (!conversation) throw new AppError('notFound', `Conversation ${conversationId} does not exist.`);
  if (!conversation.participantIds.includes(uid)) {
    throw new AppError('forbidden', `User ${uid} is not a participant of conversation ${conversationId}.`);
  }
  return conversation;
}

/** Writes the next message together with `conversation`, which the transaction has read or is creating. */
export function appendMessage(
  transaction: Transaction,
  conversation: Conversation,
  { messageId, senderId }: Omit<MessageKey, 'conversationId'>,
  content: MessageContent,
): Message {
  const message: Message = {
    ...content,
    id: messageId,
    senderId,
    sequence: (conversation.lastMessage?.sequence ?? 0) + 1,
    // The clocks of two function instances can differ.
    createdAt: Math.max(Date.now(), conversation.lastMessageAt ?? 0),
  };
  transaction.create(getReference(getMessagePath(conversation.id, messageId)), message);
  transaction.set(getReference(getConversationPath(conversation.id)), withMessage(conversation, message));
  return message;
}

/** A repeated call for the same message sends nothing more. */
export async function notifyRecipient(recipientId: string, conversationId: string, message: Message): Promise<void> {
  const { senderId, sequence } = message;
  const [sender, isBlocked] = await Promise.all([
    readDocument(getProfilePath(senderId)),
    hasBlocked(recipientId, senderId),
  ]);
  if (!sender || isBlocked) return;
  await sendNotification(recipientId, {
    id: `message_${conversationId}_${sequence}`,
    category: 'messages',
    title: sender.displayName,
    body: summarizeMessage(message, formatMoney),
    link: { route: 'Conversation', params: { conversationId } },
    senderUid: senderId,
  });
}

/**
 * Adds one message and notifies the other participant. `createDraft` runs in the same transaction and can write
 * the change that the message announces. It does not run when the message exists, so a retry changes nothing.
 */
export async function postMessage(
  key: MessageKey,
  createDraft: (transaction: Transaction, conversation: Conversation) => MessageDraft | Promise<MessageDraft>,
): Promise<Message> {
  const { conversationId, messageId, senderId } = key;
  const { recipientId, message } = await firestore.runTransaction(async (transaction) => {
    const conversation = await readOwnConversation(senderId, conversationId, transaction);
    const recipientId = getCounterpartId(conversation, senderId);
    const storedMessage = await readDocument(getMessagePath(conversationId, messageId), transaction);
    if (storedMessage?.senderId === senderId) return { recipientId, message: storedMessage };
    if (storedMessage) throw new AppError('conflict', `Message ${messageId} belongs to another sender.`);

    const { content, conversationChanges } = await createDraft(transaction, conversation);
    const message = appendMessage(transaction, { ...conversation, ...conversationChanges }, key, content);
    return { recipientId, message };
  });
  await notifyRecipient(recipientId, conversationId, message);
  return message;
}
