import DecimalJs from 'decimal.js';
import { z } from 'zod';

/** 28 significant digits hold a 12-digit amount with 16 decimal places. Strings never use an exponent. */
export const Decimal = DecimalJs.clone({
  precision: 28,
  rounding: DecimalJs.ROUND_HALF_UP,
  toExpNeg: -40,
  toExpPos: 40,
});
export type Decimal = DecimalJs;
export type DecimalValue = Decimal | string;

export const MAX_DECIMAL_PLACES = 10;

/** A stored amount, weight or purity: non-negative, with a dot and no group separators. */
export const decimalStringSchema = z
  .string('Enter a number.')
  .regex(/^\d+(\.\d+)?$/, { error: 'Enter a number, such as 12.5.', abort: true })
  .regex(new RegExp(`^\\d{1,12}(\\.\\d{1,${MAX_DECIMAL_PLACES}})?$`), {
    error: 'That number has too many digits.',
    abort: true,
  });

export const positiveDecimalStringSchema = decimalStringSchema.regex(/[1-9]/, 'Enter a number above zero.');

/** Returns the change from `base` to `value` in percent, or null when `base` is zero. */
export function getPercentChange(base: Decimal, value: Decimal): Decimal | null {
  return base.isZero() ? null : value.minus(base).times(100).div(base);
}

/** Scales a `decimalStringSchema` value to an integer. Long sums are exact and much faster in this form. */
export function toScaledInteger(decimalString: string): bigint {
  const dotIndex = decimalString.indexOf('.');
  const integerDigits = dotIndex < 0 ? decimalString : decimalString.slice(0, dotIndex);
  const fractionDigits = dotIndex < 0 ? '' : decimalString.slice(dotIndex + 1);
  return BigInt(integerDigits + fractionDigits.padEnd(MAX_DECIMAL_PLACES, '0'));
}

export function fromScaledInteger(scaledInteger: bigint): Decimal {
  return new Decimal(`${scaledInteger}e-${MAX_DECIMAL_PLACES}`);
}
