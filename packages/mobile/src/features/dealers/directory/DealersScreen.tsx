import type { ReactNode } from 'react';

import { useState } from 'react';

import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { matchesDealerFilter } from '@fineweight/core/dealers/dealerDirectory';
import { createDealerDirectoryQuery } from '@fineweight/core/dealers/queries';
import { getReadyData, mapRemoteData } from '../../../services/backend/remoteData';
import { usePagedQuery } from '../../../services/backend/useFetchedData';
import { useLiveDocument } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import { useSession } from '../../auth/session';
import { useBlockedUids } from '../../messages/blockedMembers';
import { DealersView, NO_DEALER_FILTER } from './DealersView';

export function DealersScreen(): ReactNode {
  const navigation = useAppNavigation();
  const blockedUids = useBlockedUids();
  const application = getReadyData(useLiveDocument(getDealerApplicationPath(useSession().uid)));
  const [filter, setFilter] = useState(NO_DEALER_FILTER);
  const appliedFilter = { ...filter, searchText: useDebouncedValue(filter.searchText) };
  const dealers = mapRemoteData(usePagedQuery(createDealerDirectoryQuery(appliedFilter)), (pages) => ({
    ...pages,
    items: pages.items.filter((dealer) => matchesDealerFilter(dealer, appliedFilter) && !blockedUids.has(dealer.id)),
  }));

  return (
    <DealersView
      dealers={dealers}
      filter={filter}
      hasApplication={Boolean(application)}
      onChangeFilter={setFilter}
      onOpenDealer={(dealerId) => navigation.navigate('DealerProfile', { dealerId })}
      onOpenApplication={() => navigation.navigate('DealerApplication')}
    />
  );
}
