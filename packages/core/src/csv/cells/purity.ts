import { Decimal } from '../../common/decimal';
import { toStoredDecimal } from './number';

const PURE_KARATS = 24;

/** Metal that is sold as pure or as 24 karat is at least this fine. */
export const BULLION_PURITY = '0.999';

const ALLOY_PURITIES: [RegExp, string][] = [
  [/^sterling( silver)?$/, '0.925'],
  [/^britannia( silver)?$/, '0.958'],
  [/^(coin (silver|gold)|junk( silver)?|constitutional( silver)?)$/, '0.9'],
  [/^crown( gold)?$/, '0.9167'],
  [/^(fine|pure)( (gold|silver|platinum|palladium))?$/, BULLION_PURITY],
];

const NUMERIC_PATTERN =
  /^(\d*[.,]?\d+(?:e[+-]?\d{1,2})?)\+? ?(%|‰|\/ ?1000|k|kt|ct|karats?|carats?)?(?: ?(?:fine|pure|er))?$/;
const EMBEDDED_PATTERN =
  /(?:^|[\s(])(0?[.,]\d{3,5}|\d{2}(?:[.,]\d+)? ?%|\d{1,2} ?(?:k|kt|ct|karat)|999[.,]9|9999|999|925|sterling)(?=$|[\s)])/;

function convertKarats(karats: Decimal): string {
  return karats.eq(PURE_KARATS) ? BULLION_PURITY : karats.div(PURE_KARATS).toDecimalPlaces(4).toString();
}

/** The scales do not overlap above a purity of 0.5, so the size of a bare number gives its scale. */
function convertBareNumber(value: Decimal): string {
  if (value.lte(1)) return toStoredDecimal(value);
  if (value.lte(PURE_KARATS)) return convertKarats(value);
  if (value.lte(100)) return toStoredDecimal(value.div(100));
  if (value.lte(1000)) return toStoredDecimal(value.div(1000));
  // A hallmark such as 9999 is the digits after the decimal point.
  return value.isInteger() ? toStoredDecimal(`0.${value.toString()}`.replace(/0+$/, '')) : value.toString();
}

/** Parses a fraction, millesimal fineness, percentage, karats or an alloy's name. Returns null for other text. */
export function parsePurity(text: string): string | null {
  const spelling = text.toLowerCase();
  const [, numberText, scale] = NUMERIC_PATTERN.exec(spelling) ?? [];
  if (!numberText) {
    return ALLOY_PURITIES.find(([pattern]) => pattern.test(spelling))?.[1] ?? findPurity(spelling);
  }
  const value = new Decimal(numberText.replace(',', '.'));
  if (!scale) return convertBareNumber(value);
  if (scale === '%') return toStoredDecimal(value.div(100));
  return /^[kc]/.test(scale) ? convertKarats(value) : toStoredDecimal(value.div(1000));
}

/** Finds the purity in a description such as "Silver (.900)" or "14k ring". */
export function findPurity(description: string): string | null {
  const purityText = EMBEDDED_PATTERN.exec(description.toLowerCase())?.[1];
  return purityText ? parsePurity(purityText) : null;
}
