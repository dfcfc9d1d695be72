import { describe, expect, it } from 'vitest';

import { createPriceTerms, createTestMessage } from '../../test/messageFixtures';
import { getOfferStatuses, needsTimeSeparator } from './timeline';

function createOfferMessage(id, counteredOfferId = null) {
  return createTestMessage('buyer', { kind: 'offer', terms: createPriceTerms(), counteredOfferId }, { id });
}

function getTime(day, hour, minute) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

describe('getOfferStatuses', () => {
  it('marks an offer as countered by the offer that answers it', () => {
    const messages = [createOfferMessage('first'), createOfferMessage('second', 'first')];
    expect(getOfferStatuses(messages, null, 0).get('first')).toBe('countered');
  });

  it('marks an offer as expired when a new one replaces it unanswered', () => {
    const messages = [createOfferMessage('first'), createOfferMessage('second')];
    expect(getOfferStatuses(messages, null, 0).get('first')).toBe('expired');
  });

  it('keeps the status that an event gave an earlier offer', () => {
    const event = createTestMessage('seller', {
      kind: 'offerEvent',
      offerId: 'first',
      action: 'decline',
      status: 'declined',
    });
    const messages = [createOfferMessage('first'), event, createOfferMessage('second')];
    expect(getOfferStatuses(messages, null, 0).get('first')).toBe('declined');
  });
});

describe('needsTimeSeparator', () => {
  it('separates two messages on either side of midnight', () => {
    expect(needsTimeSeparator(getTime(9, 0, 1), getTime(8, 23, 59))).toBe(true);
  });

  it('separates a message that follows an hour of silence', () => {
    expect(needsTimeSeparator(getTime(8, 15, 0), getTime(8, 14, 0))).toBe(true);
  });

  it('keeps messages within the hour together', () => {
    expect(needsTimeSeparator(getTime(8, 14, 59), getTime(8, 14, 0))).toBe(false);
  });
});
