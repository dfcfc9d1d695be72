import type { Metal } from '@fineweight/core/common/metal';
import type { EpochMs } from '@fineweight/core/common/time';
import type { PricePoint } from '@fineweight/core/markets/priceSeries';
import type { ReactNode } from 'react';
import type { PriceChartProps } from './PriceChart';
import type { PriceRefresh } from './usePriceRefresh';

import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Clock from 'lucide-react-native/icons/clock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';

import { getOldestQuoteTime, isQuoteStale } from '@fineweight/core/markets/prices';
import { useIsOnline } from '../../../services/connectivity/isOnline';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { formatTimeAgo } from '../../../ui/formatDate';
import { Notice } from '../../../ui/Notice';
import { RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { Skeleton, SkeletonGroup } from '../../../ui/Skeleton';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../ui/theme';
import { useNow } from '../../../ui/useNow';
import { useMarketPrices } from '../marketPrices';
import { MetalCards } from './MetalCards';
import { PRICE_CHART_HEIGHT, PriceChart } from './PriceChart';

const CARD_HEIGHT = 91;

export interface MarketsViewProps extends PriceChartProps, PriceRefresh {
  dayPoints: PricePoint[] | undefined;
  onSelectMetal: (metal: Metal) => void;
  onOpenAlerts: () => void;
  /** Full-width sections below the chart. */
  children?: ReactNode;
}

function MarketsSkeleton(): ReactNode {
  const card = (
    <Column fill>
      <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} />
    </Column>
  );
  const cardRow = (
    <Row gap="sm">
      {card}
      {card}
    </Row>
  );
  return (
    <SkeletonGroup inset gap="lg" style={styles.content}>
      <Column gap="sm">
        {cardRow}
        {cardRow}
      </Column>
      <Skeleton width={150} height={15} />
      <Skeleton height={PRICE_CHART_HEIGHT} radius={RADIUS.card} />
      <Skeleton height={MIN_TOUCH_SIZE} radius={RADIUS.input} />
    </SkeletonGroup>
  );
}

/** Offline, prices are marked stale at any age, because nothing confirms that they are the latest. */
function StaleBanner({ quoteTime }: { quoteTime: EpochMs }): ReactNode {
  const isOnline = useIsOnline();
  const now = useNow();
  if (isOnline && !isQuoteStale(quoteTime, now)) return null;
  const age = `Updated ${formatTimeAgo(quoteTime, now)}.`;
  return (
    <Notice
      isBanner
      tone="warning"
      icon={isOnline ? Clock : WifiOff}
      message={isOnline ? `${age} Markets may be closed.` : `You're offline. ${age}`}
      trailing={<Tag label="Stale" tone="warning" />}
    />
  );
}

export function MarketsView({
  download,
  refresh,
  dayPoints,
  onSelectMetal,
  onOpenAlerts,
  children,
  ...chartProps
}: MarketsViewProps): ReactNode {
  const quoteTime = getOldestQuoteTime(useMarketPrices());
  return (
    <Screen
      kind="tab"
      title="Markets"
      layout="flush"
      actions={<IconButton label="Price alerts" icon={BellRing} onPress={onOpenAlerts} />}
      banner={quoteTime !== null && <StaleBanner quoteTime={quoteTime} />}
      onRefresh={refresh}
    >
      {quoteTime === null ? (
        <RemoteContent remote={download} skeleton={<MarketsSkeleton />}>
          {() => (
            <EmptyState icon={ChartLine} title="No prices yet" message="Spot prices show here after the next update.">
              <Button label="Check again" variant="secondary" onPress={refresh} />
            </EmptyState>
          )}
        </RemoteContent>
      ) : (
        <Column gap="lg" style={styles.content}>
          <MetalCards dayPoints={dayPoints} selectedMetal={chartProps.metal} onSelect={onSelectMetal} />
          <PriceChart {...chartProps} />
        </Column>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingVertical: SPACING.sm } });
