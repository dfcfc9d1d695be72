import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { getPriceGuidanceContract } from '@fineweight/core/ai/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { useCurrency } from '../../auth/session';
import { useAiTool } from '../useAiTool';
import { PriceView } from './PriceView';

export function PriceScreen({ route }: RouteProps<'AiPrice'>): ReactNode {
  const formKey = route.params?.formKey;
  const { blocker, submitRequest } = useAiTool();
  const currency = useCurrency();
  const getPriceGuidance = useCallable(getPriceGuidanceContract);

  function submitDescription(description: string): Promise<void> {
    // A new form asks again at the current spot price, also for the same description.
    return submitRequest({ description, currency, formKey }, (requestId) =>
      getPriceGuidance({ requestId, description, currency }),
    );
  }

  return <PriceView key={formKey} blocker={blocker} onSubmit={submitDescription} />;
}
