import { describe, expect, it } from 'vitest';

import { createId } from '@fineweight/core/common/id';
import { getHoldingPath } from '@fineweight/core/portfolio/holding';
import { createHoldingRecord } from '@fineweight/core/portfolio/holdingMutation';
import { createTestHoldingFields } from '@fineweight/core/test/fixtures';
import { createTestSaleTerms } from '@fineweight/core/test/saleFixtures';
import { recordSale, undoSale } from '.';
import { storeHoldings } from '../../dev/storeHoldings';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { readActiveUser } from '../common/activeUser';
import { firestore, readDocument } from '../common/firebase';
import { syncHoldings } from '../portfolio';

async function createSeller() {
  const uid = await createTestUser();
  const holdingId = createId();
  const fields = createTestHoldingFields({ quantity: 4, totalCost: '1000', purchasedAt: '2024-01-01' });
  await storeHoldings(uid, [createHoldingRecord(holdingId, fields, 1)]);
  return {
    uid,
    holdingId,
    sellPieces: (overrides) =>
      invokeAs(uid, recordSale, { saleId: createId(), holdingId, ...createTestSaleTerms(overrides) }),
    readHolding: () => readDocument(getHoldingPath(uid, holdingId)),
  };
}

describe('recordSale', () => {
  it('lowers the quantity and the cost in proportion', async () => {
    const { sellPieces, readHolding } = await createSeller();
    expect((await sellPieces({ quantity: 1 })).sale).toMatchObject({ cost: '250' });
    expect(await readHolding()).toMatchObject({ quantity: 3, totalCost: '750' });
  });

  it('records a retried request once', async () => {
    const { sellPieces, readHolding } = await createSeller();
    const { sale } = await sellPieces();
    await sellPieces({ saleId: sale.id });
    expect(await readHolding()).toMatchObject({ quantity: 3 });
  });

  it('does not sell the same pieces to two concurrent requests', async () => {
    const { sellPieces } = await createSeller();
    const outcomes = await Promise.allSettled([sellPieces({ quantity: 3 }), sellPieces({ quantity: 3 })]);
    expect(outcomes.map(({ reason }) => reason?.code).sort()).toEqual(['saleQuantityExceeded', undefined]);
  });

  it('frees a holding of the plan limit when it is sold whole', async () => {
    const { uid, sellPieces } = await createSeller();
    await sellPieces({ quantity: 4 });
    expect(await readActiveUser(uid)).toMatchObject({ holdingCount: 0 });
  });

  it.each([
    [1, { quantity: 3, isDeleted: false }],
    [4, { isDeleted: true }],
  ])("is not reversed by another device's later edit of the notes, with %i sold", async (quantity, expected) => {
    const { uid, holdingId, sellPieces, readHolding } = await createSeller();
    await sellPieces({ quantity });
    const mutation = { id: createId(), holdingId, type: 'update', updatedAt: Date.now(), fields: { notes: 'Queued' } };
    await invokeAs(uid, syncHoldings, { mutations: [mutation] });
    expect(await readHolding()).toMatchObject(expected);
  });

  it.each(['2023-12-31', '2999-01-01'])('refuses the date %s', async (soldAt) => {
    const { sellPieces } = await createSeller();
    await expect(sellPieces({ soldAt })).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  it("does not find another user's holding", async () => {
    const { holdingId } = await createSeller();
    const { sellPieces } = await createSeller();
    await expect(sellPieces({ holdingId })).rejects.toMatchObject({ code: 'notFound' });
  });
});

describe('undoSale', () => {
  it('restores the pieces once when it is retried', async () => {
    const { uid, sellPieces, readHolding } = await createSeller();
    const { sale } = await sellPieces({ quantity: 4 });
    await invokeAs(uid, undoSale, { saleId: sale.id });
    await invokeAs(uid, undoSale, { saleId: sale.id });
    expect(await readHolding()).toMatchObject({ quantity: 4, totalCost: '1000', isDeleted: false });
  });

  it('gives the sale a newer revision, so that other devices download the undo', async () => {
    const { uid, sellPieces } = await createSeller();
    const { sale } = await sellPieces();
    const { sale: undoneSale } = await invokeAs(uid, undoSale, { saleId: sale.id });
    expect(undoneSale).toMatchObject({ isUndone: true, revision: sale.revision + 1 });
  });

  it('refuses to restore a holding above the free limit', async () => {
    const { uid, sellPieces } = await createSeller();
    const { sale } = await sellPieces({ quantity: 4 });
    await firestore.doc(`users/${uid}`).update({ holdingCount: 50 });
    await expect(invokeAs(uid, undoSale, { saleId: sale.id })).rejects.toMatchObject({ code: 'holdingLimitReached' });
  });

  it("does not find another user's sale", async () => {
    const { sale } = await (await createSeller()).sellPieces();
    const request = invokeAs(await createTestUser(), undoSale, { saleId: sale.id });
    await expect(request).rejects.toMatchObject({ code: 'notFound' });
  });
});
