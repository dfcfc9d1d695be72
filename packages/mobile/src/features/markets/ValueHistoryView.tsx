import type { Decimal } from '@fineweight/core/common/decimal';
import type { PricePoint, PriceRange } from '@fineweight/core/markets/priceSeries';
import type { SoldLot } from '@fineweight/core/markets/valueHistory';
import type { Holding } from '@fineweight/core/portfolio/holding';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import { useCallback, useMemo } from 'react';

import { clipToRange, PRICE_RANGE_SPANS, summarizeHistory } from '@fineweight/core/markets/priceSeries';
import { getValueHistory } from '@fineweight/core/markets/valueHistory';
import { LineChart } from '../../chart/LineChart';
import { getReadyData } from '../../services/backend/remoteData';
import { formatMoney } from '../../ui/formatNumber';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column } from '../../ui/Stack';
import { getChangeColor } from '../../ui/tone';
import { useCurrency } from '../auth/session';
import { useBalanceFormat } from '../portfolio/balances';
import { ChartPlaceholder } from './ChartPlaceholder';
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
  const history = useMemo(
    () => (holdings && points ? getValueHistory(holdings, soldLots, clipToRange(points, range), currency) : []),
    [currency, holdings, points, range, soldLots],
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
