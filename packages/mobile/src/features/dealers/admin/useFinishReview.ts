import { getReputationPath } from '@fineweight/core/auth/profile';
import { DEALERS_PATH, getDealerPath } from '@fineweight/core/dealers/dealer';
import { DEALER_APPLICATIONS_PATH } from '@fineweight/core/dealers/dealerApplication';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { useAppNavigation } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast';

/** Returns a function that reloads what a review has changed and returns to the list of applications. */
export function useFinishReview(dealerId: string): (toastMessage: string) => void {
  const navigation = useAppNavigation();
  const refetch = useRefetch();
  return (toastMessage) => {
    const paths = [DEALER_APPLICATIONS_PATH, DEALERS_PATH, getDealerPath(dealerId), getReputationPath(dealerId)];
    for (const path of paths) refetch(path);
    showToast(toastMessage);
    if (navigation.isFocused()) navigation.popTo('AdminDealers');
  };
}
