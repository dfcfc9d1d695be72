import type { Message } from '@fineweight/core/messages/message';
import type { MessageInput, OutgoingMessage } from '../outbox';

import { useAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import { getErrorCode } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { showErrorToast } from '../../../ui/toast';
import { outboxAtom, sendingIdsAtom } from '../outbox';

export type DeliveryStatus = 'sending' | 'sent' | 'failed';

/** A message of the user's that the conversation's listener has not reported yet. */
export interface PendingMessage extends OutgoingMessage {
  status: DeliveryStatus;
}

export interface Outbox {
  pendingMessages: PendingMessage[];
  sendMessage: (input: MessageInput) => void;
  retryMessage: (messageId: string) => void;
  discardMessage: (messageId: string) => void;
}

/** `storedMessages` are those that the listener has reported. `deliver` must be safe to repeat. */
export function useOutbox(
  conversationId: string,
  storedMessages: readonly Message[],
  deliver: (message: OutgoingMessage) => Promise<unknown>,
): Outbox {
  const [outbox, setOutbox] = useAtom(outboxAtom);
  const [sendingIds, setSendingIds] = useAtom(sendingIdsAtom);
  // The server's reply can arrive before the listener's snapshot. These stay on screen in between.
  const [sentMessages, setSentMessages] = useState<OutgoingMessage[]>([]);
  const lastDeliveryRef = useRef<Promise<void>>(undefined);

  // The reverse also happens: a message is stored although its reply was lost.
  useEffect(() => {
    const storedIds = new Set(storedMessages.map(({ id }) => id));
    void setOutbox((messages) => messages.filter(({ id }) => !storedIds.has(id)));
  }, [setOutbox, storedMessages]);

  function discardMessage(messageId: string): void {
    void setOutbox((messages) => messages.filter(({ id }) => id !== messageId));
  }

  async function attemptDelivery(message: OutgoingMessage): Promise<void> {
    try {
      await deliver(message);
      setSentMessages((messages) => [...messages.filter(({ id }) => id !== message.id), message]);
      discardMessage(message.id);
    } catch (error) {
      // The offline banner already gives that cause.
      if (getErrorCode(error) !== 'offline') showErrorToast(error);
    } finally {
      setSendingIds((ids) => ids.filter((id) => id !== message.id));
    }
  }

  /** Requests run one at a time, so that messages arrive in the order in which they were written. */
  function enqueueDelivery(message: OutgoingMessage): void {
    setSendingIds((ids) => [...ids, message.id]);
    lastDeliveryRef.current = Promise.resolve(lastDeliveryRef.current).then(() => attemptDelivery(message));
  }

  function sendMessage(input: MessageInput): void {
    const message = { ...input, id: createId(), conversationId, createdAt: Date.now() };
    setOutbox((messages) => [...messages, message]).catch(showErrorToast);
    enqueueDelivery(message);
  }

  function retryMessage(messageId: string): void {
    const message = outbox.find(({ id }) => id === messageId);
    if (message) enqueueDelivery(message);
  }

  const isUnreported = (message: OutgoingMessage): boolean => !storedMessages.some(({ id }) => id === message.id);
  if (!sentMessages.every(isUnreported)) setSentMessages(sentMessages.filter(isUnreported));

  function getDeliveryStatus({ id }: OutgoingMessage): DeliveryStatus {
    if (sentMessages.some((message) => message.id === id)) return 'sent';
    return sendingIds.includes(id) ? 'sending' : 'failed';
  }

  const unsentMessages = outbox.filter(
    (message) => message.conversationId === conversationId && getDeliveryStatus(message) !== 'sent',
  );
  const pendingMessages = [...sentMessages, ...unsentMessages]
    .filter(isUnreported)
    .map((message) => ({ ...message, status: getDeliveryStatus(message) }));

  return { pendingMessages, sendMessage, retryMessage, discardMessage };
}
