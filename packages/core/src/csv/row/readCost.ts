import type { Currency } from '../../common/currency';
import type { HoldingFields } from '../../portfolio/holding';
import type { CostBasis } from '../../portfolio/holdingForm';
import type { CurrencyMark } from '../cells/money';
import type { RowCells } from '../rowCells';
import type { RowContext } from './rowContext';

import { CURRENCIES } from '../../common/currency';
import { getTotalCost } from '../../portfolio/holdingForm';
import { toStoredDecimal } from '../cells/number';
import { COST_FIELDS } from '../columns';
import { quoteCell, RowRejection } from '../importErrors';
import { resolveNumber } from './rowContext';

type CostField = (typeof COST_FIELDS)[number];

const DOLLAR_CURRENCIES: Currency[] = ['USD', 'CAD', 'AUD'];

/** Reconciles what the cell, the currency column and the header say. Returns null when none says anything. */
function mergeCurrencyMarks(first: CurrencyMark | null, second: CurrencyMark | null): CurrencyMark | null {
  if (!first || !second || first === second) return first ?? second;
  if (first === 'unsupported' || second === 'unsupported') return 'unsupported';
  const namedCurrency = first === 'dollar' ? second : second === 'dollar' ? first : null;
  if (DOLLAR_CURRENCIES.some((currency) => currency === namedCurrency)) return namedCurrency;
  throw new RowRejection('The cost is marked with two different currencies.');
}

function readCurrency(row: RowCells, field: CostField, cellMark: CurrencyMark | null, context: RowContext): Currency {
  const { userCurrency, conventions, headers } = context;
  const columnMark = row.currency ? (conventions.parseCurrencyMark(row.currency) ?? 'unsupported') : null;
  let mark = mergeCurrencyMarks(cellMark, columnMark ?? headers[field]?.currencyMark ?? null);
  if (!mark) {
    const fileMarks = conventions.getCurrencyMarks();
    if (fileMarks.length > 1 && row[field])
      throw new RowRejection('The cost has no currency, and the file uses several.');
    mark = fileMarks.length === 1 ? (fileMarks[0] ?? null) : null;
  }
  if (mark === 'unsupported') throw new RowRejection(`The cost isn't in one of ${CURRENCIES.join(', ')}.`);
  if (mark === 'dollar') return DOLLAR_CURRENCIES.includes(userCurrency) ? userCurrency : 'USD';
  return mark ?? userCurrency;
}

function readCostBasis(field: CostField, cell: string, { format, questions }: RowContext): CostBasis {
  if (field === 'totalCost') return 'total';
  if (field === 'unitCost' || format === 'stakTrakr') return 'perUnit';
  return questions.getAnswer('costBasis', cell);
}

export function readCost(
  row: RowCells,
  name: string,
  quantity: number,
  context: RowContext,
): Pick<HoldingFields, 'totalCost' | 'costCurrency'> {
  const field = COST_FIELDS.find((costField) => row[costField]);
  if (!field) {
    if (context.questions.getAnswer('missingCost', name) === 'skip') throw new RowRejection('No cost.');
    const mappedField = COST_FIELDS.find((costField) => context.headers[costField]) ?? 'cost';
    return { totalCost: '0', costCurrency: readCurrency(row, mappedField, null, context) };
  }

  const cell = row[field];
  const money = context.conventions.parseMoney(cell);
  if (!money) throw new RowRejection(`The cost ${quoteCell(cell)} isn't an amount.`);
  if (money.isNegative) throw new RowRejection(`The cost ${quoteCell(cell)} is negative.`);
  const cost = resolveNumber(money.amount, cell, 'cost', context);
  const costCurrency = readCurrency(row, field, money.currencyMark, context);
  if (quantity === 1 || cost === '0') return { totalCost: toStoredDecimal(cost), costCurrency };
  const costBasis = money.isPerPiece ? 'perUnit' : readCostBasis(field, cell, context);
  return { totalCost: toStoredDecimal(getTotalCost(cost, costBasis, quantity)), costCurrency };
}
