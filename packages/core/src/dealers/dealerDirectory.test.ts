import { describe, expect, it } from 'vitest';

import { createTestDealer } from '../../test/dealerFixtures';
import { getDealerSearchTerm, matchesDealerFilter } from './dealerDirectory';

const dealer = createTestDealer({
  businessName: 'Intercontinental Bullion',
  city: 'São Paulo',
  specialties: ['rareCoins'],
});

describe('the dealer directory', () => {
  it('leaves the registration number out of an entry', () => {
    expect(JSON.stringify(dealer)).not.toContain('20417');
  });

  it.each(['bull', 'sao paulo', 'RARE', 'intercontinental'])('has the query term for "%s"', (searchText) => {
    expect(dealer.searchTerms).toContain(getDealerSearchTerm(searchText));
  });

  it('requires every word of the search', () => {
    expect(matchesDealerFilter(dealer, { searchText: 'bullion tucson', specialty: null })).toBe(false);
  });

  it('combines a search with a specialty', () => {
    expect(matchesDealerFilter(dealer, { searchText: 'bullion', specialty: 'scrap' })).toBe(false);
  });
});
