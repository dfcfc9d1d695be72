import type { ListingSummary } from '../marketplace/listing';
import type { HoldingFields } from '../portfolio/holding';
import type { Offer } from './offer';

import { toCalendarDate } from '../common/calendarDate';

const LOT_FIELDS = ['metal', 'form', 'quantity', 'unitWeight', 'weightUnit', 'purity'] as const;

/** False once the seller has edited what is being sold, after which an earlier offer no longer applies. */
export function isSameLot(first: ListingSummary, second: ListingSummary): boolean {
  return LOT_FIELDS.every((field) => first[field] === second[field]);
}

/** Prefills the buyer's holding. A trade has no price, so its cost is left for the buyer to enter. */
export function toPurchasedHoldingFields(
  { title, metal, form, quantity, unitWeight, weightUnit, purity }: ListingSummary,
  { terms, completedAt }: Offer,
): Partial<HoldingFields> {
  const cost = terms.type === 'price' ? { totalCost: terms.amount, costCurrency: terms.currency } : {};
  const content = { quantity, unitWeight, weightUnit, purity };
  const purchasedAt = completedAt === null ? null : toCalendarDate(completedAt);
  return { name: title, metal, form, ...content, ...cost, purchasedAt };
}
