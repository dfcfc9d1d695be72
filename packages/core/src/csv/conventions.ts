import type { DecimalSeparator } from '../common/decimalInput';
import type { DateCell, DateOrder } from './cells/date';
import type { CurrencyMark, MoneyCell } from './cells/money';
import type { NumberReadings } from './cells/number';
import type { WeightCell } from './cells/weight';
import type { RowCells } from './rowCells';

import { DATE_ORDERS, parseDate } from './cells/date';
import { parseCurrencyMark, parseMoney } from './cells/money';
import { parseNumber } from './cells/number';
import { parsePurity } from './cells/purity';
import { parseWeight } from './cells/weight';
import { memoizeByText } from './memoize';

/** The columns that share a way of writing numbers. An app may write weights with a dot and prices by locale. */
export type NumberGroup = 'quantity' | 'weight' | 'purity' | 'cost';

function getOnlyValue<Value>(values: Set<Value>): Value | null {
  return values.size === 1 ? ([...values][0] ?? null) : null;
}

/** What the whole file shows about how it writes numbers, dates and money. It also caches the parsed cells. */
export class SheetConventions {
  readonly parseNumber = memoizeByText<NumberReadings | null>(parseNumber);
  readonly parseWeight = memoizeByText<WeightCell | null>(parseWeight);
  readonly parsePurity = memoizeByText<string | null>(parsePurity);
  readonly parseMoney = memoizeByText<MoneyCell | null>(parseMoney);
  readonly parseCurrencyMark = memoizeByText<CurrencyMark | null>(parseCurrencyMark);
  readonly parseDate = memoizeByText<DateCell | null>(parseDate);

  private readonly separators: Record<NumberGroup, Set<DecimalSeparator>> = {
    quantity: new Set(),
    weight: new Set(),
    purity: new Set(),
    cost: new Set(),
  };
  private readonly fileSeparators = new Set<DecimalSeparator>();
  private readonly groupsWithIntegers = new Set<NumberGroup>();
  private readonly currencyMarks = new Set<CurrencyMark>();
  private readonly dateOrders = new Set<DateOrder>(DATE_ORDERS);

  observeRow(row: RowCells): void {
    const money = this.parseMoney(row.totalCost || row.unitCost || row.cost);
    this.observeNumber('cost', money?.amount);
    this.observeNumber('weight', this.parseWeight(row.unitWeight || row.totalWeight || row.fineWeight)?.amount);
    this.observeNumber('quantity', this.parseNumber(row.quantity));
    this.observeNumber('purity', this.parseNumber(row.purity));
    const currencyMark = this.parseCurrencyMark(row.currency) ?? money?.currencyMark;
    if (currencyMark) this.currencyMarks.add(currencyMark);

    const date = this.parseDate(row.purchasedAt);
    if (date?.kind !== 'ordered') return;
    for (const order of DATE_ORDERS) if (!date.readings[order]) this.dateOrders.delete(order);
  }

  /** The separator that the group's own cells prove, or else the whole file's. Null without proof or in a conflict. */
  getDecimalSeparator(group: NumberGroup, cell: string): DecimalSeparator | null {
    if (this.separators[group].size > 0) return getOnlyValue(this.separators[group]);
    const fileSeparator = getOnlyValue(this.fileSeparators);
    // A column that holds a bare 20 does not pad its decimals, so its 1,000 contradicts a decimal comma elsewhere.
    return this.groupsWithIntegers.has(group) && cell.includes(`${fileSeparator}000`) ? null : fileSeparator;
  }

  /** The orders under which every date in the file is valid. It is empty when the file mixes orders. */
  getDateOrders(): DateOrder[] {
    return [...this.dateOrders];
  }

  /** The currencies that the file's prices are marked with. */
  getCurrencyMarks(): CurrencyMark[] {
    return [...this.currencyMarks];
  }

  private observeNumber(group: NumberGroup, readings: NumberReadings | null | undefined): void {
    if (readings?.provenSeparator) {
      this.separators[group].add(readings.provenSeparator);
      this.fileSeparators.add(readings.provenSeparator);
    } else if (readings && readings['.'] === readings[',']) {
      this.groupsWithIntegers.add(group);
    }
  }
}
