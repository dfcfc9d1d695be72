import type { User } from '@fineweight/core/auth/user';

import { AppError } from '@fineweight/core/common/appError';
import { getPlanLimits } from '@fineweight/core/membership/plans';

type PlanFeature = 'communityPosting' | 'csvExport' | 'eventReminders' | 'savedReplies';

export function assertPlanFeature(user: User, feature: PlanFeature): void {
  if (getPlanLimits(user, Date.now())[feature]) return;
  throw new AppError('premiumRequired', `The plan of user ${user.authSubject} lacks ${feature}.`);
}
