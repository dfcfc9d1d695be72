import { describe, expect, it } from 'vitest';

import { DAY_MS } from '@fineweight/core/common/time';
import { createTestAppStore } from '../../test/membership/appStore';
import { createAppStoreVerifier } from './appStoreVerifier';

const INVALID = { code: 'receiptInvalid' };

const appStore = await createTestAppStore();
const otherStore = await createTestAppStore();
const { verifyReceipt, verifyNotification } = createAppStoreVerifier(appStore.rootFingerprint);

async function verifyWithChain(chainOptions, transactionFields = {}) {
  const { rootFingerprint, signTransaction } = await createTestAppStore(chainOptions);
  return createAppStoreVerifier(rootFingerprint).verifyReceipt(await signTransaction(transactionFields));
}

describe('a signed transaction', () => {
  it('yields its id, account token and expiry', async () => {
    const receipt = await appStore.signTransaction({ transactionId: '42', appAccountToken: 'ABC', expiresDate: 5000 });

    expect(await verifyReceipt(receipt)).toMatchObject({ purchaseId: '42', accountToken: 'abc', expiresAt: 5000 });
  });

  it('ends at its revocation date', async () => {
    const receipt = await appStore.signTransaction({ revocationDate: 4000 });

    expect(await verifyReceipt(receipt)).toMatchObject({ expiresAt: 4000, isRevoked: true });
  });

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'com.fineweight.tip' }],
    ['no account', { appAccountToken: undefined }],
    ['no expiry', { expiresDate: undefined }],
    ['the Xcode environment', { environment: 'Xcode' }],
  ])('is refused when it names %s', async (_, fields) => {
    await expect(verifyReceipt(await appStore.signTransaction(fields))).rejects.toMatchObject(INVALID);
  });

  it('is refused when its payload was changed after signing', async () => {
    const [header, , signature] = (await appStore.signTransaction()).split('.');
    const [, otherPayload] = (await appStore.signTransaction()).split('.');

    await expect(verifyReceipt([header, otherPayload, signature].join('.'))).rejects.toMatchObject(INVALID);
  });

  it('is refused when it is not a JWS', async () => {
    await expect(verifyReceipt('{"expiresDate":9999999999999}')).rejects.toMatchObject(INVALID);
  });
});

describe('the certificate chain', () => {
  it.each([
    ['ends at another root', otherStore.chain],
    ['has an intermediate that the root did not sign', [...otherStore.chain.slice(0, 2), appStore.chain[2]]],
    ['has a leaf that the intermediate did not sign', [otherStore.chain[0], ...appStore.chain.slice(1)]],
    ['does not certify the signing key', appStore.chain],
    ['has only a leaf', otherStore.chain.slice(0, 1)],
  ])('is refused when it %s', async (_, chain) => {
    await expect(verifyReceipt(await otherStore.signTransaction({}, chain))).rejects.toMatchObject(INVALID);
  });

  it.each([
    ['its leaf lacks the App Store extension', { leafOptions: { oid: null } }],
    ['its intermediate lacks the App Store extension', { intermediateOptions: { oid: null } }],
    ['its intermediate is not an authority', { intermediateOptions: { isAuthority: false } }],
    ['its leaf expired before signing', { leafOptions: { notAfter: Date.now() - DAY_MS } }],
  ])('is refused when %s', async (_, chainOptions) => {
    await expect(verifyWithChain(chainOptions)).rejects.toMatchObject(INVALID);
  });

  it('is accepted when its leaf expired after signing', async () => {
    const leafOptions = { notAfter: Date.now() - DAY_MS };

    await expect(verifyWithChain({ leafOptions }, { signedDate: Date.now() - 2 * DAY_MS })).resolves.toBeDefined();
  });
});

describe('a notification', () => {
  it('extends the expiry to the end of a grace period', async () => {
    const renewalInfo = { gracePeriodExpiresDate: 9000 };
    const notification = await appStore.signNotification('DID_FAIL_TO_RENEW', { expiresDate: 5000 }, renewalInfo);

    expect(await verifyNotification(notification)).toMatchObject({ expiresAt: 9000 });
  });

  it('yields no purchase when it is a test', async () => {
    expect(await verifyNotification(await appStore.signPayload({ notificationType: 'TEST', data: {} }))).toBeNull();
  });

  it('is refused when another root signed it', async () => {
    await expect(verifyNotification(await otherStore.signNotification('DID_RENEW', {}))).rejects.toMatchObject(INVALID);
  });
});
