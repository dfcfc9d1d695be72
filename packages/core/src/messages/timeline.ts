import type { EpochMs } from '../common/time';
import type { Message } from './message';
import type { Offer, OfferStatus } from './offer';

import { toCalendarDate } from '../common/calendarDate';
import { HOUR_MS } from '../common/time';
import { getOfferStatus } from './offer';

const SEPARATOR_GAP_MS = HOUR_MS;

/** A time separator precedes the first message of a day, and a message that follows an hour of silence. */
export function needsTimeSeparator(createdAt: EpochMs, previousCreatedAt: EpochMs | undefined): boolean {
  if (previousCreatedAt === undefined || createdAt - previousCreatedAt >= SEPARATOR_GAP_MS) return true;
  return toCalendarDate(createdAt) !== toCalendarDate(previousCreatedAt);
}

/**
 * Returns the status of each offer in `messages`, which are oldest first and run up to the newest. The messages
 * after an earlier offer say how it ended, and one that was replaced without an answer had expired.
 */
export function getOfferStatuses(
  messages: readonly Message[],
  currentOffer: Offer | null,
  now: EpochMs,
): Map<string, OfferStatus> {
  const statuses = new Map<string, OfferStatus>();
  let unansweredOfferId: string | null = null;
  for (const message of messages) {
    if (message.kind === 'offer') {
      if (unansweredOfferId) statuses.set(unansweredOfferId, message.counteredOfferId ? 'countered' : 'expired');
      statuses.set(message.id, 'pending');
      unansweredOfferId = message.id;
    } else if (message.kind === 'offerEvent') {
      statuses.set(message.offerId, message.status);
      unansweredOfferId = null;
    }
  }
  if (currentOffer) statuses.set(currentOffer.id, getOfferStatus(currentOffer, now));
  return statuses;
}
