import type { Dealer } from '../src/dealers/dealer';
import type { DealerApplication, DealerApplicationFields } from '../src/dealers/dealerApplication';
import type { QuoteRequest } from '../src/dealers/quote';

import { createId } from '../src/common/id';
import { createDealer } from '../src/dealers/dealerDirectory';

export function createTestApplicationFields(overrides: Partial<DealerApplicationFields> = {}): DealerApplicationFields {
  return {
    businessName: 'Lantern Bullion',
    registrationNo: 'REG-20417',
    website: 'https://lantern.example.com',
    city: 'São Paulo',
    specialties: ['gold', 'rareCoins'],
    description: 'A family shop that buys and sells coins and bars.',
    ...overrides,
  };
}

export function createTestApplication(overrides: Partial<DealerApplication> = {}): DealerApplication {
  const state = { submissionId: createId(), status: 'pending', review: null, submittedAt: Date.now() } as const;
  return { ...createTestApplicationFields(), id: 'dealer', ...state, ...overrides };
}

export function createTestDealer(overrides: Partial<DealerApplication> = {}): Dealer {
  const application = createTestApplication(overrides);
  return createDealer(application.id, application, Date.now());
}

export function createTestQuote(overrides: Partial<QuoteRequest> = {}): QuoteRequest {
  const id = overrides.id ?? createId();
  return {
    id,
    conversationId: id,
    requesterId: 'requester',
    dealerId: 'dealer',
    direction: 'buy',
    items: 'Silver Maple Leafs',
    quantity: 25,
    status: 'open',
    answer: null,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    ...overrides,
  };
}
