import type { SkFont } from '@shopify/react-native-skia';
import type { Theme } from '../../ui/theme';

/** Passed to each layer as a prop, because React context does not reach into a Skia canvas. */
export interface ChartStyle {
  font: SkFont;
  colors: Theme['colors'];
  lineColor: string;
}

/** From the top of a label's box to the baseline of its text. */
export const LABEL_BASELINE = 13;
