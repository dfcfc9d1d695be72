import type { PlanLimits } from '@fineweight/core/membership/plans';

import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { getEffectivePlan } from '@fineweight/core/membership/plans';
import { useAppNavigation } from '../../ui/navigation';
import { useSession } from '../auth/session';

const premiumRequestAtom = atom<{ resolve: (isPremium: boolean) => void } | null>(null);

/** Resumes the action that opened the Paywall, if there is one. */
export const resolvePremiumRequestAtom = atom(null, (get, set, isPremium: boolean) => {
  get(premiumRequestAtom)?.resolve(isPremium);
  set(premiumRequestAtom, null);
});

/** A new request replaces a waiting one, so that a double tap resumes one action. */
const createPremiumRequestAtom = atom(null, (_get, set) => {
  set(resolvePremiumRequestAtom, false);
  return new Promise<boolean>((resolve) => set(premiumRequestAtom, { resolve }));
});

/**
 * Returns a function that resolves to true at once for Premium. For a free user it opens the Paywall, naming
 * `limit`, and resolves after the Paywall has closed: to true if the user has upgraded.
 */
export function useRequirePremium(): (limit: keyof PlanLimits) => Promise<boolean> {
  const navigation = useAppNavigation();
  const { plan, planRenewsAt } = useSession().user;
  const createPremiumRequest = useSetAtom(createPremiumRequestAtom);

  return useCallback(
    async (limit) => {
      if (getEffectivePlan({ plan, planRenewsAt }, Date.now()) === 'premium') return true;
      navigation.navigate('Paywall', { limit });
      return createPremiumRequest();
    },
    [createPremiumRequest, navigation, plan, planRenewsAt],
  );
}
