import { describe, expect, it } from 'vitest';

import { createId } from '@fineweight/core/common/id';
import { IMPORT_BATCH_SIZE } from '@fineweight/core/csv/contracts';
import { EXPORT_PAGE_SIZE } from '@fineweight/core/csv/queries';
import { getHoldingsPath } from '@fineweight/core/portfolio/holding';
import { createHoldingRecord } from '@fineweight/core/portfolio/holdingMutation';
import { createTestHoldingFields } from '@fineweight/core/test/fixtures';
import { previewText } from '@fineweight/core/test/previewText';
import { createTestSaleTerms } from '@fineweight/core/test/saleFixtures';
import { exportCsv, importHoldings, undoImport } from '.';
import { storeHoldings } from '../../dev/storeHoldings';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { readActiveUser } from '../common/activeUser';
import { firestore } from '../common/firebase';
import { syncHoldings } from '../portfolio';
import { recordSale } from '../sales';

function createBatch(rowCount, fieldOverrides = {}) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    importKey: `row#${index}`,
    fields: createTestHoldingFields(fieldOverrides),
  }));
  return { importId: createId(), fileName: 'stack.csv', rows };
}

async function importBatch(rowCount, userFields) {
  const uid = await createTestUser(userFields);
  const batch = createBatch(rowCount);
  await invokeAs(uid, importHoldings, batch);
  return { uid, batch };
}

async function readLiveHoldings(uid) {
  const { docs } = await firestore.collection(getHoldingsPath(uid)).get();
  return docs.map((document) => document.data()).filter(({ isDeleted }) => !isDeleted);
}

async function renameFirstHolding(uid, name) {
  const [{ id: holdingId }] = await readLiveHoldings(uid);
  const mutation = { id: createId(), holdingId, type: 'update', updatedAt: Date.now(), fields: { name } };
  await invokeAs(uid, syncHoldings, { mutations: [mutation] });
}

async function sellFirstHolding(uid) {
  const [{ id: holdingId }] = await readLiveHoldings(uid);
  await invokeAs(uid, recordSale, { saleId: createId(), holdingId, ...createTestSaleTerms() });
}

describe('importHoldings', () => {
  it('creates a holding for each of two identical rows', async () => {
    const { uid } = await importBatch(2);
    expect(await readLiveHoldings(uid)).toHaveLength(2);
    expect(await readActiveUser(uid)).toMatchObject({ holdingCount: 2 });
  });

  it('counts a batch once when it is sent twice at the same time', async () => {
    const uid = await createTestUser();
    const batch = createBatch(2);
    const responses = await Promise.all([invokeAs(uid, importHoldings, batch), invokeAs(uid, importHoldings, batch)]);
    expect(responses).toEqual([{ createdCount: 2 }, { createdCount: 2 }]);
  });

  it('does not overwrite a later edit', async () => {
    const { uid } = await importBatch(1);
    await renameFirstHolding(uid, 'Renamed');
    expect(await invokeAs(uid, importHoldings, createBatch(1))).toEqual({ createdCount: 0 });
    expect(await readLiveHoldings(uid)).toMatchObject([{ name: 'Renamed' }]);
  });

  it('does not restore a holding that was sold', async () => {
    const { uid } = await importBatch(1);
    await sellFirstHolding(uid);
    await invokeAs(uid, importHoldings, createBatch(1));
    expect(await readLiveHoldings(uid)).toEqual([]);
  });

  it('writes nothing when the rows exceed the free limit', async () => {
    const uid = await createTestUser({ holdingCount: 49 });
    await expect(invokeAs(uid, importHoldings, createBatch(2))).rejects.toMatchObject({ code: 'holdingLimitReached' });
    expect(await readLiveHoldings(uid)).toEqual([]);
  });

  it('stores no photo URLs from the request', async () => {
    const uid = await createTestUser();
    await invokeAs(uid, importHoldings, createBatch(1, { photoUrls: ['/getPhoto/other'] }));
    expect(await readLiveHoldings(uid)).toMatchObject([{ photoUrls: [] }]);
  });

  it('refuses a late batch of an import that was undone', async () => {
    const { uid, batch } = await importBatch(1);
    await invokeAs(uid, undoImport, { importId: batch.importId });
    await expect(invokeAs(uid, importHoldings, batch)).rejects.toMatchObject({ code: 'conflict' });
  });
});

describe('undoImport', () => {
  it('removes the holdings page by page', async () => {
    const { uid, batch } = await importBatch(IMPORT_BATCH_SIZE, { plan: 'premium' });
    const undoPage = () => invokeAs(uid, undoImport, { importId: batch.importId });
    expect([await undoPage(), await undoPage()]).toMatchObject([{ hasMore: true }, { hasMore: false }]);
    expect(await readActiveUser(uid)).toMatchObject({ holdingCount: 0 });
  });

  it('lets the file be imported again', async () => {
    const { uid, batch } = await importBatch(2);
    await invokeAs(uid, undoImport, { importId: batch.importId });
    expect(await invokeAs(uid, importHoldings, createBatch(2))).toEqual({ createdCount: 2 });
  });

  it('keeps a holding that was edited', async () => {
    const { uid, batch } = await importBatch(2);
    await renameFirstHolding(uid, 'Renamed');
    expect(await invokeAs(uid, undoImport, { importId: batch.importId })).toMatchObject({ keptCount: 1 });
    expect(await readLiveHoldings(uid)).toMatchObject([{ name: 'Renamed' }]);
  });

  it("does not find another user's import", async () => {
    const { batch } = await importBatch(1);
    const request = invokeAs(await createTestUser(), undoImport, { importId: batch.importId });
    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('exportCsv', () => {
  it.each([
    ['a free user', {}],
    ['a lapsed Premium user', { plan: 'premium', planRenewsAt: 1 }],
  ])('refuses %s', async (_, userFields) => {
    const request = invokeAs(await createTestUser(userFields), exportCsv, { kind: 'holdings', cursor: null });
    await expect(request).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  it('pages through holdings that share a creation time', async () => {
    const uid = await createTestUser({ plan: 'premium' });
    const records = Array.from({ length: EXPORT_PAGE_SIZE + 1 }, (_, index) =>
      createHoldingRecord(createId(), createTestHoldingFields({ name: `Piece ${index}` }), 1),
    );
    await storeHoldings(uid, records);
    const firstPage = await invokeAs(uid, exportCsv, { kind: 'holdings', cursor: null });
    const lastPage = await invokeAs(uid, exportCsv, { kind: 'holdings', cursor: firstPage.nextCursor });
    const { holdings } = await previewText(firstPage.text + lastPage.text);
    expect(holdings.map(({ name }) => name).sort()).toEqual(records.map(({ name }) => name).sort());
  });

  it('exports a sold holding as a sale only', async () => {
    const { uid } = await importBatch(1, { plan: 'premium' });
    await sellFirstHolding(uid);
    const pages = await Promise.all(
      ['holdings', 'sales'].map((kind) => invokeAs(uid, exportCsv, { kind, cursor: null })),
    );
    expect(pages).toMatchObject([{ rowCount: 0 }, { rowCount: 1 }]);
  });
});
