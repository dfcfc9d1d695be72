import { defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';

import { createAppStoreVerifier } from './appStoreVerifier';
import { createMembershipFunctions } from './createMembershipFunctions';
import { createPlayStoreVerifier, PLAY_API_SCOPE, PLAY_API_URL } from './playStoreVerifier';
import { APPLE_ROOT_FINGERPRINT } from './verifyAppleSignature';

const sandboxTesterUids = defineString('SANDBOX_TESTER_UIDS', {
  default: '',
  description: 'The comma-separated uids whose sandbox purchases count, such as the account for store review.',
});

export const { recordPurchase, handleAppStoreNotification, handlePlayNotification, expireLapsedPlansJob } =
  createMembershipFunctions({
    appStore: createAppStoreVerifier(APPLE_ROOT_FINGERPRINT),
    playStore: createPlayStoreVerifier(new GoogleAuth({ scopes: PLAY_API_SCOPE }), PLAY_API_URL),
    getSandboxTesterUids: () => sandboxTesterUids.value().split(/\s*,\s*/),
  });
