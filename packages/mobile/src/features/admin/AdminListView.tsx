import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../services/backend/remoteData';
import type { EmptyStateProps } from '../../ui/EmptyState';

import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';

export interface AdminListViewProps<Item> {
  title: string;
  remote: RemoteData<PagedItems<Item>>;
  emptyState: EmptyStateProps;
  renderItem: (item: Item) => ReactNode;
}

export function AdminListView<Item extends { id: string }>({
  title,
  remote,
  emptyState,
  renderItem,
}: AdminListViewProps<Item>): ReactNode {
  return (
    <Screen title={title} layout="fixed" banner={<OfflineBanner remote={remote} />}>
      <RemoteContent remote={remote}>
        {(pages) => <PagedList pages={pages} renderItem={renderItem} empty={<EmptyState {...emptyState} />} />}
      </RemoteContent>
    </Screen>
  );
}
