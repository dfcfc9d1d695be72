import type { PlanLimits } from '@fineweight/core/membership/plans';
import type { ReactNode } from 'react';
import type { Product } from '../../../services/billing/billing';
import type { RouteProps } from '../../../ui/navigation';

import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useEffect, useRef, useState } from 'react';

import { toRemoteData } from '../../../services/backend/remoteData';
import { useServices } from '../../../services/services';
import { useAppNavigation } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast';
import { useSession } from '../../auth/session';
import { useOpenSubscriptionManagement } from '../useOpenSubscriptionManagement';
import { usePlan } from '../usePlan';
import { resolvePremiumRequestAtom } from '../useRequirePremium';
import { useRestorePurchases } from '../useRestorePurchases';
import { PaywallView } from './PaywallView';
import { PremiumStatusView } from './PremiumStatusView';
import { usePurchaseFlow } from './usePurchaseFlow';

/** Closes the Paywall once the session shows Premium. The interrupted action resumes after it has unmounted. */
function useCloseOnUpgrade(): void {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isPremium = usePlan() === 'premium';
  const resolvePremiumRequest = useSetAtom(resolvePremiumRequestAtom);
  const hasUpgradedRef = useRef(false);

  useEffect(() => {
    if (!isPremium || !isFocused || hasUpgradedRef.current) return;
    hasUpgradedRef.current = true;
    showToast('Welcome to Premium');
    navigation.goBack();
  }, [isFocused, isPremium, navigation]);

  useEffect(() => () => resolvePremiumRequest(hasUpgradedRef.current), [resolvePremiumRequest]);
}

function PremiumOffer({ limit }: { limit: keyof PlanLimits | undefined }): ReactNode {
  const { billing } = useServices();
  const productsQuery = useQuery({ queryKey: ['billingProducts'], queryFn: () => billing.getProducts() });
  const products = toRemoteData<Product[]>(productsQuery);
  const purchaseFlow = usePurchaseFlow();
  const restorePurchases = useRestorePurchases();
  useCloseOnUpgrade();

  return <PaywallView limit={limit} products={products} purchaseFlow={purchaseFlow} onRestore={restorePurchases} />;
}

export function PaywallScreen({ route }: RouteProps<'Paywall'>): ReactNode {
  const limit = route.params?.limit;
  const { planRenewsAt } = useSession().user;
  const openSubscriptionManagement = useOpenSubscriptionManagement();
  const [initialPlan] = useState(usePlan());

  // With a `limit`, an action is waiting, and only the offer resumes it.
  if (initialPlan === 'free' || limit) return <PremiumOffer limit={limit} />;
  return <PremiumStatusView planRenewsAt={planRenewsAt} onManage={openSubscriptionManagement} />;
}
