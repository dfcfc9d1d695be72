import { useAppNavigation } from '../../ui/navigation';
import { useRequirePosting } from './useRequirePosting';

/** Returns a function that opens the post form, by way of the Paywall for a free user. */
export function useOpenPostForm(): (params: AppRoutes['PostForm']) => Promise<void> {
  const navigation = useAppNavigation();
  const requirePosting = useRequirePosting();
  return async (params) => {
    if (await requirePosting()) navigation.navigate('PostForm', params);
  };
}
