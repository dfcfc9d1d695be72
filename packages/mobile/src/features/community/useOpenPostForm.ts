import { useAppNavigation } from '../../ui/navigation';
import { useRequirePremium } from '../membership/useRequirePremium';

/** Returns a function that opens the post form, by way of the Paywall for a free user. */
export function useOpenPostForm(): (params: AppRoutes['PostForm']) => Promise<void> {
  const navigation = useAppNavigation();
  const requirePremium = useRequirePremium();
  return async (params) => {
    if (await requirePremium('communityPosting')) navigation.navigate('PostForm', params);
  };
}
