import type { User } from '../auth/user';
import type { EpochMs } from '../common/time';

import { DAY_MS } from '../common/time';
import { getPlanLimits } from '../membership/plans';

export const AI_PERIOD_MS = 30 * DAY_MS;

export interface AiQuota {
  limit: number;
  usedCount: number;
  remainingCount: number;
  periodStart: EpochMs;
  resetsAt: EpochMs;
}

type QuotaState = Pick<User, 'plan' | 'planRenewsAt' | 'aiUsedThisMonth' | 'aiPeriodStart'>;

/** Periods follow each other without gaps, so the reset date is known even when the stored period has ended. */
export function getAiQuota(user: QuotaState, now: EpochMs): AiQuota {
  const endedPeriodCount = Math.max(0, Math.floor((now - user.aiPeriodStart) / AI_PERIOD_MS));
  const periodStart = user.aiPeriodStart + endedPeriodCount * AI_PERIOD_MS;
  const usedCount = endedPeriodCount > 0 ? 0 : user.aiUsedThisMonth;
  const limit = getPlanLimits(user, now).aiRequests;
  const remainingCount = Math.max(0, limit - usedCount);
  return { limit, usedCount, remainingCount, periodStart, resetsAt: periodStart + AI_PERIOD_MS };
}
