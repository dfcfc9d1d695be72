import type { Plan, PlanLimits } from '@fineweight/core/membership/plans';

import { getEffectivePlan, PLAN_LIMITS } from '@fineweight/core/membership/plans';
import { useNow } from '../../ui/useNow';
import { useSession } from '../auth/session';

/** The plan in effect. It turns free when the renewal time passes, also offline. */
export function usePlan(): Plan {
  return getEffectivePlan(useSession().user, useNow());
}

export function usePlanLimits(): PlanLimits {
  return PLAN_LIMITS[usePlan()];
}
