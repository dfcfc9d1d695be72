import type { Currency } from '../common/currency';
import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { quantitySchema } from '../common/weight';
import { priceSchema } from '../marketplace/listing';

export const MAX_QUOTE_VALIDITY_MINUTES = 7 * 24 * 60;

export const quoteRequestFieldsSchema = z.object({
  /** From the requester's side: `buy` asks for the dealer's selling price. */
  direction: z.enum(['buy', 'sell']),
  items: z.string().trim().min(3, 'Say which items you mean.').max(1000, 'Use at most 1,000 characters.'),
  quantity: quantitySchema,
});
export type QuoteRequestFields = z.infer<typeof quoteRequestFieldsSchema>;

export const quoteAnswerFieldsSchema = z.object({
  /** The price of the whole request. */
  amount: priceSchema,
  currency: currencySchema,
  validityMinutes: z.int().min(1).max(MAX_QUOTE_VALIDITY_MINUTES),
  note: z.string().trim().max(500, 'Use at most 500 characters.'),
});
export type QuoteAnswerFields = z.infer<typeof quoteAnswerFieldsSchema>;

export interface QuoteAnswer {
  /** The id of the message that carries it. */
  id: string;
  amount: string;
  currency: Currency;
  note: string;
  validUntil: EpochMs;
}

export type QuoteStatus = 'open' | 'answered' | 'closed';

export interface QuoteRequest extends QuoteRequestFields {
  id: string;
  requesterId: string;
  dealerId: string;
  conversationId: string;
  status: QuoteStatus;
  /** The latest answer. The dealer can answer again until the request is closed. */
  answer: QuoteAnswer | null;
  createdAt: EpochMs;
  updatedAt: EpochMs;
}

export const QUOTE_REQUESTS_PATH = 'quoteRequests';

export function getQuoteRequestPath(quoteId: string): DocumentPath<QuoteRequest> {
  return `${QUOTE_REQUESTS_PATH}/${quoteId}`;
}

export function isQuoteAnswerExpired({ validUntil }: QuoteAnswer, now: EpochMs): boolean {
  return now >= validUntil;
}
