import { getDocsFromServer } from 'firebase/firestore';

import { AppError } from '@fineweight/core/common/appError';
import { createSellerListingsQuery, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { PLAN_LIMITS } from '@fineweight/core/membership/plans';
import { buildQuery } from '../../services/backend/buildQuery';
import { throwAppError } from '../../services/backend/toAppError';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { useServices } from '../../services/services';
import { useAppNavigation } from '../../ui/navigation';
import { useSession } from '../auth/session';
import { usePlanLimits } from '../membership/usePlan';
import { useRequirePremium } from '../membership/useRequirePremium';

/**
 * Returns a function that opens the listing form, prefilled from `holdingId` if given. At the plan limit it opens
 * the Paywall first. Offline it opens the form unchecked, so that a draft can be written.
 */
export function useStartListing(): (holdingId?: string) => Promise<void> {
  const navigation = useAppNavigation();
  const { firestore } = useServices().backend;
  const { uid } = useSession();
  const { activeListings } = usePlanLimits();
  const isOnline = useIsOnline();
  const requirePremium = useRequirePremium();

  async function fetchOpenCount(): Promise<number> {
    const query = buildQuery(firestore, createSellerListingsQuery(uid, OPEN_STATUSES));
    return (await getDocsFromServer(query).catch(throwAppError)).size;
  }

  return async (holdingId) => {
    const openCount = isOnline ? await fetchOpenCount() : 0;
    if (openCount >= PLAN_LIMITS.premium.activeListings) {
      throw new AppError('listingLimitReached', `No plan allows more than ${openCount} open listings.`);
    }
    if (openCount >= activeListings && !(await requirePremium('activeListings'))) return;
    navigation.navigate('ListingForm', { holdingId });
  };
}
