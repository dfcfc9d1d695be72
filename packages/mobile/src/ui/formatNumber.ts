import type { Currency } from '@fineweight/core/common/currency';
import type { DecimalValue } from '@fineweight/core/common/decimal';
import type { DecimalSeparator } from '@fineweight/core/common/decimalInput';
import type { MetalContent } from '@fineweight/core/common/weight';

import { Decimal } from '@fineweight/core/common/decimal';

export const UNAVAILABLE_TEXT = 'Unavailable';

const MINUS_SIGN = '\u2212';

// Constructing a formatter is far slower than using one, especially on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(decimalPlaces: number, currency?: Currency): Intl.NumberFormat {
  const key = `${decimalPlaces}${currency}`;
  const digits = { minimumFractionDigits: decimalPlaces, maximumFractionDigits: decimalPlaces };
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(undefined, currency ? { ...digits, style: 'currency', currency } : digits);
  formatters.set(key, formatter);
  return formatter;
}

/** Rounds half up in decimal first, so the conversion to a float cannot change a displayed digit. */
function formatRounded(
  value: DecimalValue | number,
  decimalPlaces: number,
  plusSign: string,
  currency?: Currency,
): string {
  const rounded = new Decimal(value).toDecimalPlaces(decimalPlaces);
  const sign = rounded.isNegative() ? MINUS_SIGN : plusSign;
  return (rounded.isZero() ? '' : sign) + getFormatter(decimalPlaces, currency).format(rounded.abs().toNumber());
}

export const DECIMAL_SEPARATOR: DecimalSeparator = formatNumber('1.5', 1).includes(',') ? ',' : '.';

export function formatNumber(value: DecimalValue | number, decimalPlaces = 0): string {
  return formatRounded(value, decimalPlaces, '');
}

/** Shows every stored digit of a weight or purity. */
export function formatExactNumber(value: string): string {
  return formatNumber(value, new Decimal(value).decimalPlaces());
}

export function formatMoney(amount: DecimalValue | null, currency: Currency): string {
  return amount === null ? UNAVAILABLE_TEXT : formatRounded(amount, 2, '', currency);
}

export function formatSignedMoney(amount: DecimalValue | null, currency: Currency): string {
  return amount === null ? UNAVAILABLE_TEXT : formatRounded(amount, 2, '+', currency);
}

export function formatSignedPercent(percent: DecimalValue, decimalPlaces = 2): string {
  return `${formatRounded(percent, decimalPlaces, '+')}%`;
}

export function formatFineOzt(fineOzt: DecimalValue): string {
  return `${formatNumber(fineOzt, 3)} ozt`;
}

/** "4 × 33.93 g". */
export function formatPieces({ quantity, unitWeight, weightUnit }: Omit<MetalContent, 'purity'>): string {
  return `${formatNumber(quantity)} × ${formatExactNumber(unitWeight)} ${weightUnit}`;
}

/** "1 holding", "1,200 holdings". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
