import type { SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { ActiveStop } from '../interaction/useActiveStop';
import type { Label } from '../utils/chartLayout';

import { Text } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { TAG_HEIGHT, TAG_PADDING } from '../utils/chartLayout';
import { LABEL_BASELINE } from './chartStyle';

export interface TickLabelProps {
  label: Label;
  stop: ActiveStop;
  font: SkFont;
  color: string;
}

function areOverlapping(a: Label, b: Label): boolean {
  'worklet';
  return Math.abs(a.y - b.y) < TAG_HEIGHT && a.x < b.x + b.width && b.x < a.x + a.width;
}

/** An axis label that hides while a tag of the crosshair would cover part of it. */
export function TickLabel({ label, stop, font, color }: TickLabelProps): ReactNode {
  const opacity = useDerivedValue(() => {
    const tags = stop.get();
    return tags && (areOverlapping(label, tags.valueTag) || areOverlapping(label, tags.timeTag)) ? 0 : 1;
  });
  const { text, x, y } = label;
  return <Text x={x + TAG_PADDING} y={y + LABEL_BASELINE} text={text} font={font} color={color} opacity={opacity} />;
}
