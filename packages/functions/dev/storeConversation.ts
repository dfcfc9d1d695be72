import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Message } from '@fineweight/core/messages/message';

import { getConversationPath, withMessage, withReadCount } from '@fineweight/core/messages/conversation';
import { getMessagePath } from '@fineweight/core/messages/message';
import { firestore, getReference } from '../src/common/firebase';

/**
 * Writes a conversation with `messages`, oldest first, for seeds, tests and benchmarks. It numbers the messages
 * and leaves unread only those that follow a participant's own last message.
 */
export async function storeConversation(emptyConversation: Conversation, messages: Message[]): Promise<void> {
  const batch = firestore.batch();
  let conversation = emptyConversation;
  for (const [index, unnumberedMessage] of messages.entries()) {
    const message = { ...unnumberedMessage, sequence: index + 1 };
    batch.set(getReference(getMessagePath(conversation.id, message.id)), message);
    conversation = withReadCount(withMessage(conversation, message), message.senderId, Infinity);
  }
  batch.set(getReference(getConversationPath(conversation.id)), conversation);
  await batch.commit();
}
