import type { EpochMs } from '../common/time';

export type Plan = 'free' | 'premium';

export interface PlanLimits {
  holdings: number;
  activeListings: number;
  aiRequests: number;
  communityPosting: boolean;
  csvExport: boolean;
  savedReplies: boolean;
  eventReminders: boolean;
}

/** The only table of plan limits. The server enforces it and the Paywall displays it. */
export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: {
    holdings: 50,
    activeListings: 3,
    aiRequests: 5,
    communityPosting: false,
    csvExport: false,
    savedReplies: false,
    eventReminders: false,
  },
  premium: {
    holdings: Infinity,
    activeListings: 25,
    aiRequests: 100,
    communityPosting: true,
    csvExport: true,
    savedReplies: true,
    eventReminders: true,
  },
};

export interface PlanState {
  plan: Plan;
  planRenewsAt: EpochMs | null;
}

/** A plan whose renewal time has passed is free at once, before any job updates the stored `plan`. */
export function getEffectivePlan({ plan, planRenewsAt }: PlanState, now: EpochMs): Plan {
  return planRenewsAt !== null && planRenewsAt <= now ? 'free' : plan;
}

export function getPlanLimits(planState: PlanState, now: EpochMs): PlanLimits {
  return PLAN_LIMITS[getEffectivePlan(planState, now)];
}
