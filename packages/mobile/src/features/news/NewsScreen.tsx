import type { ReactNode } from 'react';

import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { getReadyData } from '../../services/backend/remoteData';
import { useAppNavigation } from '../../ui/navigation';
import { NewsView } from './NewsView';
import { newsSeenThroughAtom, useLatestNews } from './useLatestNews';

export function NewsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const news = useLatestNews();
  const setSeenThrough = useSetAtom(newsSeenThroughAtom);
  const newestPublishedAt = getReadyData(news)?.items[0]?.publishedAt;

  useEffect(() => {
    if (newestPublishedAt) void setSeenThrough(newestPublishedAt);
  }, [newestPublishedAt, setSeenThrough]);

  return <NewsView news={news} onOpen={(item) => navigation.navigate('NewsReader', { item })} />;
}
