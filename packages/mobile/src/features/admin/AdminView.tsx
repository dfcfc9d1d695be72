import type { ReactNode } from 'react';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import ScrollText from 'lucide-react-native/icons/scroll-text';

import { ADMIN_PAGE_SIZE } from '@fineweight/core/admin/queries';
import { ListRow } from '../../ui/ListRow';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';

export type AdminRoute = 'AdminReports' | 'AdminSuspensions' | 'AdminActions' | 'AdminDealers' | 'AdminEvents';

function describeQueue(caseCount: number | undefined): string {
  if (caseCount === undefined) return 'Listings, posts, comments and members';
  if (caseCount === 0) return 'Nothing to review';
  return `${caseCount}${caseCount >= ADMIN_PAGE_SIZE ? ' or more' : ''} waiting for review`;
}

export interface AdminViewProps {
  /** The size of the queue's first page, once it has loaded. */
  caseCount: number | undefined;
  onOpen: (route: AdminRoute) => void;
}

export function AdminView({ caseCount, onOpen }: AdminViewProps): ReactNode {
  return (
    <Screen title="Admin" layout="flush" banner={<OfflineBanner />}>
      <SectionHeader title="Moderation" />
      <ListRow icon={Flag} title="Reports" subtitle={describeQueue(caseCount)} onPress={() => onOpen('AdminReports')} />
      <ListRow
        icon={Ban}
        title="Suspended members"
        subtitle="Lift a suspension"
        onPress={() => onOpen('AdminSuspensions')}
      />
      <ListRow
        icon={ScrollText}
        title="Action log"
        subtitle="Who decided what, and when"
        hasDivider={false}
        onPress={() => onOpen('AdminActions')}
      />
      <SectionHeader title="Directory" />
      <ListRow
        icon={BadgeCheck}
        title="Dealers"
        subtitle="Approve applications or revoke a badge"
        onPress={() => onOpen('AdminDealers')}
      />
      <ListRow
        icon={CalendarDays}
        title="Coin shows"
        subtitle="Add, edit or delete a show"
        hasDivider={false}
        onPress={() => onOpen('AdminEvents')}
      />
    </Screen>
  );
}
