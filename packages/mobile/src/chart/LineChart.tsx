import type { Decimal } from '@fineweight/core/common/decimal';
import type { TimedValue } from '@fineweight/core/markets/priceSeries';
import type { ReactNode } from 'react';
import type { ColorName } from '../ui/theme';

import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useCrosshairGesture } from './interaction/useCrosshairGesture';
import { ChartCanvas } from './render/ChartCanvas';
import { getTextWidth, useChartFont } from './render/chartFont';
import { createChartLayout } from './utils/chartLayout';
import { formatPointTime } from './utils/timeFormat';

export interface LineChartProps {
  /** In ascending order of time. Keep its identity stable: a new array is laid out again. */
  history: TimedValue[];
  /** The usual time between two points. */
  intervalMs: number;
  height: number;
  color: ColorName;
  /** Adds the grid, both axes and the last-value tag. */
  hasAxes?: boolean;
  /** Formats a value for its tag. Keep its identity stable. */
  formatValue: (value: Decimal) => string;
  /** What a screen reader says instead of the picture. */
  summary: string;
}

/** A line over a fading fill, as wide as its parent, with a crosshair. */
export const LineChart = memo(function LineChart({
  history,
  intervalMs,
  height,
  color,
  hasAxes = false,
  formatValue,
  summary,
}: LineChartProps): ReactNode {
  const font = useChartFont();
  const [width, setWidth] = useState(0);
  const { gesture, touchX } = useCrosshairGesture();

  const layout = useMemo(() => {
    if (!font || width === 0) return null;
    const points = history.map(({ time, value }) => ({
      time,
      value: value.toNumber(),
      valueText: formatValue(value),
      timeText: formatPointTime(time, intervalMs),
    }));
    const measureText = (text: string): number => getTextWidth(font, text);
    return createChartLayout({ points, intervalMs, width, height, hasAxes, getTextWidth: measureText });
  }, [font, formatValue, hasAxes, height, history, intervalMs, width]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        // A hidden screen can report a width of zero. Keeping the last width avoids a blank frame on return.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {layout && font && (
          <ChartCanvas layout={layout} touchX={touchX} font={font} color={color} width={width} height={height} />
        )}
      </View>
    </GestureDetector>
  );
});
