import type { ReactNode } from 'react';
import type { PageSize } from './PhotoPager';

import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS } from '../../ui/theme';
import { Photo } from './Photo';
import { clampTranslation, getFocalTranslation, MAX_SCALE } from './zoom';

const DOUBLE_TAP_SCALE = 3;

export interface ZoomablePhotoProps {
  url: string;
  label: string;
  size: PageSize;
  /** While it is true, a drag moves the photo instead of turning the page. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms with a pinch or a double tap. */
export function ZoomablePhoto({ url, label, size, isZoomed, onZoomChange }: ZoomablePhotoProps): ReactNode {
  const { width, height } = size;
  const scale = useSharedValue(1);
  const translateX = useSharedValue(0);
  const translateY = useSharedValue(0);

  function zoomTo(nextScale: number, focalX: number, focalY: number, duration: number): void {
    'worklet';
    const nextX = getFocalTranslation({ length: width, translation: translateX.get() }, focalX, scale.get(), nextScale);
    const nextY = getFocalTranslation(
      { length: height, translation: translateY.get() },
      focalY,
      scale.get(),
      nextScale,
    );
    translateX.set(duration > 0 ? withTiming(nextX, { duration }) : nextX);
    translateY.set(duration > 0 ? withTiming(nextY, { duration }) : nextY);
    scale.set(duration > 0 ? withTiming(nextScale, { duration }) : nextScale);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomTo(clamp(scale.get() * scaleChange, 1, MAX_SCALE), focalX, focalY, 0);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      translateX.set(clampTranslation({ length: width, translation: translateX.get() + changeX }, scale.get()));
      translateY.set(clampTranslation({ length: height, translation: translateY.get() + changeY }, scale.get()));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoomTo(nextScale, x, y, MOTION_MS);
      scheduleOnRN(onZoomChange, nextScale > 1);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translateX.get() }, { translateY: translateY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.viewport}>
        <Animated.View style={zoomStyle}>
          <Photo url={url} rendition="full" resizeMode="contain" style={[size, styles.photo]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ photo: { backgroundColor: 'transparent' }, viewport: { overflow: 'hidden' } });
