import type { QuoteRequest } from '@fineweight/core/dealers/quote';
import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Message } from '@fineweight/core/messages/message';
import type { OfferAction } from '@fineweight/core/messages/offer';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { LivePagedItems } from '../../../services/backend/useLivePages';
import type { DealFollowUp } from '../offers/DealCard';
import type { MessageInput } from '../outbox';
import type { ConversationListing } from '../useConversationListing';
import type { Counterpart } from '../useCounterpart';
import type { MessageListHandle } from './MessageList';
import type { Outbox } from './useOutbox';

import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { canStartOffer, getOfferActions } from '@fineweight/core/messages/offer';
import { getOfferStatuses } from '@fineweight/core/messages/timeline';
import { IconButton, TextButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Notice } from '../../../ui/Notice';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { useNow } from '../../../ui/useNow';
import { useSession } from '../../auth/session';
import { QuoteHeader } from '../../dealers/quotes/QuoteHeader';
import { DealCard } from '../offers/DealCard';
import { NO_PAYMENTS_TEXT } from '../offers/formatOffer';
import { Composer } from './Composer';
import { ListingHeader } from './ListingHeader';
import { MessageList } from './MessageList';

export interface ConversationViewProps {
  conversation: Conversation;
  counterpart: Counterpart;
  /** The user has blocked the counterpart. */
  isBlocked: boolean;
  listing: ConversationListing | null;
  quote: QuoteRequest | null;
  history: RemoteData<LivePagedItems<Message>>;
  outbox: Outbox;
  dealFollowUp: DealFollowUp | null;
  onOpenMenu: () => unknown;
  onUnblock: () => unknown;
  onOpenListing: (listingId: string) => void;
  onMakeOffer: (counteredOfferId?: string) => void;
  onOfferAction: (action: OfferAction) => Promise<void>;
  onAnswerQuote: (quote: QuoteRequest) => void;
  onCloseQuote: (quoteId: string) => Promise<void>;
}

/** The user can only back out of an offer when its listing or its counterpart is gone. */
const ENDING_ACTIONS: OfferAction[] = ['decline', 'withdraw', 'cancel'];

function getShownOfferActions(props: ConversationViewProps, uid: string, now: number): OfferAction[] {
  const { conversation, counterpart, isBlocked, listing } = props;
  const actions = conversation.offer ? getOfferActions(conversation.offer, uid, now) : [];
  if (isBlocked || counterpart.isDeleted) return actions.filter((action) => ENDING_ACTIONS.includes(action));
  return listing?.availability === 'available' ? actions : actions.filter((action) => action !== 'accept');
}

export function ConversationView(props: ConversationViewProps): ReactNode {
  const { conversation, counterpart, isBlocked, listing, quote, history, outbox, onMakeOffer, onOfferAction } = props;
  const { uid } = useSession();
  const now = useNow();
  const listRef = useRef<MessageListHandle>(null);
  const { offer } = conversation;
  const canContact = !isBlocked && !counterpart.isDeleted;
  const canMakeOffer = canContact && listing?.availability === 'available' && canStartOffer(offer, now);
  const offerActions = getShownOfferActions(props, uid, now);
  const answerQuote = canContact && quote?.dealerId === uid ? () => props.onAnswerQuote(quote) : undefined;

  function sendMessage(input: MessageInput): void {
    outbox.sendMessage(input);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderMessages(pages: LivePagedItems<Message>): ReactNode {
    if (pages.items.length === 0 && outbox.pendingMessages.length === 0) {
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.grow}>
          <EmptyState icon={MessageCircle} title="Ask about this listing" message={NO_PAYMENTS_TEXT} />
        </ScrollView>
      );
    }
    const dealCard =
      offer?.status === 'accepted' || offer?.status === 'completed' ? (
        <DealCard
          offer={offer}
          counterpartName={counterpart.name}
          actions={offerActions}
          followUp={props.dealFollowUp}
          onAction={onOfferAction}
        />
      ) : null;
    const context = {
      conversation,
      counterpartName: counterpart.name,
      offerStatuses: getOfferStatuses([...pages.items].reverse(), offer, now),
      offerActions,
      currentAnswerId: quote?.status === 'answered' ? quote.answer?.id : undefined,
      now,
      onOfferAction,
      onCounterOffer: onMakeOffer,
      onAnswerQuote: quote?.status === 'open' ? answerQuote : undefined,
    };
    return <MessageList ref={listRef} history={pages} outbox={outbox} context={context} trailing={dealCard} />;
  }

  function renderFooter(): ReactNode {
    if (counterpart.isDeleted) return <Notice isBanner message="This member has deleted their account." />;
    if (isBlocked) {
      const unblockButton = <TextButton label="Unblock" onPress={props.onUnblock} />;
      return <Notice isBanner icon={Ban} message="You blocked this member." trailing={unblockButton} />;
    }
    return <Composer conversationId={conversation.id} onSend={sendMessage} />;
  }

  return (
    <Screen
      title={counterpart.isLoading ? undefined : counterpart.name}
      layout="fixed"
      actions={!counterpart.isDeleted && <IconButton label="More options" icon={Ellipsis} onPress={props.onOpenMenu} />}
      banner={<OfflineBanner remote={history} />}
    >
      {listing && (
        <ListingHeader
          listing={listing}
          onOpen={() => props.onOpenListing(listing.summary.id)}
          onMakeOffer={canMakeOffer ? () => onMakeOffer() : undefined}
        />
      )}
      {quote && <QuoteHeader quote={quote} onAnswer={answerQuote} onClose={() => props.onCloseQuote(quote.id)} />}
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.fill}>
        <Column fill>
          <RemoteContent remote={history}>{renderMessages}</RemoteContent>
        </Column>
        {renderFooter()}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, grow: { flexGrow: 1 } });
