import type { TimedValue } from '@fineweight/core/markets/priceSeries';
import type { ReactNode } from 'react';
import type { ColorName } from '../ui/theme';

import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../ui/theme';
import { toChartPoints } from './utils/chartPoint';
import { getLineVertices, toLinePath } from './utils/linePath';
import { createProjection } from './utils/projection';

const WIDTH = 52;
const HEIGHT = 24;
const LINE_WIDTH = 1.5;
const BOUNDS = { left: 0, top: LINE_WIDTH, right: WIDTH, bottom: HEIGHT - LINE_WIDTH };

/** More vertices than this blur into a band at this size. */
const MAX_VERTEX_COUNT = 24;

export interface SparklineProps {
  history: TimedValue[];
  /** The usual time between two points. */
  intervalMs: number;
  color: ColorName;
}

/** A small line that stretches to its parent's width. It is SVG, because each Skia canvas holds a GPU surface. */
export function Sparkline({ history, intervalMs, color }: SparklineProps): ReactNode {
  const { colors } = useTheme();
  const stride = Math.ceil(history.length / MAX_VERTEX_COUNT);
  const points = toChartPoints(history.filter((_, index) => (history.length - 1 - index) % stride === 0));
  return (
    <View aria-hidden style={{ height: HEIGHT }}>
      {points.length > 1 && (
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
          <Path
            d={toLinePath(getLineVertices(points, intervalMs * stride, createProjection(points, BOUNDS)))}
            fill="none"
            stroke={colors[color]}
            strokeWidth={LINE_WIDTH}
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      )}
    </View>
  );
}
