import type { RateLimit } from '../common/rateLimit';

import { MINUTE_MS } from '@fineweight/core/common/time';
import { getCounterpartId } from '@fineweight/core/messages/conversation';
import { consumeRateLimit } from '../common/rateLimit';
import { assertCanContact } from './blocks';
import { readOwnConversation } from './postMessage';

export const MESSAGE_RATE_LIMIT: RateLimit = { name: 'messages', maxCount: 60, windowMs: MINUTE_MS };

/** The checks for anything that a user composes: participation, blocks and the rate limit. */
export async function admitMessage(senderId: string, conversationId: string): Promise<void> {
  const conversation = await readOwnConversation(senderId, conversationId);
  await assertCanContact(senderId, getCounterpartId(conversation, senderId));
  await consumeRateLimit(senderId, MESSAGE_RATE_LIMIT);
}
