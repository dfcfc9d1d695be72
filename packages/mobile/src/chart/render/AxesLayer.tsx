import type { ReactNode } from 'react';
import type { AxesLayout } from '../utils/chartLayout';
import type { Bounds } from '../utils/chartPoint';
import type { ChartStyle } from './chartStyle';

import { Group, Line, Text } from '@shopify/react-native-skia';

import { TAG_PADDING } from '../utils/chartLayout';
import { LABEL_BASELINE } from './chartStyle';
import { TagShape } from './TagShape';

export interface AxesLayerProps extends ChartStyle {
  axes: AxesLayout;
  plot: Bounds;
}

/** The grid, the labels of both axes and the last-price tag. */
export function AxesLayer({ axes, plot, font, colors, lineColor }: AxesLayerProps): ReactNode {
  const { gridYs, tickLabels, lastValueTag } = axes;
  return (
    <>
      {gridYs.map((y, index) => (
        <Line key={index} p1={{ x: plot.left, y }} p2={{ x: plot.right, y }} color={colors.border} strokeWidth={1} />
      ))}
      {tickLabels.map(({ text, x, y }, index) => (
        <Text key={index} x={x + TAG_PADDING} y={y + LABEL_BASELINE} text={text} font={font} color={colors.textMuted} />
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
