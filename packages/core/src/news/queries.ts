import type { QuerySpec } from '../common/query';
import type { EpochMs } from '../common/time';
import type { NewsItem } from './newsItem';

import { NEWS_ITEMS_PATH } from './newsItem';

const NEWS_PAGE_SIZE = 20;
const PRUNE_BATCH_SIZE = 500;

export function createLatestNewsQuery(): QuerySpec<NewsItem> {
  return { path: NEWS_ITEMS_PATH, orderBy: [['publishedAt', 'desc']], limit: NEWS_PAGE_SIZE };
}

export function createExpiredNewsQuery(publishedBefore: EpochMs): QuerySpec<NewsItem> {
  return { path: NEWS_ITEMS_PATH, filters: [['publishedAt', '<', publishedBefore]], limit: PRUNE_BATCH_SIZE };
}
