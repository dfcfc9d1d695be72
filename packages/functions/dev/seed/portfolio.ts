import type { HoldingFields, HoldingRecord } from '@fineweight/core/portfolio/holding';

import { CATALOG, getPieceContent } from '@fineweight/core/catalog/catalog';
import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { DAY_MS } from '@fineweight/core/common/time';
import { createHoldingRecord } from '@fineweight/core/portfolio/holdingMutation';
import { storeHoldings } from '../storeHoldings';
import { TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';

type SampleHolding = [productId: string, quantity: number, totalCost: string, ageDays: number, Partial<HoldingFields>?];

const SAMPLE_HOLDINGS: SampleHolding[] = [
  ['gold-eagle-1oz', 4, '12840', 370, { year: 2021, notes: 'In capsules, second tray of the safe.' }],
  ['silver-bar-1kg', 3, '5054.20', 374],
  ['platinum-maple-1oz', 2, '3538', 377, { year: 2023 }],
  ['morgan-dollar', 40, '1750', 380, { year: 1921 }],
  ['sovereign', 12, '8392', 420],
  ['palladium-bar-1oz', 1, '1514', 500],
  ['silver-britannia-1oz', 25, '1380', 560, { year: 2024 }],
  ['gold-bar-10g', 2, '2214', 700],
];

function createSampleRecord([productId, quantity, totalCost, ageDays, overrides]: SampleHolding): HoldingRecord {
  const product = CATALOG.find(({ id }) => id === productId);
  if (!product) throw new Error(`The catalog has no product with id ${productId}.`);
  const { name, metal, form, mint } = product;
  const createdAt = Date.now() - ageDays * DAY_MS;
  const fields: HoldingFields = {
    name,
    metal,
    form,
    mint,
    quantity,
    totalCost,
    ...getPieceContent(product),
    costCurrency: 'USD',
    purchasedAt: toCalendarDate(createdAt),
    year: null,
    notes: null,
    photoUrls: [],
    ...overrides,
  };
  return createHoldingRecord(getSampleId(`holding/${productId}`), fields, createdAt);
}

export async function seedPortfolio(): Promise<void> {
  for (const { uid } of [TEST_LOGINS.free, TEST_LOGINS.premium]) {
    await storeHoldings(uid, SAMPLE_HOLDINGS.map(createSampleRecord));
  }
}
