import type { Currency } from '../../common/currency';
import type { NumberReadings } from './number';

import { CURRENCIES } from '../../common/currency';
import { parseNumber } from './number';

/** `dollar` is a bare "$", which does not say whose dollar it is. */
export type CurrencyMark = Currency | 'dollar' | 'unsupported';

export interface MoneyCell {
  amount: NumberReadings;
  isNegative: boolean;
  currencyMark: CurrencyMark | null;
  /** The cell itself says that it is the price of one piece, as in "$30 each". */
  isPerPiece: boolean;
}

const MARK_SPELLINGS: Record<Exclude<CurrencyMark, 'unsupported'>, string[]> = {
  USD: ['usd', 'us$', '$us', 'us dollar', 'us dollars'],
  EUR: ['eur', '€', 'euro', 'euros'],
  GBP: ['gbp', '£', 'pound', 'pounds', 'pound sterling'],
  CAD: ['cad', 'c$', 'ca$', 'can$', '$ca', 'canadian dollar', 'canadian dollars'],
  AUD: ['aud', 'a$', 'au$', '$au', 'australian dollar', 'australian dollars'],
  dollar: ['$', 'dollar', 'dollars'],
};

const MARKS_BY_SPELLING = new Map(
  Object.entries(MARK_SPELLINGS).flatMap(([mark, spellings]) =>
    spellings.map((spelling) => [spelling.replaceAll(' ', ''), mark as CurrencyMark] as const),
  ),
);

const UNSUPPORTED_MARK_PATTERN =
  /^(chf|jpy|cny|inr|nzd|sgd|hkd|sek|nok|dkk|pln|czk|huf|mxn|brl|zar|try|aed|rub|kr|fr|zł|kč|(nz|s|hk|mx|r)\$|[¥₹₽₩₺])$/;
const MONEY_PATTERN = /^([^\d.,]*)([\d.,](?:[\d.,'’\s]*\d)?(?:[eE][+-]?\d+)?)(?:[.,]-{0,2})?(\D*)$/;
const SIGN_PATTERN = /[-−–(]/;
const PER_PIECE_PATTERN = /\/? ?\b(each|ea)\b\.?/i;
const FREE_PATTERN = /^(free|gift|gifted)$/i;

/** Recognizes a currency's symbol, code or name. Returns null for other text. */
export function parseCurrencyMark(text: string): CurrencyMark | null {
  const spelling = text.toLowerCase().replace(/[\s.]/g, '');
  // A symbol beside a code, as in "$30 CAD", adds nothing to the code.
  const code = CURRENCIES.find((currency) => spelling.replace(/[$€£]/, '') === currency.toLowerCase());
  if (code) return code;
  return MARKS_BY_SPELLING.get(spelling) ?? (UNSUPPORTED_MARK_PATTERN.test(spelling) ? 'unsupported' : null);
}

/** Parses an amount with an optional sign and currency on either side. Returns null for other text. */
export function parseMoney(text: string): MoneyCell | null {
  const match = MONEY_PATTERN.exec(text);
  if (!match) return FREE_PATTERN.test(text) ? parseMoney('0') : null;
  const amount = parseNumber(match[2] ?? '');
  if (!amount) return null;
  const affix = `${match[1]}${match[3]}`;
  const bareMark = MARKS_BY_SPELLING.get(affix.trim()) ?? null;
  if (!affix || bareMark) return { amount, isNegative: false, currencyMark: bareMark, isPerPiece: false };

  const markText = affix.replace(PER_PIECE_PATTERN, '').replace(/[-−–+()\s]/g, '');
  const currencyMark = markText ? parseCurrencyMark(markText) : null;
  if (markText && !currencyMark) return null;
  return { amount, isNegative: SIGN_PATTERN.test(affix), currencyMark, isPerPiece: PER_PIECE_PATTERN.test(affix) };
}
