import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import { RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { RADIUS } from '../../ui/theme';
import { UnavailableListingView } from './UnavailableListingView';

export interface ListingLoaderProps {
  remote: RemoteData<Listing | null>;
  /** Renders a whole screen. */
  children: (listing: Listing) => ReactNode;
}

/** The screen of a listing that is loading, failed to load or is unavailable. */
export function ListingLoader({ remote, children }: ListingLoaderProps): ReactNode {
  if (remote.status === 'ready') return remote.data ? children(remote.data) : <UnavailableListingView />;
  const skeleton = (
    <SkeletonGroup gap="lg">
      <Skeleton height={290} radius={0} />
      <Column inset gap="md">
        <Skeleton width="70%" height={18} />
        <Skeleton width="40%" height={26} />
        <Skeleton height={64} radius={RADIUS.card} />
      </Column>
    </SkeletonGroup>
  );
  return (
    <Screen layout="flush">
      <RemoteContent remote={remote} skeleton={skeleton}>
        {() => null}
      </RemoteContent>
    </Screen>
  );
}
