import { completeOnboardingContract } from '@fineweight/core/auth/contracts';
import { defineSignedInCallable } from '../common/callable';
import { createUserDocuments } from './createUserDocuments';

export const completeOnboarding = defineSignedInCallable(completeOnboardingContract, async ({ uid }, onboarding) => {
  await createUserDocuments(uid, onboarding);
  return null;
});
