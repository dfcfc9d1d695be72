import { describe, expect, it } from 'vitest';

import { createId } from '../common/id';
import { createHoldingRecord } from '../portfolio/holdingMutation';
import { formatHoldingsCsv } from './exportCsv';
import { planImport } from './importPlan';
import { previewImport } from './importPreview';
import { detachFromImport } from './importRecord';
import { readSheet } from './sheet';

const HEADER = 'Name,Metal,Qty,Weight (g),Purity,Total cost,Date,Value today\n';
const BAR_ROW = 'Bar,gold,1,10,999,800,03/04/2024,950\n';

async function planText(text, records = [], dateOrder = 'dayFirst') {
  const sheet = await readSheet(text);
  return planImport(sheet, await previewImport(sheet, { currency: 'USD', answers: { dateOrder } }), records);
}

async function importText(text) {
  const { rows } = await planText(text);
  return rows.map(({ fields, importKey }) => ({ ...createHoldingRecord(createId(), fields, 1), importKey }));
}

describe('planImport', () => {
  it('gives two identical rows different keys', async () => {
    const { rows } = await planText(HEADER + BAR_ROW + BAR_ROW);
    expect(new Set(rows.map(({ importKey }) => importKey)).size).toBe(2);
  });

  it('lists the rows of a file that was already imported', async () => {
    const plan = await planText(HEADER + BAR_ROW, await importText(HEADER + BAR_ROW));
    expect(plan).toMatchObject({ rows: [], skippedRows: [{ rowNumber: 2, message: 'Already imported.' }] });
  });

  it('imports only the row that was added to the file', async () => {
    const { rows } = await planText(HEADER + BAR_ROW + BAR_ROW, await importText(HEADER + BAR_ROW));
    expect(rows).toMatchObject([{ rowNumber: 3 }]);
  });

  it('recognizes a row under a different answer', async () => {
    const { rows } = await planText(HEADER + BAR_ROW, await importText(HEADER + BAR_ROW), 'monthFirst');
    expect(rows).toEqual([]);
  });

  it.each([
    ['edited', { name: 'Renamed' }],
    ['sold', { isDeleted: true, isSoldOut: true }],
  ])('recognizes a row whose holding was %s and whose current value changed', async (_, changes) => {
    const [record] = await importText(HEADER + BAR_ROW);
    const { rows } = await planText(HEADER + BAR_ROW.replace('950', '999'), [{ ...record, ...changes }]);
    expect(rows).toEqual([]);
  });

  it('recognizes the holdings in their own export', async () => {
    const records = await importText(HEADER + BAR_ROW);
    expect(await planText(formatHoldingsCsv(records), records)).toMatchObject({ rows: [], duplicateCount: 1 });
  });

  it('offers a row again after its import was undone', async () => {
    const [record] = await importText(HEADER + BAR_ROW);
    const { rows } = await planText(HEADER + BAR_ROW, [detachFromImport(record, 2)]);
    expect(rows).toHaveLength(1);
  });
});
