import type { EpochMs } from '@fineweight/core/common/time';
import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Message } from '@fineweight/core/messages/message';
import type { OfferAction, OfferStatus } from '@fineweight/core/messages/offer';
import type { ReactNode } from 'react';

import { summarizeMessage } from '@fineweight/core/messages/message';
import { formatMoney } from '../../../ui/formatNumber';
import { Text } from '../../../ui/Text';
import { useSession } from '../../auth/session';
import { QuoteAnswerCard, QuoteRequestCard } from '../../dealers/quotes/QuoteCards';
import { OfferCard } from '../offers/OfferCard';
import { MessageBubble } from './MessageBubble';

/** What every message of one conversation needs in order to render. */
export interface MessageContext {
  conversation: Conversation;
  counterpartName: string;
  offerStatuses: ReadonlyMap<string, OfferStatus>;
  /** The actions that the user can take on the latest offer. */
  offerActions: OfferAction[];
  /** The dealer's latest answer, until the quote request is closed. */
  currentAnswerId: string | undefined;
  now: EpochMs;
  onOfferAction: (action: OfferAction) => Promise<void>;
  onCounterOffer: (offerId: string) => void;
  /** Given for the dealer while the quote request has no answer. */
  onAnswerQuote: (() => void) | undefined;
}

export interface StoredMessageProps {
  message: Message;
  context: MessageContext;
}

export function StoredMessage({ message, context }: StoredMessageProps): ReactNode {
  const { conversation, now } = context;
  const isOwn = message.senderId === useSession().uid;
  const senderName = isOwn ? 'You' : context.counterpartName;

  switch (message.kind) {
    case 'text':
      return <MessageBubble text={message.text} photoUrls={message.photoUrls} senderName={senderName} isOwn={isOwn} />;
    case 'offer': {
      const currentOffer = conversation.offer?.id === message.id ? conversation.offer : null;
      return (
        conversation.listing && (
          <OfferCard
            content={message}
            status={context.offerStatuses.get(message.id) ?? 'expired'}
            lot={conversation.listing}
            isOwn={isOwn}
            expiresAt={currentOffer?.expiresAt ?? null}
            now={now}
            actions={currentOffer ? context.offerActions : []}
            onAction={context.onOfferAction}
            onCounter={() => context.onCounterOffer(message.id)}
          />
        )
      );
    }
    case 'quoteRequest':
      return <QuoteRequestCard request={message.request} isOwn={isOwn} onAnswer={context.onAnswerQuote} />;
    case 'quoteAnswer': {
      const isCurrent = context.currentAnswerId === message.id;
      return <QuoteAnswerCard answer={message.answer} isOwn={isOwn} isCurrent={isCurrent} now={now} />;
    }
    case 'offerEvent':
    case 'quoteClosed':
      return (
        <Text variant="secondaryMedium" color="textMuted" align="center">
          {`${senderName} ${summarizeMessage(message, formatMoney).toLowerCase()}`}
        </Text>
      );
  }
}
