import type { Currency } from '../common/currency';
import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { QuoteAnswer, QuoteRequestFields } from '../dealers/quote';
import type { OfferAction, OfferTerms, StoredOfferStatus } from './offer';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_MESSAGE_PHOTOS = 4;

export interface TextContent {
  kind: 'text';
  text: string;
  photoUrls: string[];
}

export interface OfferContent {
  kind: 'offer';
  terms: OfferTerms;
  counteredOfferId: string | null;
}

export interface OfferEventContent {
  kind: 'offerEvent';
  offerId: string;
  action: OfferAction;
  /** The offer's status after `action`. */
  status: StoredOfferStatus;
}

export type MessageContent =
  | TextContent
  | OfferContent
  | OfferEventContent
  | { kind: 'quoteRequest'; request: QuoteRequestFields }
  | { kind: 'quoteAnswer'; answer: QuoteAnswer }
  | { kind: 'quoteClosed' };

/** A message never changes, so a loaded page of history cannot become stale. */
export type Message = MessageContent & {
  id: string;
  senderId: string;
  /** The position in the conversation, counted from 1 without gaps. */
  sequence: number;
  createdAt: EpochMs;
};

export function getMessagesPath(conversationId: string): string {
  return `conversations/${conversationId}/messages`;
}

export function getMessagePath(conversationId: string, messageId: string): DocumentPath<Message> {
  return `${getMessagesPath(conversationId)}/${messageId}`;
}

const OFFER_EVENT_LABELS: Record<OfferAction, string> = {
  accept: 'Accepted the offer',
  decline: 'Declined the offer',
  withdraw: 'Withdrew the offer',
  confirm: 'Confirmed the deal',
  cancel: 'Cancelled the deal',
};

export type MoneyFormatter = (amount: string, currency: Currency) => string;

/** One line of text, for the conversation list and for a notification. */
export function summarizeMessage(content: MessageContent, formatMoney: MoneyFormatter): string {
  switch (content.kind) {
    case 'text':
      return content.text.replace(/\s+/g, ' ') || (content.photoUrls.length === 1 ? 'Photo' : 'Photos');
    case 'offer': {
      const { terms, counteredOfferId } = content;
      const value = terms.type === 'price' ? formatMoney(terms.amount, terms.currency) : terms.description;
      return `${counteredOfferId ? 'Countered with' : 'Offered'} ${value}`;
    }
    case 'offerEvent':
      return content.status === 'completed' ? 'Completed the deal' : OFFER_EVENT_LABELS[content.action];
    case 'quoteRequest':
      return `Requested a quote to ${content.request.direction} ${content.request.items}`;
    case 'quoteAnswer':
      return `Quoted ${formatMoney(content.answer.amount, content.answer.currency)}`;
    case 'quoteClosed':
      return 'Closed the quote request';
  }
}
