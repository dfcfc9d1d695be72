import type { ReactNode } from 'react';

import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { ValueHistoryChart } from '../../markets/ValueHistoryChart';
import { useSoldLots } from '../../sales/useSoldLots';
import { useHoldingSnapshot } from '../holdingStoreContext';
import { DashboardView } from './DashboardView';

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { summary, holdings, queue, cursor } = useHoldingSnapshot();
  const soldLots = useSoldLots();
  return (
    <DashboardView
      summary={summary}
      queue={queue}
      isDownloading={cursor === 0 && summary.holdingCount === 0 && user.holdingCount > 0}
      chart={<ValueHistoryChart holdings={holdings} soldLots={soldLots} />}
      onImport={() => navigation.navigate('CsvImport')}
      onAddHolding={() => navigation.navigate('HoldingForm', {})}
      onOpenHolding={(holdingId) => navigation.navigate('HoldingDetail', { holdingId })}
      onOpenHoldings={() => navigation.navigate('Holdings')}
    />
  );
}
