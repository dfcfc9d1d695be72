import type { ReactNode } from 'react';
import type { PurchaseState } from './usePurchaseFlow';

import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { ErrorNotice, Notice } from '../../../ui/Notice';

export interface PurchaseNoticeProps {
  state: PurchaseState;
}

/** Reports how the last purchase attempt ended. */
export function PurchaseNotice({ state }: PurchaseNoticeProps): ReactNode {
  switch (state.status) {
    case 'idle':
    case 'processing':
      return null;
    case 'cancelled':
      return <Notice message="Purchase cancelled. You weren't charged." />;
    case 'failed':
      return <ErrorNotice error={state.error} />;
    case 'pending':
      return (
        <Notice
          tone="warning"
          icon={Clock}
          title="Waiting for the store"
          message="Premium starts by itself once the payment is approved. You can close this screen."
        />
      );
    case 'unrecorded':
      return (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Paid, but not active yet"
          message="We couldn't confirm your payment with the store. Trying again won't charge you twice."
        />
      );
  }
}
