import type { Decimal } from '@fineweight/core/common/decimal';
import type { TimedValue } from '@fineweight/core/markets/priceSeries';
import type { SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { ColorName } from '../ui/theme';

import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import { Canvas, useFont } from '@shopify/react-native-skia';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TEXT_STYLES, useTheme } from '../ui/theme';
import { useCrosshairGesture } from './interaction/useCrosshairGesture';
import { AxesLayer } from './render/AxesLayer';
import { CrosshairLayer } from './render/CrosshairLayer';
import { SeriesLayer } from './render/SeriesLayer';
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

function getTextWidth(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyphWidth) => sum + glyphWidth, 0);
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
  const { colors } = useTheme();
  const font = useFont(interMedium, TEXT_STYLES.caption.fontSize);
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
  const chartStyle = font && { font, colors, lineColor: colors[color] };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        style={{ height }}
        // A screen that is not on top can report a width of zero. Keeping the last width avoids a blank frame on return.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {layout && chartStyle && (
          <Canvas style={{ width, height }}>
            {layout.axes && <AxesLayer axes={layout.axes} plot={layout.plot} {...chartStyle} />}
            <SeriesLayer layout={layout} lineColor={chartStyle.lineColor} />
            <CrosshairLayer layout={layout} touchX={touchX} {...chartStyle} />
          </Canvas>
        )}
      </View>
    </GestureDetector>
  );
});
