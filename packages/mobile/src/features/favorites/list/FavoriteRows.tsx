import type { Dealer } from '@fineweight/core/dealers/dealer';
import type { Favorite } from '@fineweight/core/favorites/favorite';
import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Store from 'lucide-react-native/icons/store';

import { toListingSummary } from '@fineweight/core/marketplace/listing';
import { getReadyData } from '../../../services/backend/remoteData';
import { TextButton } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { useAppNavigation } from '../../../ui/navigation';
import { ListSkeleton, Skeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { DealerRow } from '../../dealers/DealerRow';
import { UNAVAILABLE_LISTING_TEXT } from '../../marketplace/formatListing';
import { ListingPrice } from '../../marketplace/ListingPrice';
import { ListingRow } from '../../marketplace/ListingRow';
import { MemberName } from '../../marketplace/MemberName';
import { useBlockedUids } from '../../messages/blockedMembers';
import { FavoriteButton } from '../FavoriteButton';

export interface FavoriteListingRowProps {
  favorite: Favorite;
  remote: RemoteData<Listing | null>;
}

export function FavoriteListingRow({ favorite, remote }: FavoriteListingRowProps): ReactNode {
  const blockedUids = useBlockedUids();
  const { targetId, listing: summary } = favorite;
  const listing = getReadyData(remote);
  const trailing = <FavoriteButton targetType="listing" targetId={targetId} listing={summary} />;

  if (listing?.status === 'active' && !blockedUids.has(listing.sellerId)) {
    return (
      <ListingRow {...toListingSummary(listing)} trailing={trailing}>
        <ListingPrice listing={listing} />
        <MemberName member={listing.seller} variant="secondary" color="textMuted" />
      </ListingRow>
    );
  }
  if (!summary) return null;
  return (
    <ListingRow id={targetId} {...summary} photoUrl={null} trailing={trailing}>
      {remote.status === 'loading' ? (
        <Skeleton width="40%" height={14} />
      ) : (
        <Text variant="secondary" color="textMuted">
          {remote.status === 'error' ? "The price didn't load" : UNAVAILABLE_LISTING_TEXT}
        </Text>
      )}
    </ListingRow>
  );
}

export interface FavoriteDealerRowProps {
  dealerId: string;
  remote: RemoteData<Dealer | null>;
}

export function FavoriteDealerRow({ dealerId, remote }: FavoriteDealerRowProps): ReactNode {
  const navigation = useAppNavigation();
  if (remote.status === 'loading') return <ListSkeleton rowCount={1} />;
  if (remote.status === 'error') {
    const retryButton = <TextButton label="Retry" onPress={remote.retry} />;
    return <ListRow icon={CircleAlert} title="This dealer didn't load" trailing={retryButton} />;
  }
  if (!remote.data) {
    const removeButton = <FavoriteButton targetType="dealer" targetId={dealerId} />;
    return <ListRow icon={Store} title="No longer in the directory" titleColor="textMuted" trailing={removeButton} />;
  }
  return <DealerRow dealer={remote.data} onPress={() => navigation.navigate('DealerProfile', { dealerId })} />;
}
