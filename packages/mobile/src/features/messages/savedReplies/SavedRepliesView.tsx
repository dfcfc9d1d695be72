import type { SavedReply } from '@fineweight/core/messages/savedReply';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';

import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { MAX_SAVED_REPLIES } from '@fineweight/core/messages/savedReply';
import { getReadyData } from '../../../services/backend/remoteData';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';

export interface SavedRepliesViewProps {
  replies: RemoteData<SavedReply[]>;
  /** Without `reply` it adds one. */
  onEdit: (reply?: SavedReply) => unknown;
  onDelete: (reply: SavedReply) => unknown;
}

export function SavedRepliesView({ replies, onEdit, onDelete }: SavedRepliesViewProps): ReactNode {
  const isFull = (getReadyData(replies)?.length ?? 0) >= MAX_SAVED_REPLIES;
  const addLabel = isFull ? `You've saved the most allowed, ${MAX_SAVED_REPLIES}` : 'Add a reply';

  function renderReply(reply: SavedReply): ReactNode {
    const buttons = (
      <Row>
        <IconButton label={`Edit: ${reply.text}`} icon={Pencil} color="textMuted" onPress={() => onEdit(reply)} />
        <IconButton label={`Delete: ${reply.text}`} icon={Trash} color="textMuted" onPress={() => onDelete(reply)} />
      </Row>
    );
    return <ListRow key={reply.id} title={reply.text} trailing={buttons} />;
  }

  const emptyState = (
    <EmptyState
      icon={MessageSquareText}
      title="No saved replies"
      message="With Premium, keep the answers you give often and drop them into any conversation."
    />
  );
  return (
    <Screen
      title="Saved replies"
      layout="flush"
      banner={<OfflineBanner remote={replies} />}
      footer={<Button fill label={addLabel} isDisabled={isFull} onPress={() => onEdit()} />}
    >
      <RemoteContent remote={replies}>
        {(items) => (items.length > 0 ? items.map(renderReply) : emptyState)}
      </RemoteContent>
    </Screen>
  );
}
