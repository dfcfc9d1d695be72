import { describe, expect, it } from 'vitest';
import { z } from 'zod';

import { deleteAccount } from '.';
import * as functions from '../../dev/functions';
import { readDatabase } from '../../test/account/readDatabase';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { purgeAccount } from './purgeAccount';

/** These accept an inactive user by design, and have their own tests. */
const EXEMPT_NAMES = ['completeOnboarding', 'deleteAccount'];

// With validation off, one request reaches the account check of every callable, including one added later.
const contractModules = import.meta.glob('../../../core/src/*/contracts.ts', { eager: true });
for (const contract of Object.values(contractModules).flatMap(Object.values)) {
  if (contract.requestSchema) contract.requestSchema = z.any();
}

/** `syncHoldings` reads `mutations` before it checks the account. */
const REQUEST = { mutations: [] };

const callables = Object.entries(functions).filter(
  ([name, { __endpoint }]) => __endpoint.callableTrigger && !EXEMPT_NAMES.includes(name),
);

async function createDeletedUser() {
  const uid = await createTestUser({ role: 'admin', plan: 'premium' });
  await invokeAs(uid, deleteAccount, {});
  return uid;
}

async function createPurgedUser() {
  const uid = await createDeletedUser();
  await purgeAccount(uid);
  return uid;
}

describe.each([
  ['suspended', 'accountSuspended', await createTestUser({ role: 'admin', plan: 'premium', status: 'suspended' })],
  ['deleted', 'accountDeleted', await createDeletedUser()],
  ['purged', 'onboardingRequired', await createPurgedUser()],
])('the unexpired token of a %s user', (_status, code, uid) => {
  it.each(callables)('is refused by %s', async (_name, callable) => {
    await expect(invokeAs(uid, callable, REQUEST)).rejects.toMatchObject({ code });
  });

  it('writes nothing through any callable', async () => {
    const documents = await readDatabase();
    for (const [, callable] of callables) await invokeAs(uid, callable, REQUEST).catch(() => null);
    expect(await readDatabase()).toEqual(documents);
  });
});
