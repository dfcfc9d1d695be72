import type { Conversation } from '@fineweight/core/messages/conversation';

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { markConversationReadContract } from '@fineweight/core/messages/contracts';
import { getReadState } from '@fineweight/core/messages/conversation';
import { useCallable } from '../../../services/backend/useCallable';
import { useRetryTimer } from '../../../services/backend/useRetryTimer';
import { useIsOnline } from '../../../services/connectivity/isOnline';
import { useIsAppActive } from '../../../ui/useIsAppActive';
import { useSession } from '../../auth/session';

/** Marks the received messages as read while the user can see them. */
export function useReadReceipt(conversation: Conversation, areMessagesShown: boolean): void {
  const markConversationRead = useCallable(markConversationReadContract);
  const { retryCount, scheduleRetry, resetDelay } = useRetryTimer();
  const { receivedCount, readCount } = getReadState(conversation, useSession().uid);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const isReceiptDue = areMessagesShown && isFocused && isAppActive && isOnline && receivedCount > readCount;
  const conversationId = conversation.id;

  useEffect(() => {
    if (isReceiptDue)
      markConversationRead({ conversationId, readCount: receivedCount }).then(resetDelay, scheduleRetry);
  }, [conversationId, isReceiptDue, markConversationRead, receivedCount, resetDelay, retryCount, scheduleRetry]);
}
