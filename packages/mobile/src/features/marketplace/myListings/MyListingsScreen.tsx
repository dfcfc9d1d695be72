import type { ReactNode } from 'react';

import { createSellerListingsQuery, ENDED_STATUSES, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { usePagedQuery } from '../../../services/backend/useFetchedData';
import { useLiveQuery } from '../../../services/backend/useLiveData';
import { useSession } from '../../auth/session';
import { usePlanLimits } from '../../membership/usePlan';
import { useStartListing } from '../useStartListing';
import { MyListingsView } from './MyListingsView';

export function MyListingsScreen(): ReactNode {
  const { uid } = useSession();
  const startListing = useStartListing();
  return (
    <MyListingsView
      openListings={useLiveQuery(createSellerListingsQuery(uid, OPEN_STATUSES))}
      endedListings={usePagedQuery(createSellerListingsQuery(uid, ENDED_STATUSES))}
      listingLimit={usePlanLimits().activeListings}
      onNewListing={() => startListing()}
    />
  );
}
