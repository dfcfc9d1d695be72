import type { ReactNode } from 'react';
import type { ActiveStop } from '../interaction/useActiveStop';
import type { ChartLayout } from '../utils/chartLayout';
import type { ChartStyle } from './chartStyle';

import { Circle, DashPathEffect, Group, Line } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { MovingTag } from './TagShape';

const DASH_INTERVALS = [3, 3];
const LINE_OPACITY = 0.7;
const DOT_RADIUS = 4;
const DOT_RING_RADIUS = 6;

export interface CrosshairLayerProps extends ChartStyle {
  layout: ChartLayout;
  stop: ActiveStop;
}

export function CrosshairLayer({ layout, stop, font, colors, lineColor }: CrosshairLayerProps): ReactNode {
  const { plot, axes } = layout;
  const opacity = useDerivedValue(() => (stop.get() ? 1 : 0));
  const xTransform = useDerivedValue(() => [{ translateX: stop.get()?.x ?? 0 }]);
  const yTransform = useDerivedValue(() => [{ translateY: stop.get()?.y ?? 0 }]);
  const valueTag = useDerivedValue(() => stop.get()?.valueTag);
  const timeTag = useDerivedValue(() => stop.get()?.timeTag);

  return (
    <Group opacity={opacity}>
      <Group color={colors.textMuted} opacity={LINE_OPACITY} strokeWidth={1}>
        <DashPathEffect intervals={DASH_INTERVALS} />
        <Group transform={xTransform}>
          <Line p1={{ x: 0, y: plot.top }} p2={{ x: 0, y: plot.bottom }} />
        </Group>
        {axes && (
          <Group transform={yTransform}>
            <Line p1={{ x: plot.left, y: 0 }} p2={{ x: plot.right, y: 0 }} />
          </Group>
        )}
      </Group>
      <Group transform={xTransform}>
        <Group transform={yTransform}>
          <Circle cx={0} cy={0} r={DOT_RING_RADIUS} color={colors.background} />
          <Circle cx={0} cy={0} r={DOT_RADIUS} color={lineColor} />
        </Group>
      </Group>
      <MovingTag label={valueTag} font={font} backgroundColor={colors.text} textColor={colors.background} />
      <MovingTag label={timeTag} font={font} backgroundColor={colors.surfaceRaised} textColor={colors.text} />
    </Group>
  );
}
