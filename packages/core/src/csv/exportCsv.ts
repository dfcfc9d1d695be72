import type { HoldingFields } from '../portfolio/holding';
import type { Sale } from '../sales/sale';

import Papa from 'papaparse';

import { Decimal } from '../common/decimal';
import { getFineOzt } from '../common/weight';

type ExportColumns<Item> = Record<string, (item: Item) => string | number | null>;

/** Without it, Excel reads the file in the system's legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';

/** A cell that a spreadsheet would evaluate. Counting leading apostrophes in makes the escape reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const HOLDING_COLUMNS: ExportColumns<HoldingFields> = {
  Name: (holding) => holding.name,
  Metal: (holding) => holding.metal,
  Form: (holding) => holding.form,
  Year: (holding) => holding.year,
  Mint: (holding) => holding.mint,
  Quantity: (holding) => holding.quantity,
  'Unit weight': (holding) => holding.unitWeight,
  'Weight unit': (holding) => holding.weightUnit,
  Purity: (holding) => holding.purity,
  'Total cost': (holding) => holding.totalCost,
  Currency: (holding) => holding.costCurrency,
  'Purchase date': (holding) => holding.purchasedAt,
  Notes: (holding) => holding.notes,
};

/** A number is never escaped, so a loss stays numeric. Across two currencies the gain depends on a rate and is blank. */
function getGainCell({ proceeds, fees, currency, cost, costCurrency }: Sale): number | null {
  return currency === costCurrency ? new Decimal(proceeds).minus(fees).minus(cost).toNumber() : null;
}

const SALE_COLUMNS: ExportColumns<Sale> = {
  'Sale date': (sale) => sale.soldAt,
  Name: (sale) => sale.name,
  Metal: (sale) => sale.metal,
  Form: (sale) => sale.form,
  Quantity: (sale) => sale.quantity,
  'Unit weight': (sale) => sale.unitWeight,
  'Weight unit': (sale) => sale.weightUnit,
  Purity: (sale) => sale.purity,
  'Fine ozt sold': (sale) => getFineOzt(sale).toFixed(3),
  Proceeds: (sale) => sale.proceeds,
  Fees: (sale) => sale.fees,
  'Sale currency': (sale) => sale.currency,
  Cost: (sale) => sale.cost,
  'Cost currency': (sale) => sale.costCurrency,
  'Realized gain': getGainCell,
  'Purchase date': (sale) => sale.purchasedAt,
};

export const HOLDING_EXPORT_HEADERS = Object.keys(HOLDING_COLUMNS);

function formatPage<Item>(columns: ExportColumns<Item>, items: readonly Item[], isFirstPage: boolean): string {
  const cellGetters = Object.values(columns);
  const rows = items.map((item) => cellGetters.map((getCell) => getCell(item)));
  if (isFirstPage) rows.unshift(Object.keys(columns));
  if (rows.length === 0) return '';
  const text = Papa.unparse(rows, { newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN });
  return (isFirstPage ? BYTE_ORDER_MARK : '') + text + LINE_BREAK;
}

/** Formats one page. The pages of an export, joined in order, make the file. */
export function formatHoldingsCsv(holdings: readonly HoldingFields[], isFirstPage = true): string {
  return formatPage(HOLDING_COLUMNS, holdings, isFirstPage);
}

export function formatSalesCsv(sales: readonly Sale[], isFirstPage = true): string {
  return formatPage(SALE_COLUMNS, sales, isFirstPage);
}

/** Removes the apostrophe that the export puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
