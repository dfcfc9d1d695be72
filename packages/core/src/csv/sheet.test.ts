import { describe, expect, it, vi } from 'vitest';

import { MAX_FILE_BYTES, MAX_IMPORT_ROWS, readSheet } from './sheet';

const HEADER = 'Name,Metal,Weight\n';

describe('readSheet', () => {
  it.each([
    ['an empty file', ' \n', /empty/],
    ['a file without rows', HEADER, /no rows/],
    ['prose', 'Dear diary\nI bought gold', /No columns/],
    ['text in another encoding', `${HEADER}M\ufffdnze,gold,1`, /UTF-8/],
    ['an unclosed quotation mark', `${HEADER}Bar,gold,1\n"Coin,gold,1\nBar,gold,1`, /Row 3 .* quotation mark/],
    ['an oversize file', 'a'.repeat(MAX_FILE_BYTES + 1), /10 MB/],
    ['too many rows', HEADER + 'Bar,gold,1\n'.repeat(MAX_IMPORT_ROWS + 1), /50,000 rows/],
  ])('names the cause for %s', async (_, text, expectedMessage) => {
    await expect(readSheet(text)).rejects.toThrow(expectedMessage);
  });

  it('numbers rows across slices, counting a quoted line break as part of its row', async () => {
    const { rows } = await readSheet(HEADER + '"Two\nlines",gold,1\n\n'.repeat(600));
    expect(rows).toHaveLength(600);
    expect(rows.at(-1)).toEqual({ rowNumber: 1200, cells: ['Two\nlines', 'gold', '1'] });
  });

  it('reports progress between slices', async () => {
    const onProgress = vi.fn();
    await readSheet(HEADER + 'Bar,gold,1\n'.repeat(2000), onProgress);
    expect(onProgress.mock.calls.length).toBeGreaterThan(3);
  });

  it('keeps the first row of a file without a header', async () => {
    const { headerCells, rows } = await readSheet('Bar,gold,1\nRound,silver,2');
    expect(headerCells).toEqual(['', '', '']);
    expect(rows).toHaveLength(2);
  });

  it('moves a row of units into the header', async () => {
    const { headerCells } = await readSheet('Name,Weight,Cost\n-,g,€\nBar,10,800');
    expect(headerCells).toEqual(['Name', 'Weight (g)', 'Cost (€)']);
  });

  it.each([
    ['QTY.', 'quantity'],
    ['unitWeight', 'unitWeight'],
    ['Troy oz', 'unitWeight'],
    ['Total grams', 'totalWeight'],
    ['ASW (oz)', 'fineWeight'],
    ['Price/unit (€)', 'unitCost'],
    ['Date (DD/MM/YYYY)', 'purchasedAt'],
    ['# of Coins', 'quantity'],
    ['Price Paid (each)', 'unitCost'],
    ['Stückzahl', 'quantity'],
  ])('reads the header %s as %s', async (header, field) => {
    const { detectedMapping } = await readSheet(`Name,Metal,${header}\nBar,gold,1`);
    expect(detectedMapping).toEqual({ name: 0, metal: 1, [field]: 2 });
  });

  it('takes the name from Item, not from Item #', async () => {
    const { detectedMapping } = await readSheet('Item #,Item,Metal\n1,Bar,gold');
    expect(detectedMapping).toEqual({ name: 1, metal: 2 });
  });

  it.each(['Price/oz', 'Price (per oz)', 'Price (current)', 'Melt value'])('does not use %s', async (header) => {
    const { detectedMapping } = await readSheet(`Name,Metal,${header}\nBar,gold,1`);
    expect(detectedMapping).toEqual({ name: 0, metal: 1 });
  });
});
