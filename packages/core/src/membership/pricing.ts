import { Decimal, getPercentChange } from '../common/decimal';

const MONTHS_PER_YEAR = 12;

export function getMonthlyPrice(yearlyPrice: string): Decimal {
  return new Decimal(yearlyPrice).div(MONTHS_PER_YEAR);
}

/** Rounds down, so that the saving is never overstated. Returns 0 when the yearly product saves nothing. */
export function getYearlySavingPercent(monthlyPrice: string, yearlyPrice: string): number {
  const change = getPercentChange(new Decimal(monthlyPrice).times(MONTHS_PER_YEAR), new Decimal(yearlyPrice));
  return change?.isNegative() ? change.negated().floor().toNumber() : 0;
}
