import type { EpochMs } from '@fineweight/core/common/time';
import type { QuoteAnswer, QuoteRequestFields, QuoteStatus } from '@fineweight/core/dealers/quote';
import type { TagProps } from '../../../ui/Tag';

import { isQuoteAnswerExpired } from '@fineweight/core/dealers/quote';
import { formatNumber } from '../../../ui/formatNumber';
import { formatDayAndTime } from '../../messages/formatMessageTime';

export const QUOTE_STATUS_TAGS: Record<QuoteStatus, TagProps> = {
  open: { label: 'Open', tone: 'accent' },
  answered: { label: 'Answered', tone: 'gain' },
  closed: { label: 'Closed' },
};

/** "Buying · quantity 20", from the requester's side. The dealer reads "Wants to buy · quantity 20". */
export function formatQuoteDirection({ direction, quantity }: QuoteRequestFields, isRequester: boolean): string {
  const ownLabel = direction === 'buy' ? 'Buying' : 'Selling';
  return `${isRequester ? ownLabel : `Wants to ${direction}`} · quantity ${formatNumber(quantity)}`;
}

export function formatValidity(answer: QuoteAnswer, now: EpochMs): string {
  if (isQuoteAnswerExpired(answer, now)) return 'Price expired';
  return `Holds until ${formatDayAndTime(answer.validUntil, now).replace(/^To/, 'to')}`;
}
