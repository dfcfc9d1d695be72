import type { Conversation } from '@fineweight/core/messages/conversation';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { LivePagedItems } from '../../../services/backend/useLivePages';

import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { useNow } from '../../../ui/useNow';
import { ConversationRow } from './ConversationRow';

export interface MessagesViewProps {
  conversations: RemoteData<LivePagedItems<Conversation>>;
  unreadCounts: Record<string, number>;
  /** The conversations that hold a message which failed to send. */
  unsentConversationIds: string[];
  onOpenConversation: (conversationId: string) => void;
  onOpenQuotes: () => void;
  onBrowseListings: () => void;
}

export function MessagesView({
  conversations,
  unreadCounts,
  unsentConversationIds,
  onOpenConversation,
  onOpenQuotes,
  onBrowseListings,
}: MessagesViewProps): ReactNode {
  const now = useNow();
  const emptyState = (
    <EmptyState
      icon={MessageCircle}
      title="No messages yet"
      message="Message a seller or ask a dealer for a quote, and the conversation appears here."
    >
      <Button label="Browse the marketplace" onPress={onBrowseListings} />
    </EmptyState>
  );
  const renderRow = (conversation: Conversation): ReactNode => (
    <ConversationRow
      conversation={conversation}
      unreadCount={unreadCounts[conversation.id] ?? 0}
      hasUnsentMessage={unsentConversationIds.includes(conversation.id)}
      now={now}
      onPress={() => onOpenConversation(conversation.id)}
    />
  );

  return (
    <Screen
      kind="tab"
      title="Messages"
      layout="fixed"
      actions={<IconButton label="Quotes" icon={ReceiptText} onPress={onOpenQuotes} />}
      banner={<OfflineBanner remote={conversations} />}
    >
      <RemoteContent remote={conversations}>
        {(pages) => (pages.items.length === 0 ? emptyState : <PagedList pages={pages} renderItem={renderRow} />)}
      </RemoteContent>
    </Screen>
  );
}
