import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';

import { openConversationContract } from '@fineweight/core/messages/contracts';
import { useCallable } from '../../services/backend/useCallable';
import { Button } from '../../ui/Button';
import { useAppNavigation } from '../../ui/navigation';

export interface ListingContactActionsProps {
  /** An active listing of another user. */
  listing: Pick<Listing, 'id' | 'acceptedOfferId'>;
}

/** The buttons for a `Screen` footer. */
export function ListingContactActions({ listing }: ListingContactActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const openConversation = useCallable(openConversationContract);

  async function openScreen(routeName: 'OfferForm' | 'Conversation'): Promise<void> {
    const { conversationId } = await openConversation({ listingId: listing.id });
    navigation.navigate(routeName, { conversationId });
  }

  return (
    <>
      {listing.acceptedOfferId === null && (
        <Button fill label="Make offer" variant="secondary" onPress={() => openScreen('OfferForm')} />
      )}
      <Button fill label="Message seller" onPress={() => openScreen('Conversation')} />
    </>
  );
}
