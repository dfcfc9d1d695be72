import type { NewsItem } from '@fineweight/core/news/newsItem';
import type { Feature } from '../../ui/navigation';

import { MODAL_OPTIONS } from '../../ui/navigation';
import { BrowserScreen } from './BrowserScreen';
import { NewsReaderScreen } from './NewsReaderScreen';
import { NewsScreen } from './NewsScreen';

declare global {
  interface AppRoutes {
    News: undefined;
    /** Items are immutable, so the reader takes the loaded one and works offline. */
    NewsReader: { item: NewsItem };
    /** The in-app web view. */
    Browser: { url: string; title: string };
  }
}

export const newsFeature: Feature = {
  screens: {
    News: { component: NewsScreen },
    NewsReader: { component: NewsReaderScreen },
    Browser: { component: BrowserScreen, options: MODAL_OPTIONS },
  },
};
