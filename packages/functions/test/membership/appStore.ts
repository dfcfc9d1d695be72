import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

import { createId } from '@fineweight/core/common/id';
import { DAY_MS } from '@fineweight/core/common/time';
import { APPLICATION_ID, PRODUCT_IDS } from '@fineweight/core/membership/products';
import {
  APP_STORE_INTERMEDIATE_OID,
  APP_STORE_LEAF_OID,
  getFingerprint,
} from '../../src/membership/verifyAppleSignature';

const ASN1_NULL = new Uint8Array([5, 0]);

async function issueCertificate(name, issuer, { isAuthority = true, oid = null, notAfter = Date.now() + DAY_MS } = {}) {
  const keys = await crypto.subtle.generateKey({ name: 'ECDSA', namedCurve: 'P-256' }, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(Date.now() - 400 * DAY_MS),
    notAfter: new Date(notAfter),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions: [new BasicConstraintsExtension(isAuthority), ...(oid ? [new Extension(oid, false, ASN1_NULL)] : [])],
  });
  return { certificate, keys };
}

/** Generates a chain shaped like the App Store's. The options override those of its leaf and its intermediate. */
export async function createTestAppStore({ leafOptions = {}, intermediateOptions = {} } = {}) {
  const root = await issueCertificate('Test root', null);
  const intermediate = await issueCertificate('Test intermediate', root, {
    oid: APP_STORE_INTERMEDIATE_OID,
    ...intermediateOptions,
  });
  const leaf = await issueCertificate('Test leaf', intermediate, {
    isAuthority: false,
    oid: APP_STORE_LEAF_OID,
    ...leafOptions,
  });
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  function signPayload(payload, x5c = chain) {
    return new CompactSign(Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(leaf.keys.privateKey);
  }

  function signTransaction(fields = {}, x5c = chain) {
    const transaction = {
      transactionId: createId(),
      bundleId: APPLICATION_ID,
      productId: PRODUCT_IDS.monthly,
      appAccountToken: createId(),
      environment: 'Production',
      expiresDate: Date.now() + 30 * DAY_MS,
      ...fields,
    };
    return signPayload(transaction, x5c);
  }

  async function signNotification(notificationType, transactionFields, renewalInfo = {}) {
    const data = {
      signedTransactionInfo: await signTransaction(transactionFields),
      signedRenewalInfo: await signPayload(renewalInfo),
    };
    return signPayload({ notificationType, data });
  }

  return { chain, rootFingerprint: getFingerprint(root.certificate), signPayload, signTransaction, signNotification };
}
