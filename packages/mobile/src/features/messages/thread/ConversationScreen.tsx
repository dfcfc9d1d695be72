import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Message } from '@fineweight/core/messages/message';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';
import type { OutgoingMessage } from '../outbox';

import { getQuoteRequestPath } from '@fineweight/core/dealers/quote';
import { sendMessageContract } from '@fineweight/core/messages/contracts';
import { createMessagesQuery } from '@fineweight/core/messages/queries';
import { getReadyData } from '../../../services/backend/remoteData';
import { useCallable } from '../../../services/backend/useCallable';
import { useLiveDocument } from '../../../services/backend/useLiveData';
import { useLivePages } from '../../../services/backend/useLivePages';
import { useAppNavigation } from '../../../ui/navigation';
import { useCloseQuote } from '../../dealers/quotes/useCloseQuote';
import { useMutedLink } from '../../notifications/useMutedLink';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { useUploadPhotos } from '../../photos/useUploadPhotos';
import { useBlockedUids, useUnblockMember } from '../blockedMembers';
import { ConversationLoader } from '../ConversationLoader';
import { useDealFollowUp } from '../offers/useDealFollowUp';
import { useOfferAction } from '../offers/useOfferAction';
import { useConversationListing } from '../useConversationListing';
import { useConversationCounterpart } from '../useCounterpart';
import { useCounterpartMenu } from '../useCounterpartMenu';
import { ConversationView } from './ConversationView';
import { useOutbox } from './useOutbox';
import { useReadReceipt } from './useReadReceipt';

const NO_MESSAGES: Message[] = [];

function useDeliverMessage(): (message: OutgoingMessage) => Promise<void> {
  const uploadPhotos = useUploadPhotos();
  const sendMessage = useCallable(sendMessageContract);
  const requestPushPermission = useRequestPushPermission();

  return async ({ id, conversationId, text, photoUris }) => {
    await sendMessage({ conversationId, messageId: id, text, photoUrls: await uploadPhotos(photoUris) });
    void requestPushPermission();
  };
}

function LoadedConversation({ conversation }: { conversation: Conversation }): ReactNode {
  const { id: conversationId, quoteId } = conversation;
  const navigation = useAppNavigation();
  const counterpart = useConversationCounterpart(conversation);
  const isBlocked = useBlockedUids().has(counterpart.uid);
  const listing = useConversationListing(conversation);
  const quote = getReadyData(useLiveDocument(quoteId ? getQuoteRequestPath(quoteId) : null));
  const history = useLivePages(createMessagesQuery(conversationId), ({ sequence }) => sequence);
  const outbox = useOutbox(conversationId, getReadyData(history)?.items ?? NO_MESSAGES, useDeliverMessage());
  const dealFollowUp = useDealFollowUp(conversation);
  const openMenu = useCounterpartMenu(counterpart);
  const unblockMember = useUnblockMember();
  const takeOfferAction = useOfferAction(conversation);
  const closeQuote = useCloseQuote();
  useReadReceipt(conversation, history.status === 'ready');

  return (
    <ConversationView
      conversation={conversation}
      counterpart={counterpart}
      isBlocked={isBlocked}
      listing={listing}
      quote={quote ?? null}
      history={history}
      outbox={outbox}
      dealFollowUp={dealFollowUp}
      onOpenMenu={openMenu}
      onUnblock={() => unblockMember(counterpart.uid)}
      onOpenListing={(listingId) => navigation.navigate('ListingDetail', { listingId })}
      onMakeOffer={(counteredOfferId) => navigation.navigate('OfferForm', { conversationId, counteredOfferId })}
      onOfferAction={takeOfferAction}
      onAnswerQuote={(request) => navigation.navigate('QuoteAnswerForm', { quote: request })}
      onCloseQuote={closeQuote}
    />
  );
}

export function ConversationScreen({ route }: RouteProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  useMutedLink({ route: 'Conversation', params: { conversationId } });
  return (
    <ConversationLoader conversationId={conversationId}>
      {(conversation) => <LoadedConversation conversation={conversation} />}
    </ConversationLoader>
  );
}
