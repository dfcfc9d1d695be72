import type { User } from 'firebase/auth';

import { APPLICATION_ID } from '@fineweight/core/membership/products';

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/**
 * Ends the link between the Apple ID and the app, through Firebase Auth's REST API. The JavaScript SDK's
 * `revokeAccessToken` takes only an access token, and the native sign-in yields only an authorization code.
 */
export async function revokeAppleSignIn(apiKey: string, user: User, authorizationCode: string): Promise<void> {
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${encodeURIComponent(apiKey)}`, {
    method: 'POST',
    // Firebase's iOS SDK sends the same header. Apple issued the code to this bundle id.
    headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': APPLICATION_ID },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: authorizationCode,
      idToken: await user.getIdToken(),
    }),
  });
  if (!response.ok) throw new Error(`accounts:revokeToken failed with status ${response.status}.`);
}
