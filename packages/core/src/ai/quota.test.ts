import { expect, it } from 'vitest';

import { DAY_MS } from '../common/time';
import { getAiQuota } from './quota';

const USER = { plan: 'free', planRenewsAt: null, aiUsedThisMonth: 4, aiPeriodStart: 0 };

it('keeps the count until 30 days have passed', () => {
  expect(getAiQuota(USER, 30 * DAY_MS - 1)).toMatchObject({ remainingCount: 1, resetsAt: 30 * DAY_MS });
});

it('resets the count 30 days after the period started', () => {
  expect(getAiQuota(USER, 30 * DAY_MS)).toMatchObject({ remainingCount: 5, resetsAt: 60 * DAY_MS });
});

it('skips the periods in which the user made no request', () => {
  expect(getAiQuota(USER, 100 * DAY_MS)).toMatchObject({ periodStart: 90 * DAY_MS, usedCount: 0 });
});

it('leaves no requests when a lapsed Premium user has used more than the free limit', () => {
  const lapsedUser = { ...USER, plan: 'premium', planRenewsAt: DAY_MS, aiUsedThisMonth: 40 };
  expect(getAiQuota(lapsedUser, 2 * DAY_MS)).toMatchObject({ limit: 5, remainingCount: 0 });
});
