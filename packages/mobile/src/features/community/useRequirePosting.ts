import { AppError } from '@fineweight/core/common/appError';
import { showErrorToast } from '../../ui/toast';
import { useSession } from '../auth/session';
import { useRequirePremium } from '../membership/useRequirePremium';

/**
 * Returns a function that resolves to whether the user may post, comment and like. A free user sees the Paywall.
 * A suspended user sees the reason instead, because Premium would not help.
 */
export function useRequirePosting(): () => Promise<boolean> {
  const { uid, user } = useSession();
  const requirePremium = useRequirePremium();
  return async () => {
    if (user.status !== 'suspended') return requirePremium('communityPosting');
    showErrorToast(new AppError('accountSuspended', `User ${uid} is suspended.`));
    return false;
  };
}
