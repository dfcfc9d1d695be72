import type { PlanLimits } from '@fineweight/core/membership/plans';
import type { Feature } from '../../ui/navigation';

import { MODAL_OPTIONS } from '../../ui/navigation';
import { PaywallScreen } from './paywall/PaywallScreen';
import { PurchaseSync } from './PurchaseSync';

declare global {
  interface AppRoutes {
    /** `limit` names the limit that interrupted an action. Pass it through `useRequirePremium`. */
    Paywall: { limit?: keyof PlanLimits } | undefined;
  }
}

export const membershipFeature: Feature = {
  screens: { Paywall: { component: PaywallScreen, options: MODAL_OPTIONS } },
  SessionTasks: PurchaseSync,
};
