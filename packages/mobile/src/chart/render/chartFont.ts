import type { SkFont } from '@shopify/react-native-skia';

import interMedium from '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf';
import { useFont } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { TEXT_STYLES } from '../../ui/theme';

/** Returns null until the font file has loaded. */
export function useChartFont(): SkFont | null {
  const font = useFont(interMedium, TEXT_STYLES.caption.fontSize);
  return useMemo(() => {
    // Skia otherwise rounds each glyph's advance to a whole point, which spaces small digits unevenly.
    font?.setSubpixel(true);
    font?.setLinearMetrics(true);
    return font;
  }, [font]);
}

export function getTextWidth(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, glyphWidth) => sum + glyphWidth, 0);
}
