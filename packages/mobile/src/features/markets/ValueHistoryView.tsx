import type { Decimal } from '@fineweight/core/common/decimal';
import type { PricePoint, PriceRange } from '@fineweight/core/markets/priceSeries';
import type { SoldLot } from '@fineweight/core/markets/valueHistory';
import type { Holding } from '@fineweight/core/portfolio/holding';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import { useCallback, useMemo } from 'react';

import { getOldestQuoteTime } from '@fineweight/core/markets/prices';
import { clipToRange, PRICE_RANGE_SPANS, summarizeHistory } from '@fineweight/core/markets/priceSeries';
import { createWeightTimeline, getTimelineStart, getValueHistory } from '@fineweight/core/markets/valueHistory';
import { LineChart } from '../../chart/LineChart';
import { getReadyData } from '../../services/backend/remoteData';
import { formatMoney } from '../../ui/formatNumber';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { getChangeColor } from '../../ui/tone';
import { useCurrency } from '../auth/session';
import { useBalanceFormat } from '../portfolio/balances';
import { ChartPlaceholder } from './ChartPlaceholder';
import { useMarketPrices } from './marketPrices';
import { RANGE_NAMES, RANGE_OPTIONS } from './priceRanges';

const CHART_HEIGHT = 128;

export interface ValueHistoryViewProps {
  /** Null while the holdings are being read from the device. */
  holdings: readonly Holding[] | null;
  soldLots: readonly SoldLot[];
  series: RemoteData<PricePoint[]>;
  range: PriceRange;
  onChangeRange: (range: PriceRange) => void;
}

export function ValueHistoryView({
  holdings,
  soldLots,
  series,
  range,
  onChangeRange,
}: ValueHistoryViewProps): ReactNode {
  const currency = useCurrency();
  const { isHidden } = useBalanceFormat();
  const points = getReadyData(series);
  const quoteTime = getOldestQuoteTime(useMarketPrices());
  const startTime = quoteTime === null ? null : getTimelineStart(quoteTime);
  // Only this step grows with the holdings. A new quote or another range reuses it.
  const timeline = useMemo(
    () => (holdings && startTime !== null ? createWeightTimeline(holdings, soldLots, startTime) : []),
    [holdings, soldLots, startTime],
  );
  const history = useMemo(
    () => getValueHistory(timeline, clipToRange(points ?? [], range), currency),
    [currency, points, range, timeline],
  );
  const summary = useMemo(() => summarizeHistory(history), [history]);
  const formatValue = useCallback(
    (value: Decimal) => (isHidden ? 'Hidden' : formatMoney(value, currency)),
    [currency, isHidden],
  );

  const title = `Melt value, ${RANGE_NAMES[range]}`;
  return (
    <Column>
      {summary && history.length > 1 ? (
        <LineChart
          history={history}
          intervalMs={PRICE_RANGE_SPANS[range].intervalMs}
          height={CHART_HEIGHT}
          color={getChangeColor(summary.last.minus(summary.first))}
          formatValue={formatValue}
          summary={isHidden ? title : `${title}: from ${formatValue(summary.first)} to ${formatValue(summary.last)}`}
        />
      ) : (
        <ChartPlaceholder
          series={holdings ? series : { status: 'loading' }}
          height={CHART_HEIGHT}
          emptyMessage={
            points && points.length > 1
              ? "Your stack's history starts here. Add purchase dates to look further back."
              : "Your stack's history builds up as prices come in."
          }
        />
      )}
      <Column inset>
        <SegmentedControl label="Value history range" options={RANGE_OPTIONS} value={range} onChange={onChangeRange} />
      </Column>
    </Column>
  );
}
