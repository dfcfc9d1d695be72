export const MAX_SCALE = 6;

/** One axis of a photo that is scaled about its center and then translated. Lengths are in points. */
export interface ZoomAxis {
  length: number;
  translation: number;
}

/** Limits a translation so that the scaled photo always covers the viewport. */
export function clampTranslation({ length, translation }: ZoomAxis, scale: number): number {
  'worklet';
  if (scale <= 1) return 0;
  const maxTranslation = (length * (scale - 1)) / 2;
  return Math.min(maxTranslation, Math.max(-maxTranslation, translation));
}

/** Returns the translation that keeps the point at `focalPosition` still while the scale changes. */
export function getFocalTranslation(
  { length, translation }: ZoomAxis,
  focalPosition: number,
  scale: number,
  nextScale: number,
): number {
  'worklet';
  const focalOffset = focalPosition - length / 2;
  const nextTranslation = focalOffset - ((focalOffset - translation) * nextScale) / scale;
  return clampTranslation({ length, translation: nextTranslation }, nextScale);
}
