import { describe, expect, it } from 'vitest';

import { createTestHoldingFields } from '../../test/fixtures';
import { createTestListingFields } from '../../test/listingFixtures';
import { createListingFormSchema, getListableFields, toListingFormValues } from './listingForm';

const FIELDS = createTestListingFields({ photoUrls: ['local:photo.jpg'] });

function parseForm(overrides, separator = '.') {
  return createListingFormSchema(separator).safeParse({
    ...toListingFormValues(FIELDS, 'USD', separator),
    ...overrides,
  });
}

describe('the listing form', () => {
  it('returns the fields that it was filled from', () => {
    expect(parseForm({}).data).toEqual(FIELDS);
  });

  it('accepts a decimal comma', () => {
    expect(parseForm({ askPrice: '4.315,50' }, ',').data.askPrice).toBe('4315.50');
  });

  it('drops the price of a trade-only listing', () => {
    expect(parseForm({ type: 'trade', askPrice: 'junk' }).data.askPrice).toBeNull();
  });

  it.each([
    ['title', 'ab'],
    ['title', 'x'.repeat(81)],
    ['description', 'x'.repeat(2001)],
    ['askPrice', ''],
    ['askPrice', '0'],
    ['askPrice', '10.1234'],
    ['purity', '0.4'],
    ['photoUrls', []],
    ['photoUrls', Array(9).fill('local:photo.jpg')],
  ])('refuses an invalid %s (case %#)', (name, value) => {
    expect(parseForm({ [name]: value }).error.issues[0].path).toEqual([name]);
  });

  it('reports a missing price together with other errors', () => {
    expect(parseForm({ title: '', askPrice: '' }).error.issues.map(({ path }) => path[0])).toEqual([
      'title',
      'askPrice',
    ]);
  });
});

describe('getListableFields', () => {
  it('leaves out the cost, the purchase date and the notes', () => {
    const holding = createTestHoldingFields({ totalCost: '31337', purchasedAt: '2020-02-02', notes: 'In the attic' });
    expect(JSON.stringify(getListableFields(holding))).not.toMatch(/31337|2020-02-02|attic/);
  });

  it.each(['Krugerrand', '1984 Krugerrand'])('names the year once for "%s"', (name) => {
    expect(getListableFields(createTestHoldingFields({ name, year: 1984 })).title).toBe('1984 Krugerrand');
  });
});
