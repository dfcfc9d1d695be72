import { text } from 'node:stream/consumers';
import { OAuth2Client } from 'google-auth-library';

import { createId } from '@fineweight/core/common/id';
import { DAY_MS } from '@fineweight/core/common/time';
import { APPLICATION_ID, PRODUCT_IDS } from '@fineweight/core/membership/products';
import { createPlayStoreVerifier } from '../../src/membership/playStoreVerifier';
import { startLocalServer } from '../localServer';

const ACCESS_TOKEN = 'test-access-token';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;

/** A `SubscriptionPurchaseV2` resource. */
export function createPlaySubscription({
  accountToken = createId(),
  productId = PRODUCT_IDS.monthly,
  expiresAt = Date.now() + 30 * DAY_MS,
  ...fields
} = {}) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    startTime: new Date(Date.now() - DAY_MS).toISOString(),
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
    lineItems: [{ productId, expiryTime: new Date(expiresAt).toISOString() }],
    ...fields,
  };
}

/** Serves `subscriptions` by purchase token until the test ends. Setting `failureStatus` fails every request. */
export async function startTestPlayStore(subscriptions = {}) {
  const playStore = { subscriptions, acknowledgements: [], failureStatus: null, verifier: null };

  async function getReply(request) {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) return [401, {}];
    if (playStore.failureStatus) return [playStore.failureStatus, {}];

    const path = request.url.replace(PURCHASES_PATH, '');
    if (request.method === 'POST') {
      playStore.acknowledgements.push({ path, body: JSON.parse(await text(request)) });
      return [200, {}];
    }
    const subscription = subscriptions[path.replace('/subscriptionsv2/tokens/', '')];
    return subscription ? [200, subscription] : [400, { error: { code: 400, message: 'Invalid Value' } }];
  }

  const url = await startLocalServer(async (request, response) => {
    const [status, body] = await getReply(request);
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  });
  const client = new OAuth2Client({ credentials: { access_token: ACCESS_TOKEN } });
  playStore.verifier = createPlayStoreVerifier(client, url);
  return playStore;
}
