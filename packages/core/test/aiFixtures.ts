import type { ItemEstimate } from '../src/ai/identifiedItem';
import type { Measurements } from '../src/ai/measurements';

/** A 1 oz American Gold Eagle at its mint specifications. */
export function createTestMeasurements(overrides: Partial<Measurements> = {}): Measurements {
  return {
    name: 'American Gold Eagle 1 oz',
    metal: 'gold',
    form: 'coin',
    purity: '0.9167',
    weightGrams: '33.93',
    diameterMm: '32.7',
    lengthMm: null,
    widthMm: null,
    thicknessMm: '2.87',
    waterWeightGrams: null,
    ...overrides,
  };
}

export function createTestItemEstimate(overrides: Partial<ItemEstimate> = {}): ItemEstimate {
  return {
    name: 'Gold Maple Leaf',
    productId: 'gold-maple-1oz',
    metal: 'gold',
    form: 'coin',
    year: 2021,
    grossWeightGrams: 31.1,
    purity: 0.9999,
    ...overrides,
  };
}
