import type { Feature } from '../../ui/navigation';

import { MOTION_MS } from '../../ui/theme';
import { PhotoTasks } from './PhotoTasks';
import { PhotoViewerScreen } from './PhotoViewerScreen';

declare global {
  interface AppRoutes {
    PhotoViewer: { urls: string[]; initialIndex?: number };
  }
}

export const photosFeature: Feature = {
  screens: {
    PhotoViewer: {
      component: PhotoViewerScreen,
      // A back swipe would compete with paging and panning.
      options: { animation: 'fade', animationDuration: MOTION_MS, fullScreenGestureEnabled: false },
    },
  },
  SessionTasks: PhotoTasks,
};
