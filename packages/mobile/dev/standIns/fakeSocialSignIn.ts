import type { SocialSignIn } from '../../src/services/socialSignIn/socialSignIn';

import { OAuthProvider } from 'firebase/auth';

/** Signs in one sample account for each provider. The Auth emulator accepts unsigned JSON as the id token. */
export const fakeSocialSignIn: SocialSignIn = {
  providers: ['apple', 'google'],
  async requestAuthorization(provider) {
    const idToken = JSON.stringify({
      sub: `sample-${provider}`,
      email: `${provider}@example.com`,
      email_verified: true,
    });
    return { credential: new OAuthProvider(`${provider}.com`).credential({ idToken }) };
  },
};
