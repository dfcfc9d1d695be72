import type { Listing, ListingSummary } from '../marketplace/listing';
import type { Holding, HoldingFields } from '../portfolio/holding';
import type { Sale, SaleTerms } from '../sales/sale';
import type { Offer } from './offer';

import { toCalendarDate } from '../common/calendarDate';

const LOT_FIELDS = ['metal', 'form', 'quantity', 'unitWeight', 'weightUnit', 'purity'] as const;

type Lot = Pick<ListingSummary, (typeof LOT_FIELDS)[number]>;

export function isSameLot(first: Lot, second: Lot): boolean {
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

/** A holding stores no offer id, so this matches one of the same lot that was created after the deal completed. */
export function findPurchasedHolding(
  holdings: readonly Holding[],
  lot: Lot,
  { completedAt }: Offer,
): Holding | undefined {
  if (completedAt === null) return undefined;
  return holdings.find((holding) => holding.createdAt >= completedAt && isSameLot(holding, lot));
}

/** Prefills the seller's sale with the agreed price, or with the asking price when `acceptedOffer` is null. */
export function toListingSaleTerms(
  { quantity, askPrice, currency }: Listing,
  acceptedOffer: Offer | null,
): Partial<SaleTerms> {
  if (!acceptedOffer) return { quantity, proceeds: askPrice ?? undefined, currency };
  const { terms } = acceptedOffer;
  return terms.type === 'price' ? { quantity, proceeds: terms.amount, currency: terms.currency } : { quantity };
}

/**
 * A sale stores no listing id, so this matches one of the same holding and quantity that was created after the
 * listing sold. The last update of a sold listing is its change of status.
 */
export function isListingSaleRecorded(sales: readonly Sale[], soldListing: Listing, holdingId: string): boolean {
  const { quantity, updatedAt: soldAt } = soldListing;
  return sales.some((sale) => sale.holdingId === holdingId && sale.quantity === quantity && sale.createdAt >= soldAt);
}
