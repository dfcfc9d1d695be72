// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';

import { createHash } from 'node:crypto';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, decodeProtectedHeader, importX509 } from 'jose';
import { z } from 'zod';

/** The SHA-256 fingerprint of Apple Root CA - G3. */
export const APPLE_ROOT_FINGERPRINT = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

// The same root certifies developers' own keys. These extensions mark the App Store's signing chain.
export const APP_STORE_LEAF_OID = '1.2.840.113635.100.6.11.1';
export const APP_STORE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const ALGORITHM = 'ES256';

const certificateSchema = z.base64().transform((base64) => new X509Certificate(base64));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);
type CertificateChain = z.infer<typeof chainSchema>;

const signedPayloadSchema = z.looseObject({ signedDate: z.number() });

export function getFingerprint(certificate: X509Certificate): string {
  return createHash('sha256').update(Buffer.from(certificate.rawData)).digest('hex');
}

async function verifyChain(
  [leaf, intermediate, root]: CertificateChain,
  rootFingerprint: string,
  date: Date,
): Promise<void> {
  if (getFingerprint(root) !== rootFingerprint) throw new Error('The root certificate is not the pinned one.');
  if (!intermediate.getExtension(BasicConstraintsExtension)?.ca) throw new Error('The intermediate is not a CA.');
  if (!intermediate.getExtension(APP_STORE_INTERMEDIATE_OID) || !leaf.getExtension(APP_STORE_LEAF_OID)) {
    throw new Error('The chain lacks the App Store extensions.');
  }

  const results = await Promise.all([
    leaf.verify({ publicKey: intermediate, date }),
    intermediate.verify({ publicKey: root, date }),
    root.verify({ date }),
  ]);
  if (results.includes(false)) throw new Error(`The chain is not valid at ${date.toISOString()}.`);
}

/** Returns the payload of a JWS whose `x5c` chain ends at the pinned root and was valid at its `signedDate`. */
export async function verifyAppleSignature(jws: string, rootFingerprint: string): Promise<unknown> {
  const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
  const leafKey = await importX509(chain[0].toString('pem'), ALGORITHM);
  const result = await compactVerify(jws, leafKey, { algorithms: [ALGORITHM] });
  const payload = signedPayloadSchema.parse(JSON.parse(Buffer.from(result.payload).toString()));
  await verifyChain(chain, rootFingerprint, new Date(payload.signedDate));
  return payload;
}
