import type { SavedReply } from '@fineweight/core/messages/savedReply';
import type { ReactNode } from 'react';

import { deleteSavedReplyContract } from '@fineweight/core/messages/contracts';
import { createSavedRepliesQuery } from '@fineweight/core/messages/queries';
import { useCallable } from '../../../services/backend/useCallable';
import { useLiveQuery } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { usePrompts } from '../../../ui/prompts';
import { useSession } from '../../auth/session';
import { useRequirePremium } from '../../membership/useRequirePremium';
import { SavedRepliesView } from './SavedRepliesView';

export function SavedRepliesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const requirePremium = useRequirePremium();
  const { confirmAction } = usePrompts();
  const deleteSavedReply = useCallable(deleteSavedReplyContract);
  const replies = useLiveQuery(createSavedRepliesQuery(useSession().uid));

  async function editReply(reply?: SavedReply): Promise<void> {
    if (await requirePremium('savedReplies')) navigation.navigate('SavedReplyForm', { reply });
  }

  async function deleteReply({ id, text }: SavedReply): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this reply?',
      message: text,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await deleteSavedReply({ replyId: id });
  }

  return <SavedRepliesView replies={replies} onEdit={editReply} onDelete={deleteReply} />;
}
