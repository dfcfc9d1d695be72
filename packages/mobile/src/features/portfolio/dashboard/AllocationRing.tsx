import type { ReactNode } from 'react';

import { Canvas, Path, Skia } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

const RING_SIZE = 104;
const STROKE_WIDTH = 13;
const GAP_DEGREES = 3;
const MIN_SWEEP_DEGREES = 1;
const RING_BOUNDS = {
  x: STROKE_WIDTH / 2,
  y: STROKE_WIDTH / 2,
  width: RING_SIZE - STROKE_WIDTH,
  height: RING_SIZE - STROKE_WIDTH,
};

export interface RingSlice {
  color: string;
  /** Between 0 and 1. */
  share: number;
}

export interface AllocationRingProps {
  slices: RingSlice[];
  /** Centered inside the ring. */
  children: ReactNode;
}

export function AllocationRing({ slices, children }: AllocationRingProps): ReactNode {
  const gapDegrees = slices.length > 1 ? GAP_DEGREES : 0;
  return (
    <View style={styles.ring}>
      <Canvas style={styles.canvas}>
        {slices.map(({ color, share }, index) => {
          const precedingShare = slices.slice(0, index).reduce((sum, slice) => sum + slice.share, 0);
          const sweepDegrees = Math.max(share * 360 - gapDegrees, MIN_SWEEP_DEGREES);
          const path = Skia.PathBuilder.Make()
            .addArc(RING_BOUNDS, precedingShare * 360 - 90, sweepDegrees)
            .build();
          return <Path key={color} path={path} color={color} style="stroke" strokeWidth={STROKE_WIDTH} />;
        })}
      </Canvas>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { height: RING_SIZE, position: 'absolute', width: RING_SIZE },
  ring: { alignItems: 'center', height: RING_SIZE, justifyContent: 'center', width: RING_SIZE },
});
