import type { DealerApplication } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';

import BadgeCheck from 'lucide-react-native/icons/badge-check';

import { EmptyState } from '../../../ui/EmptyState';
import { formatDate } from '../../../ui/formatDate';
import { ListRow } from '../../../ui/ListRow';
import { toOptions } from '../../../ui/option';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column } from '../../../ui/Stack';
import { Avatar } from '../../photos/Avatar';

export type ApplicationGroup = 'pending' | 'verified' | 'refused';

const GROUP_OPTIONS = toOptions<ApplicationGroup>({ pending: 'Pending', verified: 'Verified', refused: 'Refused' });

const EMPTY_TEXTS: Record<ApplicationGroup, { title: string; message: string }> = {
  pending: { title: 'Nothing to review', message: 'New dealer applications appear here, oldest first.' },
  verified: { title: 'No verified dealers', message: 'Dealers appear here once you approve them.' },
  refused: { title: 'Nobody was refused', message: 'Rejected applications and revoked dealers appear here.' },
};

export interface AdminDealersViewProps {
  group: ApplicationGroup;
  applications: RemoteData<PagedItems<DealerApplication>>;
  onChangeGroup: (group: ApplicationGroup) => void;
  onOpenApplication: (dealerId: string) => void;
}

export function AdminDealersView({
  group,
  applications,
  onChangeGroup,
  onOpenApplication,
}: AdminDealersViewProps): ReactNode {
  const renderRow = ({ id, businessName, city, submittedAt }: DealerApplication): ReactNode => (
    <ListRow
      title={businessName}
      subtitle={`${city}\nApplied ${formatDate(submittedAt)}`}
      leading={<Avatar name={businessName} url={null} />}
      onPress={() => onOpenApplication(id)}
    />
  );
  const emptyState = <EmptyState icon={BadgeCheck} {...EMPTY_TEXTS[group]} />;

  return (
    <Screen title="Dealer applications" layout="fixed" banner={<OfflineBanner remote={applications} />}>
      <Column inset>
        <SegmentedControl label="Status" options={GROUP_OPTIONS} value={group} onChange={onChangeGroup} />
      </Column>
      <RemoteContent remote={applications}>
        {(pages) => <PagedList pages={pages} empty={emptyState} renderItem={renderRow} />}
      </RemoteContent>
    </Screen>
  );
}
