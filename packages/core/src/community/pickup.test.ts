import { describe, expect, it } from 'vitest';

import { createTestHoldingFields } from '../../test/fixtures';
import { createPickupFields } from './pickup';

describe('createPickupFields', () => {
  it('carries the product and its photos, and not the cost, quantity or notes', () => {
    const holding = createTestHoldingFields({
      name: 'Gold Sovereign',
      year: 1912,
      mint: 'Royal Mint',
      quantity: 37,
      totalCost: '5555',
      notes: 'In the safe',
      photoUrls: ['/photo'],
    });
    expect(createPickupFields(holding)).toEqual({
      category: 'pickup',
      body: 'New pickup: 1912 Gold Sovereign (Royal Mint)',
      photoUrls: ['/photo'],
    });
  });

  it('does not repeat a year or mint that the name contains', () => {
    const holding = createTestHoldingFields({ name: '2021 Perth Mint bar', year: 2021, mint: 'Perth Mint' });
    expect(createPickupFields(holding).body).toBe('New pickup: 2021 Perth Mint bar');
  });
});
