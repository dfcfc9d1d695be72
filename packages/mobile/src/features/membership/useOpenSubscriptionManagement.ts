import { Linking } from 'react-native';

import { useServices } from '../../services/services';

export function useOpenSubscriptionManagement(): () => Promise<void> {
  const { billing } = useServices();
  return () => Linking.openURL(billing.managementUrl);
}
