import type { ReactNode } from 'react';
import type { LayoutRectangle, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

export type PageSize = Pick<LayoutRectangle, 'width' | 'height'>;

export interface PhotoPagerProps {
  urls: string[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPage: (url: string, index: number, size: PageSize) => ReactNode;
}

/** Fills its parent with one swipeable page for each photo. Only the current page and its neighbors load. */
export function PhotoPager({
  urls,
  initialIndex = 0,
  isScrollEnabled,
  onIndexChange,
  renderPage,
}: PhotoPagerProps): ReactNode {
  const [size, setSize] = useState<PageSize>();

  function reportIndex({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / nativeEvent.layoutMeasurement.width);
    if (index in urls) onIndexChange(index);
  }

  return (
    <View
      testID="photo-pager"
      style={styles.pager}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <FlatList
          horizontal
          pagingEnabled
          data={urls}
          keyExtractor={(url) => url}
          renderItem={({ item, index }) => <View style={size}>{renderPage(item, index, size)}</View>}
          getItemLayout={(_urls, index) => ({ index, length: size.width, offset: index * size.width })}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          scrollEnabled={isScrollEnabled}
          showsHorizontalScrollIndicator={false}
          onScroll={reportIndex}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
