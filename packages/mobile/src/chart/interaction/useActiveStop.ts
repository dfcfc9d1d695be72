import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import type { CrosshairStop } from '../utils/chartLayout';

import { useDerivedValue } from 'react-native-reanimated';

/** The stop under the finger, or undefined while the crosshair is hidden. */
export type ActiveStop = DerivedValue<CrosshairStop | undefined>;

function findNearestStop(stops: CrosshairStop[], x: number): CrosshairStop | undefined {
  'worklet';
  let nearestStop: CrosshairStop | undefined;
  for (const stop of stops) {
    if (!nearestStop || Math.abs(stop.x - x) < Math.abs(nearestStop.x - x)) nearestStop = stop;
  }
  return nearestStop;
}

export function useActiveStop(stops: CrosshairStop[], touchX: SharedValue<number | null>): ActiveStop {
  return useDerivedValue(() => {
    const x = touchX.get();
    return x === null ? undefined : findNearestStop(stops, x);
  });
}
