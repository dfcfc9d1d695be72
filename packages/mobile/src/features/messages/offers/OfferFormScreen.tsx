import type { Conversation } from '@fineweight/core/messages/conversation';
import type { OfferTerms } from '@fineweight/core/messages/offer';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import TagIcon from 'lucide-react-native/icons/tag';
import { useState } from 'react';

import { makeOfferContract } from '@fineweight/core/messages/contracts';
import { canStartOffer } from '@fineweight/core/messages/offer';
import { useCallable } from '../../../services/backend/useCallable';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { useAppNavigation } from '../../../ui/navigation';
import { Screen } from '../../../ui/Screen';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { ConversationLoader } from '../ConversationLoader';
import { useConversationListing } from '../useConversationListing';
import { useSubmissionId } from '../useSubmissionId';
import { OfferFormView } from './OfferFormView';

interface LoadedOfferFormProps {
  conversation: Conversation;
  counteredOfferId: string | null;
}

function LoadedOfferForm({ conversation, counteredOfferId }: LoadedOfferFormProps): ReactNode {
  const navigation = useAppNavigation();
  const listing = useConversationListing(conversation);
  const makeOffer = useCallable(makeOfferContract);
  const requestPushPermission = useRequestPushPermission();
  const getOfferId = useSubmissionId();
  // Later changes must not replace a form in use. The server refuses an offer that they have overtaken.
  const [openOffer] = useState(() => (canStartOffer(conversation.offer, Date.now()) ? null : conversation.offer));
  const conversationId = conversation.id;
  const showConversation = (): void => navigation.popTo('Conversation', { conversationId });

  async function sendOffer(terms: OfferTerms): Promise<void> {
    await makeOffer({ conversationId, offerId: getOfferId(terms), terms, counteredOfferId });
    if (navigation.isFocused()) showConversation();
    void requestPushPermission();
  }

  if (!listing || (openOffer && openOffer.id !== counteredOfferId)) {
    return (
      <Screen kind="modal" title="Make offer">
        <EmptyState icon={TagIcon} title="An offer is already open" message="Settle it before you make another.">
          <Button label="See the offer" onPress={showConversation} />
        </EmptyState>
      </Screen>
    );
  }
  return <OfferFormView listing={listing.summary} counteredTerms={openOffer?.terms ?? null} onSubmit={sendOffer} />;
}

export function OfferFormScreen({ route }: RouteProps<'OfferForm'>): ReactNode {
  const { conversationId, counteredOfferId = null } = route.params;
  return (
    <ConversationLoader conversationId={conversationId}>
      {(conversation) => <LoadedOfferForm conversation={conversation} counteredOfferId={counteredOfferId} />}
    </ConversationLoader>
  );
}
