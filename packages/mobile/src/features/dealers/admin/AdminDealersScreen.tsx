import type { DealerStatus } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';
import type { ApplicationGroup } from './AdminDealersView';

import { useState } from 'react';

import { createDealerApplicationsQuery } from '@fineweight/core/dealers/queries';
import { useFreshPages } from '../../../services/backend/useFreshPages';
import { useAppNavigation } from '../../../ui/navigation';
import { AdminDealersView } from './AdminDealersView';

const STATUSES_BY_GROUP: Record<ApplicationGroup, DealerStatus[]> = {
  pending: ['pending'],
  verified: ['verified'],
  refused: ['rejected', 'revoked'],
};

export function AdminDealersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<ApplicationGroup>('pending');
  const applications = useFreshPages(createDealerApplicationsQuery(STATUSES_BY_GROUP[group]));
  return (
    <AdminDealersView
      group={group}
      applications={applications}
      onChangeGroup={setGroup}
      onOpenApplication={(dealerId) => navigation.navigate('DealerReview', { dealerId })}
    />
  );
}
