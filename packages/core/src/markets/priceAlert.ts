import type { DecimalSeparator } from '../common/decimalInput';
import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { MarketPrices } from './prices';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { Decimal, positiveDecimalStringSchema } from '../common/decimal';
import { createDecimalInputSchema } from '../common/decimalInput';
import { METAL_LABELS, metalSchema } from '../common/metal';
import { getSpotPerOzt } from './prices';

export const MAX_PRICE_ALERTS = 20;

export const ALERT_DIRECTIONS = ['above', 'below'] as const;
export type AlertDirection = (typeof ALERT_DIRECTIONS)[number];

export const priceAlertFieldsSchema = z.object({
  metal: metalSchema,
  direction: z.enum(ALERT_DIRECTIONS),
  /** For one troy ounce. */
  targetPrice: positiveDecimalStringSchema.regex(/^\d+(\.\d{1,2})?$/, 'Use at most two decimal places.'),
  currency: currencySchema,
});
export type PriceAlertFields = z.infer<typeof priceAlertFieldsSchema>;

export interface PriceAlert extends PriceAlertFields {
  id: string;
  uid: string;
  /** `targetPrice` as a number, for the job's range query. */
  targetSortKey: number;
  status: 'armed' | 'triggered';
  /** Identifies one arming, and so the one notification that it can send. */
  armedAt: EpochMs;
  triggeredAt: EpochMs | null;
  triggeredPrice: string | null;
  createdAt: EpochMs;
}

export function getPriceAlertsPath(uid: string): string {
  return `users/${uid}/priceAlerts`;
}

export function getPriceAlertPath(uid: string, alertId: string): DocumentPath<PriceAlert> {
  return `${getPriceAlertsPath(uid)}/${alertId}`;
}

/** Returns spot as it is displayed, so that an alert never disagrees with the screen over a fraction of a cent. */
export function getAlertSpot(
  { metal, currency }: Pick<PriceAlertFields, 'metal' | 'currency'>,
  prices: MarketPrices,
): Decimal | null {
  return getSpotPerOzt(metal, currency, prices)?.toDecimalPlaces(2) ?? null;
}

/** Reaching the target exactly counts in both directions. */
export function isTargetReached(fields: PriceAlertFields, prices: MarketPrices): boolean {
  const spot = getAlertSpot(fields, prices);
  if (!spot) return false;
  return fields.direction === 'above' ? spot.gte(fields.targetPrice) : spot.lte(fields.targetPrice);
}

export function isSameTarget(a: PriceAlertFields, b: PriceAlertFields): boolean {
  const isSameMarket = a.metal === b.metal && a.currency === b.currency;
  return isSameMarket && a.direction === b.direction && new Decimal(a.targetPrice).eq(b.targetPrice);
}

/** The form also refuses a target that spot has already reached, which is nearly always a wrong direction. */
export function createPriceAlertFormSchema(
  localeSeparator: DecimalSeparator,
  prices: MarketPrices,
): z.ZodType<PriceAlertFields, PriceAlertFields> {
  return priceAlertFieldsSchema
    .extend({
      targetPrice: createDecimalInputSchema('money', localeSeparator).pipe(priceAlertFieldsSchema.shape.targetPrice),
    })
    .transform((fields, context) => {
      if (!isTargetReached(fields, prices)) return fields;
      const message = `${METAL_LABELS[fields.metal]} is already ${fields.direction} that price.`;
      context.addIssue({ code: 'custom', path: ['targetPrice'], message });
      return z.NEVER;
    });
}
