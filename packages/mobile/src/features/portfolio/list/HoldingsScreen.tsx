import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../ui/navigation';
import { usePlanLimits } from '../../membership/usePlan';
import { useHoldingSnapshot } from '../holdingStoreContext';
import { HoldingsView } from './HoldingsView';

export function HoldingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { holdings, queue } = useHoldingSnapshot();
  const limits = usePlanLimits();
  return (
    <HoldingsView
      holdings={holdings}
      queue={queue}
      holdingLimit={limits.holdings}
      onImport={() => navigation.navigate('CsvImport')}
      onAddHolding={() => navigation.navigate('HoldingForm', {})}
      onOpenHolding={(holdingId) => navigation.navigate('HoldingDetail', { holdingId })}
    />
  );
}
