import type { Conversation } from '@fineweight/core/messages/conversation';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { LivePagedItems } from '../../../services/backend/useLivePages';

import MessageCircle from 'lucide-react-native/icons/message-circle';

import { getConversationPath } from '@fineweight/core/messages/conversation';
import { getReadyData } from '../../../services/backend/remoteData';
import { useFetchedDocument } from '../../../services/backend/useFetchedData';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { useNow } from '../../../ui/useNow';
import { QuotesButton } from '../../dealers/quotes/QuotesButton';
import { ConversationRow } from './ConversationRow';

interface UnlistedRowProps {
  conversationId: string;
  renderRow: (conversation: Conversation) => ReactNode;
}

function UnlistedRow({ conversationId, renderRow }: UnlistedRowProps): ReactNode {
  const conversation = getReadyData(useFetchedDocument(getConversationPath(conversationId)));
  return conversation && renderRow(conversation);
}

export interface MessagesViewProps {
  conversations: RemoteData<LivePagedItems<Conversation>>;
  unreadCounts: Record<string, number>;
  /** The conversations that hold a message which failed to send. */
  unsentConversationIds: string[];
  onOpenConversation: (conversationId: string) => void;
  onBrowseListings: () => void;
}

export function MessagesView({
  conversations,
  unreadCounts,
  unsentConversationIds,
  onOpenConversation,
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

  function renderList(pages: LivePagedItems<Conversation>): ReactNode {
    // The query omits a conversation whose first message failed, and the user must be able to reach that message.
    const unlistedIds = [...new Set(unsentConversationIds)].filter((id) => !pages.items.some((item) => item.id === id));
    if (pages.items.length === 0 && unlistedIds.length === 0) return emptyState;
    const unlistedRows = unlistedIds.map((id) => <UnlistedRow key={id} conversationId={id} renderRow={renderRow} />);
    return <PagedList pages={pages} renderItem={renderRow} ListHeaderComponent={<>{unlistedRows}</>} />;
  }

  return (
    <Screen
      kind="tab"
      title="Messages"
      layout="fixed"
      actions={<QuotesButton />}
      banner={<OfflineBanner remote={conversations} />}
    >
      <RemoteContent remote={conversations}>{renderList}</RemoteContent>
    </Screen>
  );
}
