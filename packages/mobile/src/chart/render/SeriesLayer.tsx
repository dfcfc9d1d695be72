import type { ReactNode } from 'react';
import type { ChartLayout } from '../utils/chartLayout';

import { LinearGradient, Path } from '@shopify/react-native-skia';

const LINE_WIDTH = 1.75;
const FILL_OPACITY = 0.26;

export interface SeriesLayerProps {
  layout: ChartLayout;
  /** In the form `#rrggbb`. */
  lineColor: string;
}

export function SeriesLayer({ layout: { plot, linePath, areaPath }, lineColor }: SeriesLayerProps): ReactNode {
  return (
    <>
      <Path path={areaPath} opacity={FILL_OPACITY}>
        <LinearGradient
          start={{ x: 0, y: plot.top }}
          end={{ x: 0, y: plot.bottom }}
          colors={[lineColor, `${lineColor}00`]}
        />
      </Path>
      <Path path={linePath} color={lineColor} style="stroke" strokeWidth={LINE_WIDTH} strokeJoin="round" />
    </>
  );
}
