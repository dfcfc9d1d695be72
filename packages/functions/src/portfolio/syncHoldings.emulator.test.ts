import { describe, expect, it } from 'vitest';

import { getUserPath } from '@fineweight/core/auth/user';
import { createId } from '@fineweight/core/common/id';
import { MINUTE_MS } from '@fineweight/core/common/time';
import { getHoldingPath, getHoldingsPath } from '@fineweight/core/portfolio/holding';
import { createTestHoldingFields } from '@fineweight/core/test/fixtures';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { firestore, readDocument } from '../common/firebase';
import { syncHoldings } from './syncHoldings';

const TEN_O_CLOCK = Date.UTC(2024, 0, 1, 10);

function createMutation(overrides = {}) {
  return {
    id: createId(),
    holdingId: createId(),
    type: 'create',
    updatedAt: TEN_O_CLOCK - MINUTE_MS,
    fields: createTestHoldingFields(),
    ...overrides,
  };
}

async function sendMutations(uid, ...mutations) {
  const { results } = await invokeAs(uid, syncHoldings, { mutations });
  return results.map(({ status }) => status);
}

async function createUserWithHolding(userFields = {}) {
  const uid = await createTestUser(userFields);
  const mutation = createMutation();
  await sendMutations(uid, mutation);
  return { uid, holdingId: mutation.holdingId };
}

function createEdit(holdingId, fields, updatedAt) {
  return createMutation({ type: 'update', holdingId, fields, updatedAt });
}

describe('syncHoldings', () => {
  it('stores a created holding', async () => {
    const { uid, holdingId } = await createUserWithHolding();
    expect(await readDocument(getHoldingPath(uid, holdingId))).toMatchObject({
      ...createTestHoldingFields(),
      revision: 1,
    });
  });

  it('keeps a 10:05 edit when a 10:00 edit arrives later', async () => {
    const { uid, holdingId } = await createUserWithHolding();
    await sendMutations(uid, createEdit(holdingId, { notes: 'newer' }, TEN_O_CLOCK + 5 * MINUTE_MS));
    expect(await sendMutations(uid, createEdit(holdingId, { notes: 'older' }, TEN_O_CLOCK))).toEqual(['superseded']);
    expect(await readDocument(getHoldingPath(uid, holdingId))).toMatchObject({ notes: 'newer' });
  });

  it('does not revive a holding deleted after the edit was made', async () => {
    const { uid, holdingId } = await createUserWithHolding();
    await sendMutations(uid, createMutation({ type: 'delete', holdingId, updatedAt: TEN_O_CLOCK + 5 * MINUTE_MS }));
    expect(await sendMutations(uid, createEdit(holdingId, { notes: 'older' }, TEN_O_CLOCK))).toEqual(['superseded']);
    expect(await readDocument(getHoldingPath(uid, holdingId))).toMatchObject({ isDeleted: true });
  });

  it('ignores the retry of a mutation from a device whose clock is ahead', async () => {
    const { uid, holdingId } = await createUserWithHolding();
    const futureEdit = createEdit(holdingId, { notes: 'first' }, Date.now() + 60 * MINUTE_MS);
    await sendMutations(uid, futureEdit);
    await sendMutations(uid, createEdit(holdingId, { notes: 'second' }, Date.now()));
    expect(await sendMutations(uid, futureEdit)).toEqual(['applied']);
    expect(await readDocument(getHoldingPath(uid, holdingId))).toMatchObject({ notes: 'second' });
  });

  it('applies the valid mutations of a batch that contains an invalid one', async () => {
    const invalidMutation = createMutation({ fields: createTestHoldingFields({ purity: '0.4' }) });
    expect(await sendMutations(await createTestUser(), invalidMutation, createMutation())).toEqual([
      'invalid',
      'applied',
    ]);
  });

  it('leaves exactly 50 holdings after twenty concurrent creates at 49', async () => {
    const uid = await createTestUser();
    await sendMutations(uid, ...Array.from({ length: 49 }, () => createMutation()));
    await Promise.allSettled(Array.from({ length: 20 }, () => sendMutations(uid, createMutation())));
    expect((await firestore.collection(getHoldingsPath(uid)).get()).size).toBe(50);
    expect(await readDocument(getUserPath(uid))).toMatchObject({ holdingCount: 50 });
  });

  it('lets a Premium user exceed the free limit', async () => {
    const uid = await createTestUser({ plan: 'premium', holdingCount: 50 });
    expect(await sendMutations(uid, createMutation())).toEqual(['applied']);
  });

  it('applies the free limit as soon as Premium lapses', async () => {
    const uid = await createTestUser({ plan: 'premium', planRenewsAt: Date.now() - 1, holdingCount: 50 });
    expect(await sendMutations(uid, createMutation())).toEqual(['limitReached']);
  });

  it('lets a user over the limit edit and delete', async () => {
    const { uid, holdingId } = await createUserWithHolding();
    await firestore.doc(getUserPath(uid)).update({ holdingCount: 80 });
    const deletion = createMutation({ type: 'delete', holdingId, updatedAt: TEN_O_CLOCK + 1 });
    expect(await sendMutations(uid, createEdit(holdingId, { notes: 'kept' }, TEN_O_CLOCK), deletion)).toEqual([
      'applied',
      'applied',
    ]);
  });

  it('refuses a suspended user', async () => {
    const uid = await createTestUser({ status: 'suspended' });
    await expect(sendMutations(uid, createMutation())).rejects.toMatchObject({ code: 'accountSuspended' });
  });
});
