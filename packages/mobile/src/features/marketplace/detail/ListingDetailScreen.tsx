import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { createWishItemsQuery } from '@fineweight/core/favorites/queries';
import { createListingLink } from '@fineweight/core/marketplace/listingLink';
import { getReadyData } from '../../../services/backend/remoteData';
import { useLiveQuery } from '../../../services/backend/useLiveData';
import { useServices } from '../../../services/services';
import { formatMoney } from '../../../ui/formatNumber';
import { useAppNavigation } from '../../../ui/navigation';
import { useMember } from '../../auth/useMember';
import { useBlockedUids } from '../../messages/blockedMembers';
import { ListingContactActions } from '../../messages/ListingContactActions';
import { ListingLoader } from '../ListingLoader';
import { UnavailableListingView } from '../UnavailableListingView';
import { useListing } from '../useListing';
import { ListingDetailView } from './ListingDetailView';
import { useOwnerActions } from './useOwnerActions';

const WISH_PREVIEW_COUNT = 6;

function LoadedListing({ listing }: { listing: Listing }): ReactNode {
  const navigation = useAppNavigation();
  const { share } = useServices();
  const { id, sellerId, title, askPrice, currency } = listing;
  const seller = useMember(sellerId);
  const wishes = useLiveQuery(createWishItemsQuery(sellerId, WISH_PREVIEW_COUNT));
  const ownerActions = useOwnerActions(listing);
  const isSellerBlocked = useBlockedUids().has(sellerId);
  if (isSellerBlocked) return <UnavailableListingView />;

  function shareListing(): Promise<boolean> {
    const priceText = askPrice === null ? 'for trade' : formatMoney(askPrice, currency);
    return share.shareText({ title, message: `${title}, ${priceText} on Fineweight`, url: createListingLink(id) });
  }

  return (
    <ListingDetailView
      listing={listing}
      seller={getReadyData(seller)}
      wishes={getReadyData(wishes) ?? []}
      ownerActions={ownerActions}
      contactActions={<ListingContactActions listing={listing} />}
      onShare={shareListing}
      onReport={() => navigation.navigate('Report', { targetType: 'listing', targetId: id })}
      onOpenSeller={() => navigation.navigate('MemberProfile', { uid: sellerId })}
    />
  );
}

export function ListingDetailScreen({ route }: RouteProps<'ListingDetail'>): ReactNode {
  const remote = useListing(route.params.listingId);
  return <ListingLoader remote={remote}>{(listing) => <LoadedListing listing={listing} />}</ListingLoader>;
}
