import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { currencySchema } from '../common/currency';
import { displayNameSchema } from './profile';

export const onboardingSchema = z.object({ displayName: displayNameSchema, currency: currencySchema });
export type Onboarding = z.infer<typeof onboardingSchema>;

export const completeOnboardingContract: CallableContract<typeof onboardingSchema, null> = {
  name: 'completeOnboarding',
  requestSchema: onboardingSchema,
};
