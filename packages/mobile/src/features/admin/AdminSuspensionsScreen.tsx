import type { Suspension } from '@fineweight/core/admin/moderation';
import type { ReactNode } from 'react';

import UserCheck from 'lucide-react-native/icons/user-check';

import { liftSuspensionContract } from '@fineweight/core/admin/contracts';
import { SUSPENSIONS_PATH } from '@fineweight/core/admin/moderation';
import { createSuspensionsQuery } from '@fineweight/core/admin/queries';
import { REPORT_REASON_LABELS } from '@fineweight/core/admin/report';
import { createId } from '@fineweight/core/common/id';
import { useCallable } from '../../services/backend/useCallable';
import { useRefetch } from '../../services/backend/useFetchedData';
import { useFreshPages } from '../../services/backend/useFreshPages';
import { TextButton } from '../../ui/Button';
import { formatDate } from '../../ui/formatDate';
import { usePrompts } from '../../ui/prompts';
import { showToast } from '../../ui/toast';
import { getMemberName, useMember } from '../auth/useMember';
import { AdminListView } from './AdminListView';
import { MemberRow } from './MemberRow';

function SuspensionRow({ suspension: { id: uid, reason, createdAt } }: { suspension: Suspension }): ReactNode {
  const { confirmAction } = usePrompts();
  const refetch = useRefetch();
  const liftSuspension = useCallable(liftSuspensionContract);
  const name = getMemberName(useMember(uid));

  async function confirmLift(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Lift the suspension of ${name}?`,
      message: 'They can post, trade and message again, and their listings come back.',
      confirmLabel: 'Lift suspension',
    });
    if (!isConfirmed) return;
    await liftSuspension({ actionId: createId(), uid }).finally(() => refetch(SUSPENSIONS_PATH));
    showToast('Suspension lifted');
  }

  return (
    <MemberRow
      uid={uid}
      subtitle={`${REPORT_REASON_LABELS[reason]} · since ${formatDate(createdAt)}`}
      trailing={<TextButton label="Lift" accessibilityLabel={`Lift the suspension of ${name}`} onPress={confirmLift} />}
    />
  );
}

export function AdminSuspensionsScreen(): ReactNode {
  return (
    <AdminListView
      title="Suspended members"
      remote={useFreshPages(createSuspensionsQuery())}
      emptyState={{ icon: UserCheck, title: 'No one is suspended', message: 'Suspend a member from their report.' }}
      renderItem={(suspension) => <SuspensionRow suspension={suspension} />}
    />
  );
}
