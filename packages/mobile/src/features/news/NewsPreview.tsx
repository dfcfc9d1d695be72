import type { ReactNode } from 'react';

import { View } from 'react-native';

import { getReadyData } from '../../services/backend/remoteData';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { useAppNavigation } from '../../ui/navigation';
import { SectionHeader } from '../../ui/SectionHeader';
import { useNow } from '../../ui/useNow';
import { NewsRow, NewsSkeleton } from './NewsRow';
import { useLatestNews } from './useLatestNews';

const PREVIEW_COUNT = 3;

/** A full-width section of the latest headlines. It is absent when there are none, or they cannot be loaded. */
export function NewsPreview(): ReactNode {
  const navigation = useAppNavigation();
  const news = useLatestNews();
  const now = useNow();
  const isLoading = useIsOnline() && news.status === 'loading';
  const items = getReadyData(news)?.items.slice(0, PREVIEW_COUNT) ?? [];
  if (!isLoading && items.length === 0) return null;
  return (
    <View>
      <SectionHeader title="News" action={{ label: 'More news', onPress: () => navigation.navigate('News') }} />
      {isLoading && <NewsSkeleton rowCount={PREVIEW_COUNT} />}
      {items.map((item) => (
        <NewsRow key={item.id} item={item} now={now} onPress={() => navigation.navigate('NewsReader', { item })} />
      ))}
    </View>
  );
}
