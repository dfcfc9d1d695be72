import type { Conversation } from '@fineweight/core/messages/conversation';
import type { DealFollowUp } from './DealCard';

import { toPurchasedHoldingFields } from '@fineweight/core/messages/deal';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { useSourceHoldingId } from '../../marketplace/useSourceHoldingId';

/** Returns null before the deal is completed, and for a seller whose listing has no holding behind it. */
export function useDealFollowUp({ listing, offer }: Conversation): DealFollowUp | null {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const isCompleted = offer?.status === 'completed';
  const holdingId = useSourceHoldingId(isCompleted ? listing : null);
  if (!isCompleted || !listing) return null;

  if (listing.sellerId !== uid) {
    return {
      label: 'Add to my stack',
      message: "It's yours. Add it to your stack with the details already filled in.",
      onPress: () => navigation.navigate('HoldingForm', { initialFields: toPurchasedHoldingFields(listing, offer) }),
    };
  }
  if (!holdingId) return null;

  const { terms } = offer;
  const price = terms.type === 'price' ? { proceeds: terms.amount, currency: terms.currency } : {};
  return {
    label: 'Record the sale',
    message: 'This came from your stack. Record the sale to update the holding and see your gain.',
    onPress: () => navigation.navigate('SaleForm', { holdingId, quantity: listing.quantity, ...price }),
  };
}
