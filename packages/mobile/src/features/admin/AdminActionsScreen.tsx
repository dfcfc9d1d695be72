import type { ModerationAction } from '@fineweight/core/admin/moderation';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserCheck from 'lucide-react-native/icons/user-check';

import { createModerationActionsQuery } from '@fineweight/core/admin/queries';
import { REPORT_TARGET_NOUNS } from '@fineweight/core/admin/report';
import { useFreshPages } from '../../services/backend/useFreshPages';
import { formatDate, formatTime } from '../../ui/formatDate';
import { ListRow } from '../../ui/ListRow';
import { getMemberName, useMember } from '../auth/useMember';
import { AdminListView } from './AdminListView';

const ACTION_ICONS: Record<ModerationAction['type'], LucideIcon> = {
  dismiss: ShieldCheck,
  remove: Trash,
  suspend: Ban,
  liftSuspension: UserCheck,
};

function describeAction({ type, targetType }: ModerationAction, ownerName: string): string {
  const targetName = targetType === 'user' ? ownerName : `a ${REPORT_TARGET_NOUNS[targetType]} by ${ownerName}`;
  switch (type) {
    case 'dismiss':
      return `Dismissed reports of ${targetName}`;
    case 'remove':
      return `Removed ${targetName}`;
    case 'suspend':
      return `Suspended ${ownerName}`;
    case 'liftSuspension':
      return `Lifted the suspension of ${ownerName}`;
  }
}

function ActionRow({ action }: { action: ModerationAction }): ReactNode {
  const ownerName = getMemberName(useMember(action.ownerId));
  const adminName = getMemberName(useMember(action.adminId));
  return (
    <ListRow
      icon={ACTION_ICONS[action.type]}
      title={describeAction(action, ownerName)}
      subtitle={`${adminName} · ${formatDate(action.createdAt)}, ${formatTime(action.createdAt)}`}
    />
  );
}

export function AdminActionsScreen(): ReactNode {
  return (
    <AdminListView
      title="Action log"
      remote={useFreshPages(createModerationActionsQuery())}
      emptyState={{ icon: ScrollText, title: 'No actions yet', message: 'Every decision on a report is listed here.' }}
      renderItem={(action) => <ActionRow action={action} />}
    />
  );
}
