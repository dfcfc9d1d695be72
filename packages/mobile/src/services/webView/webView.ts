import type { ComponentType } from 'react';

export interface WebPageProps {
  url: string;
  onLoad: () => void;
  /** The page could not be reached, or its server answered with an error status. */
  onError: () => void;
}

export interface WebView {
  /** Fills its parent. */
  Page: ComponentType<WebPageProps>;
}
