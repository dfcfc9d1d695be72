import { beforeEach, describe, expect, it } from 'vitest';

import { getUserPath } from '@fineweight/core/auth/user';
import { createId } from '@fineweight/core/common/id';
import { DAY_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { getEffectivePlan } from '@fineweight/core/membership/plans';
import { PRODUCT_IDS } from '@fineweight/core/membership/products';
import { invokeAs } from '../../test/invokeAs';
import { createTestAppStore } from '../../test/membership/appStore';
import { createPlaySubscription, startTestPlayStore } from '../../test/membership/playStore';
import { createTestUser } from '../../test/users';
import { completeOnboarding } from '../auth';
import { getReference, readDocument } from '../common/firebase';
import { createAppStoreVerifier } from './appStoreVerifier';
import { createMembershipFunctions } from './createMembershipFunctions';
import * as releaseFunctions from './index';

const YESTERDAY = Date.now() - DAY_MS;
const NEXT_WEEK = Date.now() + 7 * DAY_MS;
const NEXT_MONTH = Date.now() + 30 * DAY_MS;

const appStore = await createTestAppStore();
let playStore, functions, sandboxTesterUids, uid, accountToken, purchaseId;

beforeEach(async () => {
  playStore = await startTestPlayStore();
  sandboxTesterUids = [];
  functions = createMembershipFunctions({
    appStore: createAppStoreVerifier(appStore.rootFingerprint),
    playStore: playStore.verifier,
    getSandboxTesterUids: () => sandboxTesterUids,
  });
  accountToken = createId();
  purchaseId = createId();
  uid = await createTestUser({ id: accountToken });
});

function readUser(userUid = uid) {
  return readDocument(getUserPath(userUid));
}

async function readPlan(userUid = uid) {
  return getEffectivePlan(await readUser(userUid), Date.now());
}

function createTransactionFields(fields) {
  return { transactionId: purchaseId, appAccountToken: accountToken, ...fields };
}

async function recordTransaction(fields = {}, callerUid = uid) {
  const receipt = await appStore.signTransaction(createTransactionFields(fields));
  return invokeAs(callerUid, functions.recordPurchase, { store: 'appStore', receipt });
}

async function postAppStoreBody(body) {
  let status;
  await functions.handleAppStoreNotification({ body, headers: {} }, { sendStatus: (value) => (status = value) });
  return status;
}

async function sendAppStoreNotification(notificationType, fields, renewalInfo) {
  const signedPayload = await appStore.signNotification(notificationType, createTransactionFields(fields), renewalInfo);
  return postAppStoreBody({ signedPayload });
}

function setPlaySubscription(fields = {}) {
  playStore.subscriptions[purchaseId] = createPlaySubscription({ accountToken, ...fields });
}

function recordPlayPurchase(fields) {
  setPlaySubscription(fields);
  return invokeAs(uid, functions.recordPurchase, { store: 'playStore', receipt: purchaseId });
}

function sendPlayNotification(fieldName = 'subscriptionNotification') {
  return functions.handlePlayNotification.run({
    data: { message: { json: { [fieldName]: { purchaseToken: purchaseId } } } },
  });
}

describe('recordPurchase', () => {
  it('grants Premium until an App Store transaction expires', async () => {
    await recordTransaction({ expiresDate: NEXT_MONTH });

    expect(await readUser()).toMatchObject({ plan: 'premium', planRenewsAt: NEXT_MONTH });
  });

  it('grants Premium for a Play purchase and acknowledges it', async () => {
    await recordPlayPurchase({ expiresAt: NEXT_MONTH });

    expect(await readUser()).toMatchObject({ plan: 'premium', planRenewsAt: NEXT_MONTH });
    expect(playStore.acknowledgements).toHaveLength(1);
  });

  it.each([
    ['an expired', { expiresDate: YESTERDAY }, 'receiptExpired'],
    ['a revoked', { revocationDate: YESTERDAY }, 'receiptExpired'],
    ["another app's", { bundleId: 'com.example.other' }, 'receiptInvalid'],
    ["another member's", { appAccountToken: createId() }, 'receiptOfOtherAccount'],
    ['a sandbox', { environment: 'Sandbox' }, 'receiptInvalid'],
  ])('grants nothing for %s receipt', async (_, fields, code) => {
    await expect(recordTransaction(fields)).rejects.toMatchObject({ code });

    expect(await readPlan()).toBe('free');
  });

  it('does not acknowledge a Play purchase that it refuses', async () => {
    await expect(recordPlayPurchase({ accountToken: createId() })).rejects.toThrow();

    expect(playStore.acknowledgements).toEqual([]);
  });

  it('accepts a sandbox receipt from a listed account', async () => {
    sandboxTesterUids = [uid];

    await recordTransaction({ environment: 'Sandbox' });

    expect(await readPlan()).toBe('premium');
  });

  it('keeps a receipt with the account that recorded it first', async () => {
    const otherToken = createId();
    const otherUid = await createTestUser({ id: otherToken });
    await recordTransaction();

    await expect(recordTransaction({ appAccountToken: otherToken }, otherUid)).rejects.toMatchObject({
      code: 'receiptOfOtherAccount',
    });
  });

  it('does not extend the plan when a receipt is sent twice', async () => {
    await recordTransaction({ expiresDate: NEXT_MONTH });
    await recordTransaction({ expiresDate: NEXT_MONTH });

    expect(await readUser()).toMatchObject({ planRenewsAt: NEXT_MONTH });
  });

  it('refuses a transaction that was signed before its refund', async () => {
    await sendAppStoreNotification('REFUND', { revocationDate: YESTERDAY });

    await expect(recordTransaction({ signedDate: Date.now() - MINUTE_MS })).rejects.toMatchObject({
      code: 'receiptExpired',
    });
  });
});

describe('recordPurchase of the release entry', () => {
  it.each(['appStore', 'playStore'])("refuses the fake store's receipt as one from %s", async (store) => {
    const receipt = JSON.stringify({ id: '1', productId: PRODUCT_IDS.yearly, accountToken, purchasedAt: Date.now() });

    await expect(invokeAs(uid, releaseFunctions.recordPurchase, { store, receipt })).rejects.toMatchObject({
      code: 'receiptInvalid',
    });
  });

  it("refuses a well-formed transaction whose root is not Apple's", async () => {
    functions = releaseFunctions;

    await expect(recordTransaction()).rejects.toMatchObject({ code: 'receiptInvalid' });
  });
});

it('completeOnboarding ignores a plan in its request', async () => {
  const newUid = createId();

  await invokeAs(newUid, completeOnboarding, { displayName: 'New member', currency: 'USD', plan: 'premium' });

  expect(await readPlan(newUid)).toBe('free');
});

describe('an App Store notification', () => {
  beforeEach(() => recordTransaction({ expiresDate: NEXT_WEEK }));

  it('extends the plan on a renewal', async () => {
    await sendAppStoreNotification('DID_RENEW', { transactionId: createId(), expiresDate: NEXT_MONTH });

    expect(await readUser()).toMatchObject({ planRenewsAt: NEXT_MONTH });
  });

  it('ends the plan on a refund', async () => {
    await sendAppStoreNotification('REFUND', { revocationDate: YESTERDAY });

    expect(await readPlan()).toBe('free');
  });

  it('keeps the plan when an earlier period is refunded', async () => {
    await sendAppStoreNotification('REFUND', { transactionId: createId(), revocationDate: YESTERDAY });

    expect(await readUser()).toMatchObject({ plan: 'premium', planRenewsAt: NEXT_WEEK });
  });

  it('adds a grace period that a later restore keeps', async () => {
    const fields = { expiresDate: NEXT_WEEK };
    await sendAppStoreNotification('DID_FAIL_TO_RENEW', fields, { gracePeriodExpiresDate: NEXT_MONTH });

    await recordTransaction(fields);

    expect(await readUser()).toMatchObject({ planRenewsAt: NEXT_MONTH });
  });

  it('is confirmed and ignored for a deleted account', async () => {
    await getReference(getUserPath(uid)).update({ status: 'deleted' });

    expect(await sendAppStoreNotification('DID_RENEW', { expiresDate: NEXT_MONTH })).toBe(200);
    expect(await readUser()).toMatchObject({ planRenewsAt: NEXT_WEEK });
  });

  it('is refused without a signed payload', async () => {
    expect(await postAppStoreBody({})).toBe(400);
  });
});

describe('a Play notification', () => {
  it('grants Premium when a pending payment completes while the app is closed', async () => {
    setPlaySubscription();

    await sendPlayNotification();

    expect(await readPlan()).toBe('premium');
  });

  it('ends the plan when the purchase is voided', async () => {
    await recordPlayPurchase();
    setPlaySubscription({ subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' });

    await sendPlayNotification('voidedPurchaseNotification');

    expect(await readPlan()).toBe('free');
  });

  it('fails while Play is unavailable, so that it is redelivered', async () => {
    playStore.failureStatus = 503;

    await expect(sendPlayNotification()).rejects.toMatchObject({ code: 'storeUnavailable' });
  });
});

describe('expireLapsedPlansJob', () => {
  function setLapsedPlan() {
    return getReference(getUserPath(uid)).update({ plan: 'premium', planRenewsAt: YESTERDAY });
  }

  it('stores the free plan after a lapse', async () => {
    await setLapsedPlan();

    await functions.expireLapsedPlansJob.run({});

    expect(await readUser()).toMatchObject({ plan: 'free' });
  });

  it('finds a Play renewal whose notification was lost', async () => {
    await recordPlayPurchase({ expiresAt: NEXT_WEEK });
    await setLapsedPlan();
    setPlaySubscription({ expiresAt: NEXT_MONTH });

    await functions.expireLapsedPlansJob.run({});

    expect(await readUser()).toMatchObject({ plan: 'premium', planRenewsAt: NEXT_MONTH });
  });
});
