import type { Sale, SaleTerms } from '../src/sales/sale';

import { createId } from '../src/common/id';
import { createHoldingRecord } from '../src/portfolio/holdingMutation';
import { applySale } from '../src/sales/saleMutation';
import { createTestHoldingFields } from './fixtures';

export function createTestSaleTerms(overrides: Partial<SaleTerms> = {}): SaleTerms {
  return { quantity: 1, proceeds: '4500', fees: '0', currency: 'USD', soldAt: '2025-06-01', ...overrides };
}

export function createTestSale(overrides: Partial<Sale> = {}): Sale {
  const record = createHoldingRecord(createId(), createTestHoldingFields(), 1);
  return { ...applySale(record, createId(), createTestSaleTerms(), 2).sale, revision: 1, ...overrides };
}
