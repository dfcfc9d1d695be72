import type { CalendarDate } from '../../common/calendarDate';
import type { RowContext } from './rowContext';

import { DATE_ORDERS } from '../cells/date';
import { quoteCell, RowRejection } from '../importErrors';

function resolveDate(cell: string, { conventions, questions }: RowContext): CalendarDate | null {
  const date = conventions.parseDate(cell);
  if (!date) throw new RowRejection(`The date ${quoteCell(cell)} isn't a valid date.`);
  if (date.kind === 'exact') return date.date;
  if (date.kind === 'partial') {
    if (questions.getAnswer('partialDate', cell) === 'omit') return null;
    throw new RowRejection(`The date ${quoteCell(cell)} has no day.`);
  }

  const { readings, isDotted } = date;
  const fileOrders = conventions.getDateOrders();
  const orders = fileOrders.length > 0 ? fileOrders : DATE_ORDERS.filter((order) => readings[order]);
  // Every locale that writes dates with dots puts the day first.
  if (isDotted && readings.dayFirst && fileOrders.includes('dayFirst')) return readings.dayFirst;

  const [firstOrder = 'dayFirst'] = orders;
  const isAmbiguous = orders.some((order) => readings[order] !== readings[firstOrder]);
  const purchasedAt = readings[isAmbiguous ? questions.getAnswer('dateOrder', cell, orders) : firstOrder];
  if (!purchasedAt) throw new RowRejection(`The date ${quoteCell(cell)} isn't valid in the order you chose.`);
  return purchasedAt;
}

export function readPurchaseDate(cell: string, context: RowContext): CalendarDate | null {
  const purchasedAt = cell ? resolveDate(cell, context) : null;
  // An export may come from a time zone where it is already tomorrow.
  const isFuture = purchasedAt && purchasedAt > context.today && context.format !== 'fineweight';
  if (isFuture && !context.questions.isAwaitingAnswer('dateOrder')) {
    throw new RowRejection(`The date ${quoteCell(cell)} is in the future.`);
  }
  return purchasedAt;
}
