import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Offer, OfferAction } from '@fineweight/core/messages/offer';
import type { Confirmation } from '../../../ui/prompts';

import { getReputationPath } from '@fineweight/core/auth/profile';
import { LISTINGS_PATH } from '@fineweight/core/marketplace/listing';
import { respondToOfferContract } from '@fineweight/core/messages/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { usePrompts } from '../../../ui/prompts';
import { formatOfferTerms, NO_PAYMENTS_TEXT } from './formatOffer';

function getConfirmation(action: OfferAction, { terms }: Offer): Confirmation {
  switch (action) {
    case 'accept':
      return {
        title: terms.type === 'price' ? `Accept ${formatOfferTerms(terms)}?` : 'Accept this trade?',
        message: `The listing is reserved until you both confirm the deal or one of you cancels. ${NO_PAYMENTS_TEXT}`,
        confirmLabel: 'Accept offer',
      };
    case 'decline':
      return {
        title: 'Decline this offer?',
        message: 'Either of you can make a new one.',
        confirmLabel: 'Decline offer',
        isDestructive: true,
      };
    case 'withdraw':
      return {
        title: 'Withdraw your offer?',
        message: 'It can no longer be accepted. You can make a new one.',
        confirmLabel: 'Withdraw offer',
        isDestructive: true,
      };
    case 'confirm':
      return {
        title: 'Has everything changed hands?',
        message: "Once you both confirm, the listing is sold and the deal can't be cancelled.",
        confirmLabel: 'Confirm deal',
        cancelLabel: 'Not yet',
      };
    case 'cancel':
      return {
        title: 'Cancel this deal?',
        message: 'The listing is no longer reserved for it.',
        confirmLabel: 'Cancel deal',
        cancelLabel: 'Keep deal',
        isDestructive: true,
      };
  }
}

/** Returns a function that asks for confirmation, then takes an action on the conversation's latest offer. */
export function useOfferAction({ id, offer, participantIds }: Conversation): (action: OfferAction) => Promise<void> {
  const { confirmAction } = usePrompts();
  const respondToOffer = useCallable(respondToOfferContract);
  const refetch = useRefetch();

  return async (action) => {
    if (!offer || !(await confirmAction(getConfirmation(action, offer)))) return;
    await respondToOffer({ conversationId: id, offerId: offer.id, action });
    for (const path of [LISTINGS_PATH, ...participantIds.map(getReputationPath)]) refetch(path);
  };
}
