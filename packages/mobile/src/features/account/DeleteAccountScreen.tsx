import type { ReactNode } from 'react';

import { useOpenSubscriptionManagement } from '../membership/useOpenSubscriptionManagement';
import { DeleteAccountView } from './DeleteAccountView';
import { useDeleteAccount } from './useDeleteAccount';

export function DeleteAccountScreen(): ReactNode {
  return <DeleteAccountView {...useDeleteAccount()} onManageSubscription={useOpenSubscriptionManagement()} />;
}
