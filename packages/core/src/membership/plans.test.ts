import { expect, it } from 'vitest';

import { getEffectivePlan, getPlanLimits } from './plans';

const RENEWAL_TIME = 1_000_000;
const premiumState = { plan: 'premium', planRenewsAt: RENEWAL_TIME };

it('keeps Premium until the renewal time', () => {
  expect(getEffectivePlan(premiumState, RENEWAL_TIME - 1)).toBe('premium');
});

it('applies the free limits from the renewal time, while the stored plan is still Premium', () => {
  expect(getPlanLimits(premiumState, RENEWAL_TIME)).toMatchObject({ holdings: 50, activeListings: 3, aiRequests: 5 });
});
