import type { Listing } from '@fineweight/core/marketplace/listing';

import { deleteListingContract, markListingSoldContract } from '@fineweight/core/marketplace/contracts';
import { LISTINGS_PATH } from '@fineweight/core/marketplace/listing';
import { useCallable } from '../../../services/backend/useCallable';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { useAppNavigation } from '../../../ui/navigation';
import { usePrompts } from '../../../ui/prompts';
import { showToast } from '../../../ui/toast';
import { useSession } from '../../auth/session';
import { useRecordListingSale } from '../useRecordListingSale';

export interface OwnerActions {
  onEdit: () => void;
  onMarkSold: () => Promise<void>;
  onDelete: () => Promise<void>;
  /** Null unless the listing has a sale to record. */
  onRecordSale: (() => void) | null;
}

/** Returns null for another user's listing. */
export function useOwnerActions(listing: Listing): OwnerActions | null {
  const navigation = useAppNavigation();
  const { confirmAction } = usePrompts();
  const markListingSold = useCallable(markListingSoldContract);
  const deleteListing = useCallable(deleteListingContract);
  const refetch = useRefetch();
  const onRecordSale = useRecordListingSale(listing);
  const { id: listingId, sellerId, acceptedOfferId } = listing;
  if (useSession().uid !== sellerId) return null;

  async function onMarkSold(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Mark as sold?',
      message: "It leaves the marketplace, and this can't be undone.",
      confirmLabel: 'Mark sold',
    });
    if (!isConfirmed) return;
    await markListingSold({ listingId });
    refetch(LISTINGS_PATH);
    showToast('Marked as sold');
  }

  async function onDelete(): Promise<void> {
    const pendingDealWarning = acceptedOfferId ? ' The offer you accepted can then no longer be confirmed.' : '';
    const isConfirmed = await confirmAction({
      title: 'Delete this listing?',
      message: `Other members can no longer see it. Your conversations about it stay.${pendingDealWarning}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteListing({ listingId });
    refetch(LISTINGS_PATH);
    showToast('Listing deleted');
    if (navigation.isFocused()) navigation.goBack();
  }

  return {
    onEdit: () => navigation.navigate('ListingForm', { listingId }),
    onMarkSold,
    onDelete,
    onRecordSale,
  };
}
