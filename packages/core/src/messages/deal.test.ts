import { describe, expect, it } from 'vitest';

import { createTestListing } from '../../test/listingFixtures';
import { createPriceTerms } from '../../test/messageFixtures';
import { toListingSummary } from '../marketplace/listing';
import { toPurchasedHoldingFields } from './deal';
import { createOffer } from './offer';

const listing = toListingSummary(createTestListing({ quantity: 2, askPrice: '9000' }));

function createCompletedOffer(terms) {
  return { ...createOffer('offer', 'buyer', terms, 0), completedAt: new Date(2027, 0, 8, 12).getTime() };
}

describe('toPurchasedHoldingFields', () => {
  it('takes the agreed price and the day of completion', () => {
    const fields = toPurchasedHoldingFields(listing, createCompletedOffer(createPriceTerms('8500')));
    expect(fields).toMatchObject({ quantity: 2, totalCost: '8500', costCurrency: 'USD', purchasedAt: '2027-01-08' });
  });

  it('leaves the cost of a trade empty', () => {
    const offer = createCompletedOffer({ type: 'trade', description: 'Sovereigns' });
    expect(toPurchasedHoldingFields(listing, offer)).not.toHaveProperty('totalCost');
  });
});
