import type { SkFont } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Label } from '../utils/chartLayout';

import { Group, RoundedRect, Text } from '@shopify/react-native-skia';
import { useDerivedValue } from 'react-native-reanimated';

import { RADIUS } from '../../ui/theme';
import { TAG_HEIGHT, TAG_PADDING } from '../utils/chartLayout';
import { LABEL_BASELINE } from './chartStyle';

export interface TagShapeProps {
  text: string | Readonly<SharedValue<string>>;
  width: number | Readonly<SharedValue<number>>;
  font: SkFont;
  backgroundColor: string;
  textColor: string;
}

/** A filled label with its top left corner at the origin. */
export function TagShape({ text, width, font, backgroundColor, textColor }: TagShapeProps): ReactNode {
  return (
    <>
      <RoundedRect x={0} y={0} width={width} height={TAG_HEIGHT} r={RADIUS.tag} color={backgroundColor} />
      <Text x={TAG_PADDING} y={LABEL_BASELINE} text={text} font={font} color={textColor} />
    </>
  );
}

export interface MovingTagProps extends Omit<TagShapeProps, 'text' | 'width'> {
  label: Readonly<SharedValue<Label | undefined>>;
}

/** A tag that follows a shared value. */
export function MovingTag({ label, ...shapeProps }: MovingTagProps): ReactNode {
  const transform = useDerivedValue(() => [{ translateX: label.get()?.x ?? 0 }, { translateY: label.get()?.y ?? 0 }]);
  const text = useDerivedValue(() => label.get()?.text ?? '');
  const width = useDerivedValue(() => label.get()?.width ?? 0);
  return (
    <Group transform={transform}>
      <TagShape text={text} width={width} {...shapeProps} />
    </Group>
  );
}
