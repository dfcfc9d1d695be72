import { expect, it } from 'vitest';

import { PRODUCT_IDS } from '@fineweight/core/membership/products';
import { createPlaySubscription, startTestPlayStore } from '../../test/membership/playStore';

async function verifySubscription(fields) {
  const { verifier } = await startTestPlayStore({ token: createPlaySubscription(fields) });
  return verifier.verifyReceipt('token');
}

it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('gives access until the expiry in the state %s', async (state) => {
  const expiresAt = Date.now() + 60_000;
  const purchase = await verifySubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}`, expiresAt });

  expect(purchase).toMatchObject({ expiresAt, isRevoked: false });
});

it.each(['ON_HOLD', 'PAUSED', 'EXPIRED'])('ends access at once in the state %s', async (state) => {
  const purchase = await verifySubscription({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect(purchase.expiresAt).toBeLessThanOrEqual(Date.now());
});

it("marks a license tester's purchase as sandbox", async () => {
  expect(await verifySubscription({ testPurchase: {} })).toMatchObject({ isSandbox: true });
});

it.each([
  ['awaits payment', { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', startTime: undefined }],
  ['is for another product', { productId: 'com.fineweight.tip' }],
  ['names no account', { externalAccountIdentifiers: undefined }],
])('refuses a purchase that %s', async (_, fields) => {
  await expect(verifySubscription(fields)).rejects.toMatchObject({ code: 'receiptInvalid' });
});

it.each(['unknown-token', 'two/segments'])('refuses the token %s', async (purchaseToken) => {
  const { verifier } = await startTestPlayStore({ 'two/segments': createPlaySubscription() });

  await expect(verifier.verifyReceipt(purchaseToken)).rejects.toMatchObject({ code: 'receiptInvalid' });
});

it.each([403, 429, 503])('reports the status %i as an unavailable store', async (status) => {
  const playStore = await startTestPlayStore();
  playStore.failureStatus = status;

  await expect(playStore.verifier.verifyReceipt('token')).rejects.toMatchObject({ code: 'storeUnavailable' });
});

it('does not acknowledge a purchase twice', async () => {
  const purchase = await verifySubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });

  expect(purchase.acknowledgePurchase).toBeUndefined();
});

it('attaches the previous account to a resubscription made in the Play Store', async () => {
  const subscription = createPlaySubscription({
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'account' } },
  });
  const { verifier, acknowledgements } = await startTestPlayStore({ token: subscription });

  await (await verifier.verifyReceipt('token')).acknowledgePurchase();

  expect(acknowledgements).toEqual([
    {
      path: `/subscriptions/${PRODUCT_IDS.monthly}/tokens/token:acknowledge`,
      body: { externalAccountIds: { obfuscatedAccountId: 'account' } },
    },
  ]);
});
