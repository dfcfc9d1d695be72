import type { ReportTarget } from '@fineweight/core/admin/report';
import type { PromptOption } from '../../ui/prompts';

import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

import { REPORT_TARGET_NOUNS } from '@fineweight/core/admin/report';
import { getReadyData } from '../../services/backend/remoteData';
import { useAppNavigation } from '../../ui/navigation';
import { usePrompts } from '../../ui/prompts';
import { useSession } from '../auth/session';
import { useMember } from '../auth/useMember';
import { useBlockMember } from '../messages/blockedMembers';

export interface ContentMenuOptions {
  target: ReportTarget;
  authorId: string;
  /** Null when the content cannot be edited. */
  onEdit: (() => unknown) | null;
  /** Runs after the author confirms. */
  onDelete: () => Promise<void>;
}

/** Returns a function that opens the menu of a post or comment: edit and delete for its author, else report and block. */
export function useContentMenu({ target, authorId, onEdit, onDelete }: ContentMenuOptions): () => Promise<void> {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const { chooseOption, confirmAction } = usePrompts();
  const blockMember = useBlockMember();
  const authorName = getReadyData(useMember(authorId))?.displayName;
  const noun = REPORT_TARGET_NOUNS[target.targetType];

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message: target.targetType === 'post' ? 'Its comments and likes go with it.' : "This can't be undone.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await onDelete();
  }

  const authorOptions: PromptOption<() => unknown>[] = [
    ...(onEdit ? [{ label: `Edit ${noun}`, icon: Pencil, value: onEdit }] : []),
    { label: `Delete ${noun}`, icon: Trash, isDestructive: true, value: confirmDelete },
  ];
  const readerOptions: PromptOption<() => unknown>[] = [
    { label: `Report ${noun}`, icon: Flag, value: () => navigation.navigate('Report', target) },
    {
      label: `Block ${authorName ?? 'member'}`,
      icon: Ban,
      isDestructive: true,
      value: () => blockMember(authorId, authorName),
    },
  ];

  return async () => {
    const option = await (authorId === uid
      ? chooseOption(`Your ${noun}`, authorOptions)
      : chooseOption(`This ${noun}`, readerOptions));
    await option?.value();
  };
}
