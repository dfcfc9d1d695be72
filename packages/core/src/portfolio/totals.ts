import type { Currency } from '../common/currency';
import type { Metal } from '../common/metal';
import type { MetalContent, WeightUnit } from '../common/weight';
import type { HoldingFields } from './holding';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { Decimal, fromScaledInteger, toScaledInteger } from '../common/decimal';
import { METALS, metalSchema } from '../common/metal';
import { getFineOzt } from '../common/weight';

export const metalTotalsSchema = z.object({
  metal: metalSchema,
  pieceCount: z.number(),
  fineOzt: z.string(),
  costs: z.array(z.object({ currency: currencySchema, amount: z.string() })),
});

/** Everything that valuation needs from one metal's holdings. It does not depend on prices. */
export type MetalTotals = z.infer<typeof metalTotalsSchema>;

function sumCosts(holdings: readonly HoldingFields[]): MetalTotals['costs'] {
  const scaledCosts = new Map<Currency, bigint>();
  for (const { costCurrency, totalCost } of holdings) {
    scaledCosts.set(costCurrency, (scaledCosts.get(costCurrency) ?? 0n) + toScaledInteger(totalCost));
  }
  return [...scaledCosts].map(([currency, scaledCost]) => ({
    currency,
    amount: fromScaledInteger(scaledCost).toString(),
  }));
}

/** Adds gross weights as integers, then applies the fine weight formula once for each unit and purity. */
export function sumFineOzt(holdings: readonly MetalContent[]): Decimal {
  const groups = new Map<string, { weightUnit: WeightUnit; purity: string; scaledWeight: bigint }>();
  for (const { quantity, unitWeight, weightUnit, purity } of holdings) {
    const scaledWeight = toScaledInteger(unitWeight) * BigInt(quantity);
    const key = weightUnit + purity;
    const group = groups.get(key);
    if (group) group.scaledWeight += scaledWeight;
    else groups.set(key, { weightUnit, purity, scaledWeight });
  }
  const groupFineOzts = [...groups.values()].map(({ weightUnit, purity, scaledWeight }) =>
    getFineOzt({ quantity: 1, unitWeight: fromScaledInteger(scaledWeight).toString(), weightUnit, purity }),
  );
  return groupFineOzts.reduce((sum, fineOzt) => sum.plus(fineOzt), new Decimal(0));
}

/** Returns the totals of each metal that is held, in the order of `METALS`. */
export function getMetalTotals(holdings: readonly HoldingFields[]): MetalTotals[] {
  const holdingsByMetal: Record<Metal, HoldingFields[]> = { gold: [], silver: [], platinum: [], palladium: [] };
  for (const holding of holdings) holdingsByMetal[holding.metal].push(holding);

  return METALS.filter((metal) => holdingsByMetal[metal].length > 0).map((metal) => ({
    metal,
    pieceCount: holdingsByMetal[metal].reduce((sum, { quantity }) => sum + quantity, 0),
    fineOzt: sumFineOzt(holdingsByMetal[metal]).toString(),
    costs: sumCosts(holdingsByMetal[metal]),
  }));
}
