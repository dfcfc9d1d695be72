import type { ReactNode } from 'react';
import type { ActiveStop } from '../interaction/useActiveStop';
import type { AxesLayout } from '../utils/chartLayout';
import type { Bounds } from '../utils/chartPoint';
import type { ChartStyle } from './chartStyle';

import { Group, Line } from '@shopify/react-native-skia';

import { TagShape } from './TagShape';
import { TickLabel } from './TickLabel';

export interface AxesLayerProps extends ChartStyle {
  axes: AxesLayout;
  plot: Bounds;
  stop: ActiveStop;
}

/** The grid, the labels of both axes and the last-price tag. */
export function AxesLayer({ axes, plot, stop, font, colors, lineColor }: AxesLayerProps): ReactNode {
  const { gridYs, tickLabels, lastValueTag } = axes;
  return (
    <>
      {gridYs.map((y, index) => (
        <Line key={index} p1={{ x: plot.left, y }} p2={{ x: plot.right, y }} color={colors.border} strokeWidth={1} />
      ))}
      {tickLabels.map((label, index) => (
        <TickLabel key={index} label={label} stop={stop} font={font} color={colors.textMuted} />
      ))}
      <Group transform={[{ translateX: lastValueTag.x }, { translateY: lastValueTag.y }]}>
        <TagShape
          text={lastValueTag.text}
          width={lastValueTag.width}
          font={font}
          backgroundColor={lineColor}
          textColor={colors.background}
        />
      </Group>
    </>
  );
}
