import type { ComposedGesture, PanGestureActiveEvent } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { useCompetingGestures, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

/** A drag that travels this many points sideways first moves the crosshair. Vertically first, it scrolls the page. */
const DIRECTION_THRESHOLD = 8;
const HOLD_MS = 200;

export interface CrosshairGesture {
  gesture: ComposedGesture;
  /** The finger's position in the chart, or null while the crosshair is hidden. */
  touchX: SharedValue<number | null>;
}

/** Tracks a sideways drag or a press and hold on the UI thread, without a React render. */
export function useCrosshairGesture(): CrosshairGesture {
  const touchX = useSharedValue<number | null>(null);

  const moveCrosshair = ({ x }: PanGestureActiveEvent): void => {
    'worklet';
    touchX.set(x);
  };
  const hideCrosshair = (): void => {
    'worklet';
    touchX.set(null);
  };

  const dragGesture = usePanGesture({
    testID: 'crosshair-drag',
    activeOffsetX: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    failOffsetY: [-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD],
    onActivate: moveCrosshair,
    onUpdate: moveCrosshair,
    onDeactivate: hideCrosshair,
  });
  const holdGesture = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    onActivate: moveCrosshair,
    onUpdate: moveCrosshair,
    onDeactivate: hideCrosshair,
  });
  return { gesture: useCompetingGestures(dragGesture, holdGesture), touchX };
}
