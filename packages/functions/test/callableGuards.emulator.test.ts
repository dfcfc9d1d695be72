import { describe, expect, it } from 'vitest';

import * as functions from '../dev/functions';
import * as releaseFunctions from '../src';
import { purgeAccount } from '../src/account/purgeAccount';
import { firestore } from '../src/common/firebase';
import { readDatabase } from './account/readDatabase';
import { createCallableCases } from './guards/callableCases';
import { listFields, replaceField } from './guards/requestFields';
import { PRIVATE_TEXT, storeOwnerDocuments } from './guards/storeOwnerDocuments';
import { invokeAs } from './invokeAs';
import { createTestUser } from './users';

const DEV_ONLY_FUNCTION_NAMES = ['getSampleArticle'];
const OVERSIZE_STRING_LENGTH = 25_000;
const OVERSIZE_ARRAY_LENGTH = 500;

/** No field of any contract has this type. */
const WRONG_TYPE_VALUE = [true];

const owner = await storeOwnerDocuments();
const storedReferences = (await readDatabase()).map(({ path }) => firestore.doc(path));
const callableCases = createCallableCases(owner);

function getCallableNames(entry) {
  return Object.keys(entry).filter((name) => entry[name].__endpoint.callableTrigger);
}

/** Returns the response's JSON and `accepted`, or the code of the error. */
function sendRequest(uid, name, request) {
  return invokeAs(uid, functions[name], request).then(
    (response) => ({ outcome: 'accepted', responseJson: JSON.stringify(response) }),
    (error) => ({ outcome: error.code ?? error, responseJson: '' }),
  );
}

/** Returns the time of the last write of each document that the set-up stored, by path. */
async function readUpdateTimes() {
  const snapshots = await firestore.getAll(...storedReferences);
  return Object.fromEntries(snapshots.map(({ ref, updateTime }) => [ref.path, updateTime?.valueOf()]));
}

describe('the entries', () => {
  it('export the same functions for release and for development', () => {
    expect(Object.keys(functions).sort()).toEqual(
      [...Object.keys(releaseFunctions), ...DEV_ONLY_FUNCTION_NAMES].sort(),
    );
  });

  it('export exactly the callables that test/guards/callableCases.ts lists', () => {
    expect(callableCases.map(({ name }) => name).sort()).toEqual(getCallableNames(releaseFunctions).sort());
  });

  it('give every release function more than the default memory', () => {
    const names = Object.keys(releaseFunctions);
    expect(names.filter((name) => !(releaseFunctions[name].__endpoint.availableMemoryMb >= 512))).toEqual([]);
  });

  it('export a callable for every contract', () => {
    const contractModules = import.meta.glob('../../core/src/*/contracts.ts', { eager: true });
    const contracts = Object.values(contractModules)
      .flatMap(Object.values)
      .filter(({ requestSchema }) => requestSchema);
    expect(contracts.map(({ name }) => name).sort()).toEqual(getCallableNames(releaseFunctions).sort());
  });
});

describe.each(callableCases)('$name', (callableCase) => {
  const { name, request, otherMemberOutcome, uncheckedFields = [] } = callableCase;
  const { oversizeLength = OVERSIZE_STRING_LENGTH } = callableCase;
  const fields = listFields(request).filter(({ path }) => !uncheckedFields.includes(path));

  /** Replaces one field at a time, and returns the paths of those whose replacement passes validation. */
  async function findUnguardedPaths(replacedFields, getReplacement) {
    const unguardedPaths = [];
    for (const { path, value } of replacedFields) {
      const { outcome } = await sendRequest(owner.uid, name, replaceField(request, path, getReplacement(value)));
      if (outcome !== 'invalidRequest') unguardedPaths.push(path);
    }
    return unguardedPaths;
  }

  it('refuses a signed-out caller', async () => {
    expect(await sendRequest(null, name, request)).toMatchObject({ outcome: 'unauthenticated' });
  });

  it("is exported under its contract's name", async () => {
    // The error for a signed-out caller starts with the contract's name.
    await expect(invokeAs(null, releaseFunctions[name], request)).rejects.toThrow(new RegExp(`^${name} `));
  });

  it("neither changes nor reveals the owner's data for another member", async () => {
    const updateTimes = await readUpdateTimes();
    const { outcome, responseJson } = await sendRequest(await createTestUser({ plan: 'premium' }), name, request);
    expect(outcome).toBe(otherMemberOutcome);
    expect(responseJson).not.toContain(PRIVATE_TEXT);
    expect(await readUpdateTimes()).toEqual(updateTimes);
  });

  it.each([[null], ['text'], [[]]])('refuses the request %j', async (malformedRequest) => {
    expect(await sendRequest(owner.uid, name, malformedRequest)).toMatchObject({ outcome: 'invalidRequest' });
  });

  it('refuses a value of the wrong type in any field', async () => {
    expect(await findUnguardedPaths(fields, () => WRONG_TYPE_VALUE)).toEqual([]);
  });

  it('refuses an id with several path segments', async () => {
    const idFields = fields.filter(({ path }) => /(\bid|\buid|Id|Ids\.0)$/.test(path));
    expect(await findUnguardedPaths(idFields, (id) => `${id}/messages/${id}`)).toEqual([]);
  });

  it('refuses an oversize string in any field', async () => {
    // Digits also reach the bounds of decimal strings.
    expect(await findUnguardedPaths(fields, () => '9'.repeat(oversizeLength))).toEqual([]);
  });

  it('refuses an oversize array', async () => {
    const arrayFields = fields.filter(({ value }) => Array.isArray(value));
    expect(await findUnguardedPaths(arrayFields, ([item]) => Array(OVERSIZE_ARRAY_LENGTH).fill(item))).toEqual([]);
  });
});

async function createDeletedUser() {
  const uid = await createTestUser({ role: 'admin', plan: 'premium' });
  await invokeAs(uid, functions.deleteAccount, {});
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
])('the unexpired token of a %s user', (_status, errorCode, uid) => {
  it.each(callableCases.filter(({ allowsInactiveUser }) => !allowsInactiveUser))(
    'is refused by $name',
    async ({ name, request }) => {
      expect(await sendRequest(uid, name, request)).toMatchObject({ outcome: errorCode });
    },
  );
});
