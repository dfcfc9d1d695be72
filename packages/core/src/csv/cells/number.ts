import type { DecimalValue } from '../../common/decimal';
import type { DecimalSeparator } from '../../common/decimalInput';

import { Decimal, MAX_DECIMAL_PLACES } from '../../common/decimal';

/** A number's decimal string under each decimal separator. The two differ only for text such as "1,234". */
export interface NumberReadings extends Record<DecimalSeparator, string> {
  /** The decimal separator that the text proves, or null when it proves neither. */
  provenSeparator: DecimalSeparator | null;
}

const INTEGER_PATTERN = /^(?:0|[1-9]\d*)$/;
const AMBIGUOUS_PATTERN = /^([1-9]\d{0,2})([.,])(\d{3})$/;
const UNGROUPED_PATTERN = /^(\d*)(?:([.,])(\d*))?$/;
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)([.,])(\d*))?$/;
const SCIENTIFIC_PATTERN = /^\d+(?:([.,])\d+)?e[+-]?\d{1,2}$/i;

/** Joins the digits without leading or trailing zeros. */
function joinDigits(integerDigits: string, fractionDigits: string): string {
  const integerPart = integerDigits.startsWith('0') ? integerDigits.replace(/^0+/, '') : integerDigits;
  const fractionPart = fractionDigits.endsWith('0') ? fractionDigits.replace(/0+$/, '') : fractionDigits;
  return fractionPart ? `${integerPart || '0'}.${fractionPart}` : integerPart || '0';
}

export function createSingleReading(value: string, provenSeparator?: string): NumberReadings {
  return { '.': value, ',': value, provenSeparator: (provenSeparator as DecimalSeparator | undefined) ?? null };
}

/** Parses an unsigned number in any common notation. Returns null for other text. */
export function parseNumber(text: string): NumberReadings | null {
  if (INTEGER_PATTERN.test(text)) return createSingleReading(text);

  const ambiguous = AMBIGUOUS_PATTERN.exec(text);
  if (ambiguous) {
    const [, leadingDigits = '', separator, trailingDigits = ''] = ambiguous;
    const asDecimal = joinDigits(leadingDigits, trailingDigits);
    const asGrouped = leadingDigits + trailingDigits;
    return separator === '.'
      ? { '.': asDecimal, ',': asGrouped, provenSeparator: null }
      : { '.': asGrouped, ',': asDecimal, provenSeparator: null };
  }

  const ungrouped = UNGROUPED_PATTERN.exec(text);
  if (ungrouped) {
    const integerDigits = ungrouped[1] ?? '';
    const fractionDigits = ungrouped[3] ?? '';
    if (!integerDigits && !fractionDigits) return null;
    return createSingleReading(joinDigits(integerDigits, fractionDigits), ungrouped[2]);
  }

  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) {
    const [, integerText = '', groupSeparator = '', decimalSeparator, fractionDigits = ''] = grouped;
    const otherSeparator = { '.': ',', ',': '.' }[groupSeparator];
    const value = joinDigits(integerText.replaceAll(groupSeparator, ''), fractionDigits);
    return createSingleReading(value, decimalSeparator ?? otherSeparator);
  }

  const scientific = SCIENTIFIC_PATTERN.exec(text);
  return scientific && createSingleReading(new Decimal(text.replace(',', '.')).toString(), scientific[1]);
}

/** Rounds to the precision that a holding stores. Spreadsheets export computed cells with up to 17 digits. */
export function toStoredDecimal(value: DecimalValue): string {
  if (typeof value === 'string' && value.length <= MAX_DECIMAL_PLACES + 2) return value;
  return new Decimal(value).toDecimalPlaces(MAX_DECIMAL_PLACES).toString();
}
