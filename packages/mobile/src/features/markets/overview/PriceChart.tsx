import type { Decimal } from '@fineweight/core/common/decimal';
import type { Metal } from '@fineweight/core/common/metal';
import type { HistorySummary, PricePoint, PriceRange } from '@fineweight/core/markets/priceSeries';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';

import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { METAL_LABELS } from '@fineweight/core/common/metal';
import { getGoldSilverRatio, getSpotPerGram } from '@fineweight/core/markets/prices';
import {
  clipToRange,
  getPriceHistory,
  isRangeCovered,
  PRICE_RANGE_SPANS,
  summarizeHistory,
} from '@fineweight/core/markets/priceSeries';
import { LineChart } from '../../../chart/LineChart';
import { formatPointTime } from '../../../chart/utils/timeFormat';
import { getReadyData } from '../../../services/backend/remoteData';
import { FactStrip } from '../../../ui/Facts';
import { formatNumber, formatSignedPercent } from '../../../ui/formatNumber';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { getChangeColor } from '../../../ui/tone';
import { useCurrency } from '../../auth/session';
import { ChartPlaceholder } from '../ChartPlaceholder';
import { useMarketPrices } from '../marketPrices';
import { RANGE_NAMES, RANGE_OPTIONS } from '../priceRanges';

export const PRICE_CHART_HEIGHT = 236;

export interface PriceChartProps {
  metal: Metal;
  range: PriceRange;
  series: RemoteData<PricePoint[]>;
  onChangeRange: (range: PriceRange) => void;
}

function formatPrice(price: Decimal): string {
  return formatNumber(price, 2);
}

function describeHistory({ first, last, low, high }: HistorySummary): string {
  return `from ${formatPrice(first)} to ${formatPrice(last)}, low ${formatPrice(low)}, high ${formatPrice(high)}`;
}

/** "past month", or "since 8 Jan 14:00" while the stored history is shorter than the range. */
function describePeriod(points: PricePoint[], range: PriceRange): string {
  if (!points[0] || isRangeCovered(points, range)) return RANGE_NAMES[range];
  return `since ${formatPointTime(points[0].time, PRICE_RANGE_SPANS[range].intervalMs)}`;
}

/** One metal's chart, with its range strip and figures. It spans the screen and adds its own edge padding. */
export function PriceChart({ metal, range, series, onChangeRange }: PriceChartProps): ReactNode {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const points = getReadyData(series);
  const history = useMemo(
    () => getPriceHistory(clipToRange(points ?? [], range), metal, currency),
    [currency, metal, points, range],
  );
  const summary = useMemo(() => summarizeHistory(history), [history]);

  const title = `${METAL_LABELS[metal]} · ${currency} per ozt`;
  const period = describePeriod(points ?? [], range);
  const changePercent = summary?.changePercent ?? null;
  const pricePerGram = getSpotPerGram(metal, currency, prices);
  const goldSilverRatio = getGoldSilverRatio(prices);

  return (
    <Column gap="sm">
      <Row inset wrap align="baseline" justify="space-between" style={styles.heading}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {summary && (
          <Text variant="secondary" color="textMuted">
            {changePercent && (
              <Text variant="secondaryMedium" color={getChangeColor(changePercent)}>
                {`${formatSignedPercent(changePercent)} `}
              </Text>
            )}
            {period}
          </Text>
        )}
      </Row>
      {summary ? (
        <LineChart
          hasAxes
          history={history}
          intervalMs={PRICE_RANGE_SPANS[range].intervalMs}
          height={PRICE_CHART_HEIGHT}
          color={getChangeColor(changePercent)}
          formatValue={formatPrice}
          summary={`${title}, ${period}: ${describeHistory(summary)}`}
        />
      ) : (
        <ChartPlaceholder series={series} height={PRICE_CHART_HEIGHT} emptyMessage="There's no price history yet." />
      )}
      <Column inset gap="md">
        <SegmentedControl label="Chart range" options={RANGE_OPTIONS} value={range} onChange={onChangeRange} />
        <FactStrip
          facts={[
            { label: 'Low', value: summary && formatPrice(summary.low) },
            { label: 'High', value: summary && formatPrice(summary.high) },
            { label: 'Per gram', value: pricePerGram && formatPrice(pricePerGram) },
            { label: 'Gold/silver', value: goldSilverRatio && formatNumber(goldSilverRatio, 1) },
          ]}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { columnGap: SPACING.sm } });
