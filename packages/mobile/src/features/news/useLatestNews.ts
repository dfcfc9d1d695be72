import type { NewsItem } from '@fineweight/core/news/newsItem';
import type { PagedItems, RemoteData } from '../../services/backend/remoteData';

import { useAtomValue } from 'jotai';
import { z } from 'zod';

import { createLatestNewsQuery } from '@fineweight/core/news/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { usePagedQuery } from '../../services/backend/useFetchedData';
import { createStoredAtom } from '../../services/state/storedAtom';
import { formatCount } from '../../ui/formatNumber';

/** The `publishedAt` of the newest item that the headline list has shown. */
export const newsSeenThroughAtom = createStoredAtom({
  key: 'newsSeenThrough.v1',
  scope: 'user',
  schema: z.number(),
  defaultValue: 0,
});

/** The list, the preview and the More tab share these pages. */
export function useLatestNews(): RemoteData<PagedItems<NewsItem>> {
  return usePagedQuery(createLatestNewsQuery());
}

/** Returns "6 new stories", or null when there are none. */
export function useUnseenNewsText(): string | null {
  const seenThrough = useAtomValue(newsSeenThroughAtom);
  const { items = [], hasMore } = getReadyData(useLatestNews()) ?? {};
  const unseenCount = items.filter(({ publishedAt }) => publishedAt > seenThrough).length;
  if (unseenCount === 0) return null;
  return hasMore && unseenCount === items.length
    ? `${unseenCount}+ new stories`
    : formatCount(unseenCount, 'new story', 'new stories');
}
