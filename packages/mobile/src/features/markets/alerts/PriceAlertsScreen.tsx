import type { PriceAlert } from '@fineweight/core/markets/priceAlert';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { deletePriceAlertContract, savePriceAlertContract } from '@fineweight/core/markets/contracts';
import { priceAlertFieldsSchema } from '@fineweight/core/markets/priceAlert';
import { createPriceAlertsQuery } from '@fineweight/core/markets/queries';
import { useCallable } from '../../../services/backend/useCallable';
import { useLiveQuery } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { showErrorToast, showToast } from '../../../ui/toast';
import { useSession } from '../../auth/session';
import { PriceAlertsView } from './PriceAlertsView';

export function PriceAlertsScreen({ route }: RouteProps<'PriceAlerts'>): ReactNode {
  const navigation = useAppNavigation();
  const { uid, preferences } = useSession();
  const alerts = useLiveQuery(createPriceAlertsQuery(uid));
  const savePriceAlert = useCallable(savePriceAlertContract);
  const deletePriceAlert = useCallable(deletePriceAlertContract);

  async function armAlert(alert: PriceAlert): Promise<void> {
    await savePriceAlert({ alertId: alert.id, fields: priceAlertFieldsSchema.parse(alert) });
  }

  async function deleteAlert(alert: PriceAlert): Promise<void> {
    await deletePriceAlert({ alertId: alert.id });
    // Saving arms an alert, so only an armed one can be restored as it was.
    const undoAction = { label: 'Undo', onPress: () => void armAlert(alert).catch(showErrorToast) };
    showToast('Alert deleted', { action: alert.status === 'armed' ? undoAction : undefined });
  }

  return (
    <PriceAlertsView
      alerts={alerts}
      areNotificationsEnabled={preferences.notifications.priceAlerts}
      onAdd={() => navigation.navigate('PriceAlertForm', { metal: route.params?.metal })}
      onEdit={(alert) => navigation.navigate('PriceAlertForm', { alert })}
      onRearm={armAlert}
      onDelete={deleteAlert}
      onOpenNotificationSettings={() => navigation.navigate('NotificationSettings')}
    />
  );
}
