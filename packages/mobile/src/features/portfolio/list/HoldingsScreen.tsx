import type { ReactNode } from 'react';

import { getPlanLimits } from '@fineweight/core/membership/plans';
import { useAppNavigation } from '../../../ui/navigation';
import { useNow } from '../../../ui/useNow';
import { useSession } from '../../auth/session';
import { useHoldingSnapshot } from '../holdingStoreContext';
import { HoldingsView } from './HoldingsView';

export function HoldingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { holdings, queue } = useHoldingSnapshot();
  const limits = getPlanLimits(useSession().user, useNow());
  return (
    <HoldingsView
      holdings={holdings}
      queue={queue}
      holdingLimit={limits.holdings}
      onAddHolding={() => navigation.navigate('HoldingForm', {})}
      onOpenHolding={(holdingId) => navigation.navigate('HoldingDetail', { holdingId })}
    />
  );
}
