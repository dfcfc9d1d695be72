import type { Conversation } from '@fineweight/core/messages/conversation';
import type { DealFollowUp } from './DealCard';

import { findPurchasedHolding, toPurchasedHoldingFields } from '@fineweight/core/messages/deal';
import { getReadyData } from '../../../services/backend/remoteData';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { useListing } from '../../marketplace/useListing';
import { useRecordListingSale } from '../../marketplace/useRecordListingSale';
import { useHoldingSnapshot } from '../../portfolio/holdingStoreContext';

/** Returns null before the deal is completed, and for a seller who has no sale to record. */
export function useDealFollowUp({ listing, listingId, offer }: Conversation): DealFollowUp | null {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const { holdings } = useHoldingSnapshot();
  const isCompleted = offer?.status === 'completed';
  const recordSale = useRecordListingSale(getReadyData(useListing(isCompleted ? listingId : null)));
  if (!isCompleted || !listing || !holdings) return null;

  if (listing.sellerId === uid) {
    const message = 'This came from your stack. Record the sale to update the holding and see your gain.';
    return recordSale && { label: 'Record the sale', message, onPress: recordSale };
  }

  const purchasedHolding = findPurchasedHolding(holdings, listing, offer);
  if (purchasedHolding) {
    return {
      label: 'View holding',
      message: "It's in your stack.",
      onPress: () => navigation.navigate('HoldingDetail', { holdingId: purchasedHolding.id }),
    };
  }
  return {
    label: 'Add to my stack',
    message: "It's yours. Add it to your stack with the details already filled in.",
    onPress: () => navigation.navigate('HoldingForm', { initialFields: toPurchasedHoldingFields(listing, offer) }),
  };
}
