import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestHoldingFields } from '../../test/fixtures';
import { previewText } from '../../test/previewText';
import { createTestSale } from '../../test/saleFixtures';
import { CURRENCIES } from '../common/currency';
import { Decimal } from '../common/decimal';
import { METALS, PRODUCT_FORMS } from '../common/metal';
import { MAX_QUANTITY, WEIGHT_UNITS } from '../common/weight';
import { formatHoldingsCsv, formatSalesCsv } from './exportCsv';

const AWKWARD_TEXTS = ['=SUM(A1)', "'=1", "'", '-', '+', '@', '"', ',', ';', '\t', '\n', 'Total', 'n/a', '#', 'Münze'];

const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD_TEXTS, 'Krugerrand'), fc.string({ unit: 'grapheme', maxLength: 3 })), {
    maxLength: 4,
  })
  .map((parts) => parts.join('').trim())
  .filter((text) => text.length > 0 && text.length <= 80);

function createDecimalArbitrary(min) {
  const digitsArbitrary = fc.oneof(fc.integer({ min, max: 9999 }), fc.integer({ min, max: 999_999_999_999 }));
  return fc.tuple(digitsArbitrary, fc.nat(10)).map(([digits, scale]) => new Decimal(`${digits}e-${scale}`).toString());
}

const holdingArbitrary = fc.record({
  name: textArbitrary,
  metal: fc.constantFrom(...METALS),
  form: fc.constantFrom(...PRODUCT_FORMS),
  year: fc.option(fc.integer({ min: 1, max: 2100 })),
  mint: fc.option(textArbitrary),
  quantity: fc.integer({ min: 1, max: MAX_QUANTITY }),
  unitWeight: createDecimalArbitrary(1),
  weightUnit: fc.constantFrom(...WEIGHT_UNITS),
  purity: fc.integer({ min: 5000, max: 10_000 }).map((parts) => String(parts / 10_000)),
  totalCost: createDecimalArbitrary(0),
  costCurrency: fc.constantFrom(...CURRENCIES),
  purchasedAt: fc.option(fc.nat(20_000).map((days) => new Date(days * 86_400_000).toISOString().slice(0, 10))),
  notes: fc.option(textArbitrary),
  photoUrls: fc.constant([]),
});

describe('formatHoldingsCsv', () => {
  it('is undone by importing it', async () => {
    const property = fc.asyncProperty(fc.array(holdingArbitrary, { minLength: 1 }), async (holdings) => {
      const preview = await previewText(formatHoldingsCsv(holdings), { currency: 'GBP' });
      expect(preview.holdings).toEqual(holdings);
    });
    await fc.assert(property, { numRuns: 300 });
  });

  it('starts with a byte-order mark for Excel', () => {
    expect(formatHoldingsCsv([])).toMatch(/^\ufeffName,Metal/);
  });

  it('keeps a formula as text', () => {
    expect(formatHoldingsCsv([createTestHoldingFields({ name: '=SUM(A1)' })])).toContain(`"'=SUM(A1)"`);
  });

  it('makes the same file from joined pages', () => {
    const [first, second] = ['First', 'Second'].map((name) => createTestHoldingFields({ name }));
    const pages = [formatHoldingsCsv([first]), formatHoldingsCsv([second], false), formatHoldingsCsv([], false)];
    expect(pages.join('')).toBe(formatHoldingsCsv([first, second]));
  });
});

describe('formatSalesCsv', () => {
  it('writes a loss as a number', () => {
    expect(formatSalesCsv([createTestSale({ proceeds: '900', fees: '10.5', cost: '1000' })])).toContain(',-110.5,');
  });

  it('leaves the gain blank across two currencies', () => {
    expect(formatSalesCsv([createTestSale({ currency: 'EUR', costCurrency: 'USD' })])).toContain(',USD,,');
  });
});
