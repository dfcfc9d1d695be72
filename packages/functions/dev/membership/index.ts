import { createMembershipFunctions } from '../../src/membership/createMembershipFunctions';
import { fakeVerifier } from './fakeVerifier';

export const { recordPurchase, handleAppStoreNotification, handlePlayNotification, expireLapsedPlansJob } =
  createMembershipFunctions({ appStore: fakeVerifier, playStore: fakeVerifier, getSandboxTesterUids: () => [] });
