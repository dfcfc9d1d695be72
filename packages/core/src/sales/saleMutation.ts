import type { EpochMs } from '../common/time';
import type { HoldingFields, HoldingRecord } from '../portfolio/holding';
import type { Sale, SaleTerms } from './sale';

import { AppError } from '../common/appError';
import { Decimal } from '../common/decimal';
import { holdingFieldsSchema } from '../portfolio/holding';
import { createHoldingRecord } from '../portfolio/holdingMutation';

const MIN_COST_DECIMAL_PLACES = 2;

type Position = Pick<HoldingFields, 'quantity' | 'totalCost' | 'costCurrency'>;

/** The sold share of the cost, rounded to cents, or to the cost's own precision when that is finer. */
export function getSoldCost({ quantity, totalCost }: Position, soldQuantity: number): string {
  const cost = new Decimal(totalCost);
  const decimalPlaces = Math.max(cost.decimalPlaces(), MIN_COST_DECIMAL_PLACES);
  return cost.times(soldQuantity).div(quantity).toDecimalPlaces(decimalPlaces).toString();
}

/** Dates the position's fields `now`, so that an older queued edit of them loses. */
function setPosition(record: HoldingRecord, position: Position, now: EpochMs): HoldingRecord {
  const fieldUpdatedAt = { ...record.fieldUpdatedAt, quantity: now, totalCost: now, costCurrency: now };
  return { ...record, ...position, fieldUpdatedAt, updatedAt: now };
}

/** Returns the sale and the holding that remains. The writer assigns both revisions. */
export function applySale(
  record: HoldingRecord,
  saleId: string,
  terms: SaleTerms,
  now: EpochMs,
): { sale: Sale; record: HoldingRecord } {
  const { name, metal, form, unitWeight, weightUnit, purity, costCurrency, purchasedAt } = record;
  if (terms.quantity > record.quantity) {
    throw new AppError('saleQuantityExceeded', `quantity ${terms.quantity} exceeds the held ${record.quantity}.`);
  }
  if (purchasedAt && terms.soldAt < purchasedAt) {
    throw new AppError('invalidRequest', `soldAt ${terms.soldAt} is before purchasedAt ${purchasedAt}.`);
  }

  const cost = getSoldCost(record, terms.quantity);
  const sale: Sale = {
    ...terms,
    id: saleId,
    holdingId: record.id,
    name,
    metal,
    form,
    unitWeight,
    weightUnit,
    purity,
    cost,
    costCurrency,
    purchasedAt,
    holdingCreatedAt: record.createdAt,
    createdAt: now,
    isUndone: false,
    revision: 0,
  };
  const quantity = record.quantity - terms.quantity;
  const totalCost = new Decimal(record.totalCost).minus(cost).toString();
  const isSoldOut = quantity === 0;
  const remainder = setPosition(record, { quantity, totalCost, costCurrency }, now);
  return { sale, record: { ...remainder, isDeleted: isSoldOut, isSoldOut } };
}

function describesSoldPieces(record: HoldingRecord, sale: Sale): boolean {
  const fieldNames = ['metal', 'unitWeight', 'weightUnit', 'purity', 'costCurrency'] as const;
  return fieldNames.every((fieldName) => record[fieldName] === sale[fieldName]);
}

/**
 * Returns the holding that takes back the sold pieces and their cost. When the original has since been edited so
 * that they no longer fit it, they become a new holding under the sale's id.
 */
export function reverseSale(record: HoldingRecord, sale: Sale, now: EpochMs): HoldingRecord {
  const { costCurrency } = sale;
  const soldPosition = { quantity: sale.quantity, totalCost: sale.cost, costCurrency };
  const mergedPosition = {
    quantity: record.quantity + sale.quantity,
    totalCost: new Decimal(record.totalCost).plus(sale.cost).toString(),
    costCurrency,
  };
  const restored = setPosition(record, record.isDeleted ? soldPosition : mergedPosition, now);
  if (describesSoldPieces(record, sale) && holdingFieldsSchema.safeParse(restored).success) {
    return { ...restored, isDeleted: false, isSoldOut: false };
  }
  const fields = holdingFieldsSchema.parse({ ...record, ...sale, ...soldPosition, photoUrls: [] });
  return createHoldingRecord(sale.id, fields, sale.holdingCreatedAt);
}
