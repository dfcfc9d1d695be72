import type { NewsItem } from '@fineweight/core/news/newsItem';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../services/backend/remoteData';

import Newspaper from 'lucide-react-native/icons/newspaper';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { useNow } from '../../ui/useNow';
import { NewsRow, NewsSkeleton } from './NewsRow';

export interface NewsViewProps {
  news: RemoteData<PagedItems<NewsItem>>;
  onOpen: (item: NewsItem) => void;
}

export function NewsView({ news, onOpen }: NewsViewProps): ReactNode {
  const now = useNow();
  return (
    <Screen title="News" layout="fixed" banner={<OfflineBanner remote={news} />}>
      <RemoteContent remote={news} skeleton={<NewsSkeleton rowCount={7} />}>
        {(pages) => (
          <PagedList
            pages={pages}
            renderItem={(item) => <NewsRow item={item} now={now} isLead={item === pages.items[0]} onPress={onOpen} />}
            empty={
              <EmptyState icon={Newspaper} title="No stories yet" message="Headlines come in throughout the day.">
                <Button label="Check again" variant="secondary" onPress={pages.refresh} />
              </EmptyState>
            }
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
