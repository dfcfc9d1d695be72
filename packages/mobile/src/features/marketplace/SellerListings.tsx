import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import { toListingPreview } from '@fineweight/core/marketplace/listing';
import { createSellerListingsQuery } from '@fineweight/core/marketplace/queries';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { RemoteContent } from '../../ui/RemoteContent';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useBlockedUids } from '../messages/blockedMembers';
import { ListingGrid, ListingGridSkeleton } from './ListingGrid';

export interface SellerListingsViewProps {
  listings: RemoteData<Listing[]>;
}

export function SellerListingsView({ listings }: SellerListingsViewProps): ReactNode {
  return (
    <RemoteContent remote={listings} skeleton={<ListingGridSkeleton cardCount={2} />}>
      {(items) =>
        items.length > 0 ? (
          <ListingGrid listings={items.map(toListingPreview)} />
        ) : (
          <Column inset>
            <Text color="textMuted">Nothing is listed right now.</Text>
          </Column>
        )
      }
    </RemoteContent>
  );
}

export interface SellerListingsProps {
  uid: string;
}

/** One user's active listings, or none when that user is blocked. */
export function SellerListings({ uid }: SellerListingsProps): ReactNode {
  const isBlocked = useBlockedUids().has(uid);
  const listings = useLiveQuery(isBlocked ? null : createSellerListingsQuery(uid, ['active']));
  return <SellerListingsView listings={isBlocked ? { status: 'ready', data: [] } : listings} />;
}
