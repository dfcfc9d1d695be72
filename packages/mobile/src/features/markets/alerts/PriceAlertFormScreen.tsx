import type { PriceAlertFields } from '@fineweight/core/markets/priceAlert';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { savePriceAlertContract } from '@fineweight/core/markets/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useAppNavigation } from '../../../ui/navigation';
import { useCurrency } from '../../auth/session';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { PriceAlertFormView } from './PriceAlertFormView';

export function PriceAlertFormScreen({ route }: RouteProps<'PriceAlertForm'>): ReactNode {
  const { alert, metal = 'gold' } = route.params;
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const savePriceAlert = useCallable(savePriceAlertContract);
  const requestPushPermission = useRequestPushPermission();
  const [alertId] = useState(() => alert?.id ?? createId());

  async function saveAlert(fields: PriceAlertFields): Promise<void> {
    await savePriceAlert({ alertId, fields });
    navigation.goBack();
    void requestPushPermission();
  }

  return (
    <PriceAlertFormView
      title={alert ? 'Edit alert' : 'New alert'}
      initialFields={alert ?? { metal, direction: 'above', targetPrice: '', currency }}
      onSave={saveAlert}
    />
  );
}
