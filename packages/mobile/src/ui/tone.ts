import type { Decimal } from '@fineweight/core/common/decimal';
import type { ColorName } from './theme';

export type Tone = 'neutral' | 'accent' | 'gain' | 'loss' | 'warning';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceRaised' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  gain: { foreground: 'gain', background: 'gainTint' },
  loss: { foreground: 'loss', background: 'lossTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
};

/** The color of a signed figure. One that is missing or displays as zero is neutral. */
export function getChangeColor(change: Decimal | null): ColorName {
  if (!change || change.toDecimalPlaces(2).isZero()) return 'textMuted';
  return change.isNegative() ? 'loss' : 'gain';
}
