import type { Conversation } from '@fineweight/core/messages/conversation';
import type { ReactNode } from 'react';

import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { Fragment } from 'react';

import { getConversationPath } from '@fineweight/core/messages/conversation';
import { getReadyData } from '../../services/backend/remoteData';
import { useLiveDocument } from '../../services/backend/useLiveData';
import { EmptyState } from '../../ui/EmptyState';
import { RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';

export interface ConversationLoaderProps {
  conversationId: string;
  /** Renders the whole screen. Its state restarts when `conversationId` changes. */
  children: (conversation: Conversation) => ReactNode;
}

/** Follows a conversation, and is the screen until that has loaded. */
export function ConversationLoader({ conversationId, children }: ConversationLoaderProps): ReactNode {
  const remote = useLiveDocument(getConversationPath(conversationId));
  const conversation = getReadyData(remote);
  if (conversation) return <Fragment key={conversation.id}>{children(conversation)}</Fragment>;
  return (
    <Screen layout="flush">
      <RemoteContent remote={remote}>
        {() => <EmptyState icon={MessageCircleOff} title="Not found" message="This conversation no longer exists." />}
      </RemoteContent>
    </Screen>
  );
}
