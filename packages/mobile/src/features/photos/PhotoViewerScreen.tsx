import type { ReactNode } from 'react';
import type { RouteProps } from '../../ui/navigation';

import { useState } from 'react';

import { useAppNavigation } from '../../ui/navigation';
import { FullScreenFrame } from './FullScreenFrame';
import { PhotoPager } from './PhotoPager';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>): ReactNode {
  const { urls, initialIndex = 0 } = route.params;
  const navigation = useAppNavigation();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const title = urls.length > 1 ? `${currentIndex + 1} of ${urls.length}` : 'Photo';

  return (
    <FullScreenFrame title={title} onClose={() => navigation.goBack()}>
      <PhotoPager
        urls={urls}
        initialIndex={initialIndex}
        isScrollEnabled={!isZoomed}
        onIndexChange={setCurrentIndex}
        renderPage={(url, index, size) => (
          <ZoomablePhoto
            url={url}
            label={`Photo ${index + 1}`}
            size={size}
            isZoomed={isZoomed}
            onZoomChange={setIsZoomed}
          />
        )}
      />
    </FullScreenFrame>
  );
}
