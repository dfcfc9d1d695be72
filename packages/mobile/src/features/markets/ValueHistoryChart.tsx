import type { ReactNode } from 'react';
import type { ValueHistoryViewProps } from './ValueHistoryView';

import { useAtom } from 'jotai';

import { priceRangeSchema } from '@fineweight/core/markets/priceSeries';
import { createStoredAtom } from '../../services/state/storedAtom';
import { usePriceSeries } from './usePriceSeries';
import { ValueHistoryView } from './ValueHistoryView';

const valueHistoryRangeAtom = createStoredAtom({
  key: 'valueHistoryRange.v1',
  scope: 'device',
  schema: priceRangeSchema,
  defaultValue: '1Y',
});

export type ValueHistoryChartProps = Pick<ValueHistoryViewProps, 'holdings' | 'soldLots'>;

/** The portfolio's melt value over time, with its range strip. It spans the screen and adds its own edge padding. */
export function ValueHistoryChart(props: ValueHistoryChartProps): ReactNode {
  const [range, setRange] = useAtom(valueHistoryRangeAtom);
  return <ValueHistoryView {...props} series={usePriceSeries(range)} range={range} onChangeRange={setRange} />;
}
