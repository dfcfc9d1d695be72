import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

export const NEWS_ITEMS_PATH = 'newsItems';

/** A news item never changes once it is stored. */
export interface NewsItem {
  id: string;
  title: string;
  source: string;
  /** Plain text, with a blank line between paragraphs. Empty when the feed gives none. */
  summary: string;
  /** Always http or https. */
  url: string;
  publishedAt: EpochMs;
}

export function getNewsItemPath(newsItemId: string): DocumentPath<NewsItem> {
  return `${NEWS_ITEMS_PATH}/${newsItemId}`;
}
