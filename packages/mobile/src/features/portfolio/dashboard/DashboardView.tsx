import type { QueueEntry } from '@fineweight/core/portfolio/sync/mutationQueue';
import type { PortfolioSummary } from '@fineweight/core/portfolio/sync/portfolioSummary';
import type { ReactNode } from 'react';

import { useAtom } from 'jotai';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { useIsOnline } from '../../../services/connectivity/isOnline';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState, OfflineState } from '../../../ui/EmptyState';
import { MetalCluster } from '../../../ui/MetalCluster';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { ListSkeleton, Skeleton } from '../../../ui/Skeleton';
import { Column } from '../../../ui/Stack';
import { RADIUS } from '../../../ui/theme';
import { RealizedGainRow } from '../../sales/RealizedGainRow';
import { areBalancesHiddenAtom } from '../balances';
import { HoldingRow } from '../HoldingRow';
import { MeltHeadline } from '../MeltHeadline';
import { SyncBanner } from '../SyncBanner';
import { usePortfolioValuation } from '../usePortfolioValuation';
import { AllocationCard } from './AllocationCard';

export interface DashboardViewProps {
  summary: PortfolioSummary;
  queue: QueueEntry[];
  /** True until this device has downloaded the account's holdings once. */
  isDownloading: boolean;
  /** The value history chart. */
  chart: ReactNode;
  onImport: () => void;
  onAddHolding: () => void;
  onOpenHolding: (holdingId: string) => void;
  onOpenHoldings: () => void;
}

function DashboardSkeleton(): ReactNode {
  return (
    <Column gap="lg">
      <Column inset gap="md">
        <Skeleton width={72} height={13} />
        <Skeleton width={220} height={36} />
        <Skeleton height={190} radius={RADIUS.card} />
      </Column>
      <ListSkeleton rowCount={4} />
    </Column>
  );
}

export function DashboardView({
  summary,
  queue,
  isDownloading,
  chart,
  onImport,
  onAddHolding,
  onOpenHolding,
  onOpenHoldings,
}: DashboardViewProps): ReactNode {
  const [areBalancesHidden, setAreBalancesHidden] = useAtom(areBalancesHiddenAtom);
  const isOnline = useIsOnline();
  const valuation = usePortfolioValuation(summary.totals);
  const frame = { kind: 'tab', title: 'Dashboard', layout: 'flush' } as const;

  if (isDownloading) return <Screen {...frame}>{isOnline ? <DashboardSkeleton /> : <OfflineState />}</Screen>;

  if (summary.holdingCount === 0) {
    return (
      <Screen {...frame} banner={<SyncBanner queue={queue} />}>
        <EmptyState
          art={<MetalCluster />}
          title="See what your stack is worth"
          message="Add a coin or a bar and follow its value at today's spot price. Only you can see it."
        >
          <Button label="Add your first holding" onPress={onAddHolding} />
          <Button label="Import a spreadsheet" variant="secondary" onPress={onImport} />
          <RealizedGainRow />
        </EmptyState>
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        label={areBalancesHidden ? 'Show balances' : 'Hide balances'}
        icon={areBalancesHidden ? Eye : EyeOff}
        onPress={() => setAreBalancesHidden(!areBalancesHidden)}
      />
      <IconButton label="Add holding" icon={CirclePlus} onPress={onAddHolding} />
    </>
  );
  return (
    <Screen {...frame} actions={actions} banner={<SyncBanner queue={queue} />}>
      <Column gap="md">
        <Column inset>
          <MeltHeadline valuation={valuation} />
        </Column>
        {chart}
        <Column inset gap="md">
          <AllocationCard valuation={valuation} />
          <RealizedGainRow unrealizedGain={valuation.gain} />
        </Column>
      </Column>
      <SectionHeader title="Recently added" action={{ label: 'All holdings', onPress: onOpenHoldings }} />
      {summary.recentHoldings.map((holding) => (
        <HoldingRow key={holding.id} holding={holding} onPress={onOpenHolding} />
      ))}
    </Screen>
  );
}
