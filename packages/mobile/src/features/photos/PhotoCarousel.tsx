import type { Rendition } from '@fineweight/core/photos/photoUrl';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../ui/navigation';
import { Row } from '../../ui/Stack';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Photo } from './Photo';
import { PhotoPager } from './PhotoPager';

export interface PhotoCarouselProps {
  urls: string[];
  /** A carousel inside a list uses `thumbnail`. */
  rendition?: Rendition;
  /** Overrides the default 4:3 shape and rounded corners. */
  style?: StyleProp<ViewStyle>;
}

/** Swipes through photos. A tap opens the zoomable viewer. Renders nothing without a photo. */
export function PhotoCarousel({ urls, rendition = 'full', style }: PhotoCarouselProps): ReactNode {
  const navigation = useAppNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  if (urls.length === 0) return null;

  return (
    <View style={[styles.frame, style]}>
      <PhotoPager
        urls={urls}
        onIndexChange={setCurrentIndex}
        renderPage={(url, index, size) => (
          <Touchable
            aria-label={`View photo ${index + 1} of ${urls.length}`}
            onPress={() => navigation.navigate('PhotoViewer', { urls, initialIndex: index })}
          >
            <Photo url={url} rendition={rendition} style={size} />
          </Touchable>
        )}
      />
      {urls.length > 1 && (
        <Row aria-hidden gap="xs" style={styles.dots}>
          {urls.map((url, index) => (
            <View key={url} style={[styles.dot, index === currentIndex && styles.currentDot]} />
          ))}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  currentDot: { opacity: 1 },
  dot: { backgroundColor: '#ffffff', borderRadius: 3, height: 6, opacity: 0.45, width: 6 },
  dots: {
    alignSelf: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
    borderRadius: RADIUS.card,
    bottom: SPACING.sm,
    padding: 6,
    pointerEvents: 'none',
    position: 'absolute',
  },
  frame: { aspectRatio: 4 / 3, borderRadius: RADIUS.card, overflow: 'hidden' },
});
