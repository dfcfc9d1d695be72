import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { createConversationsQuery } from '@fineweight/core/messages/queries';
import { useLivePages } from '../../../services/backend/useLivePages';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { outboxAtom, sendingIdsAtom } from '../outbox';
import { unreadCountsAtom } from '../unreadCounts';
import { MessagesView } from './MessagesView';

export function MessagesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const conversations = useLivePages(createConversationsQuery(uid), ({ lastMessageAt }) => lastMessageAt ?? 0);
  const unreadCounts = useAtomValue(unreadCountsAtom);
  const sendingIds = useAtomValue(sendingIdsAtom);
  const unsentMessages = useAtomValue(outboxAtom).filter(({ id }) => !sendingIds.includes(id));

  return (
    <MessagesView
      conversations={conversations}
      unreadCounts={unreadCounts}
      unsentConversationIds={unsentMessages.map(({ conversationId }) => conversationId)}
      onOpenConversation={(conversationId) => navigation.navigate('Conversation', { conversationId })}
      onBrowseListings={() => navigation.navigate('Tabs', { screen: 'Marketplace' })}
    />
  );
}
