import type { SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { ColorName } from '../../ui/theme';
import type { ChartLayout } from '../utils/chartLayout';

import { Canvas } from '@shopify/react-native-skia';

import { useTheme } from '../../ui/theme';
import { useActiveStop } from '../interaction/useActiveStop';
import { AxesLayer } from './AxesLayer';
import { CrosshairLayer } from './CrosshairLayer';
import { SeriesLayer } from './SeriesLayer';

export interface ChartCanvasProps {
  layout: ChartLayout;
  touchX: SharedValue<number | null>;
  font: SkFont;
  color: ColorName;
  width: number;
  height: number;
}

export function ChartCanvas({ layout, touchX, font, color, width, height }: ChartCanvasProps): ReactNode {
  const { colors } = useTheme();
  const stop = useActiveStop(layout.stops, touchX);
  const chartStyle = { font, colors, lineColor: colors[color] };
  return (
    <Canvas style={{ width, height }}>
      {layout.axes && <AxesLayer axes={layout.axes} plot={layout.plot} stop={stop} {...chartStyle} />}
      <SeriesLayer layout={layout} lineColor={chartStyle.lineColor} />
      <CrosshairLayer layout={layout} stop={stop} {...chartStyle} />
    </Canvas>
  );
}
