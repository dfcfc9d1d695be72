import type { GoogleAuth } from 'google-auth-library';
import type { ReceiptVerifier, VerifiedPurchase } from './verifiedPurchase';

import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { AppError } from '@fineweight/core/common/appError';
import { SECOND_MS } from '@fineweight/core/common/time';
import { APPLICATION_ID, productIdSchema } from '@fineweight/core/membership/products';

export const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
export const PLAY_API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Keeps a token to one path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]*$/;
/** Play's replies for a token that is malformed, of another app, unknown, or expired for over 60 days. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];
/** A cancelled subscription has only stopped renewing. It gives access until `expiryTime`. */
const STATES_WITH_ACCESS = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const accountIdentifiersSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

// A purchase that awaits payment has no `startTime`, so this schema refuses it.
const subscriptionSchema = z.object({
  startTime: z.string(),
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  lineItems: z.tuple([z.object({ productId: productIdSchema, expiryTime: z.iso.datetime() })], z.unknown()),
  externalAccountIdentifiers: accountIdentifiersSchema,
  /** Names the previous account when the user resubscribed in the Play Store instead of the app. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountIdentifiersSchema }).optional(),
  testPurchase: z.object({}).optional(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

function getAccountToken({ externalAccountIdentifiers, outOfAppPurchaseContext }: Subscription): string {
  const accountToken =
    externalAccountIdentifiers?.obfuscatedExternalAccountId ??
    outOfAppPurchaseContext?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId;
  if (!accountToken) throw new AppError('receiptInvalid', 'The Play purchase has no obfuscatedExternalAccountId.');
  return accountToken;
}

function throwStoreUnavailable(cause: unknown): never {
  // A callable does not log an `AppError`, and this one can mean that the service account lacks access to Play.
  logger.error(`The Google Play Developer API request failed: ${String(cause)}`);
  throw new AppError('storeUnavailable', 'The Google Play Developer API request failed.', { cause });
}

/** Asks the Google Play Developer API at `apiUrl`. Its paths name this app, so another app's token is refused. */
export function createPlayStoreVerifier(client: Pick<GoogleAuth, 'request'>, apiUrl: string): ReceiptVerifier {
  const purchasesUrl = `${apiUrl}/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

  async function fetchSubscription(purchaseToken: string): Promise<Subscription> {
    const response = await client
      .request({
        url: `${purchasesUrl}/subscriptionsv2/tokens/${purchaseToken}`,
        timeout: REQUEST_TIMEOUT_MS,
        validateStatus: (status) => status === 200 || INVALID_TOKEN_STATUSES.includes(status),
      })
      .catch(throwStoreUnavailable);
    if (response.status !== 200) {
      throw new AppError('receiptInvalid', `Play refused the purchase token with status ${response.status}.`);
    }

    const { data, error } = subscriptionSchema.safeParse(response.data);
    if (error) throw new AppError('receiptInvalid', `The Play purchase is not valid. ${z.prettifyError(error)}`);
    return data;
  }

  async function acknowledgeSubscription(purchaseToken: string, subscription: Subscription): Promise<void> {
    const [{ productId }] = subscription.lineItems;
    // `outOfAppPurchaseContext` lasts only until the acknowledgement, so its account moves to the purchase.
    const externalAccountIds = subscription.outOfAppPurchaseContext && {
      obfuscatedAccountId: getAccountToken(subscription),
    };
    await client
      .request({
        method: 'POST',
        url: `${purchasesUrl}/subscriptions/${productId}/tokens/${purchaseToken}:acknowledge`,
        data: { externalAccountIds },
        timeout: REQUEST_TIMEOUT_MS,
      })
      .catch(throwStoreUnavailable);
  }

  async function verifyReceipt(purchaseToken: string): Promise<VerifiedPurchase> {
    if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
      throw new AppError('receiptInvalid', 'The receipt is not a Play purchase token.');
    }

    const statedAt = Date.now();
    const subscription = await fetchSubscription(purchaseToken);
    const [{ productId, expiryTime }] = subscription.lineItems;
    const hasAccess = STATES_WITH_ACCESS.includes(subscription.subscriptionState);
    const needsAcknowledgement = hasAccess && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      store: 'playStore',
      purchaseId: purchaseToken,
      productId,
      accountToken: getAccountToken(subscription),
      isSandbox: subscription.testPurchase !== undefined,
      expiresAt: Math.min(Date.parse(expiryTime), hasAccess ? Infinity : statedAt),
      isRevoked: !hasAccess,
      statedAt,
      acknowledgePurchase: needsAcknowledgement
        ? () => acknowledgeSubscription(purchaseToken, subscription)
        : undefined,
    };
  }

  return { verifyReceipt };
}
