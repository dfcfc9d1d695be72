import type { FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import type { PagedItems } from '../services/backend/remoteData';

import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, RefreshControl, StyleSheet } from 'react-native';

import { TextButton } from './Button';
import { SPACING, useTheme } from './theme';
import { usePendingAction } from './usePendingAction';

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'onRefresh'> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  empty?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A virtualized list with pull to refresh. */
export function List<Item extends { id: string }>({
  items,
  renderItem,
  empty,
  onRefresh,
  ...props
}: ListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const { run, isPending } = usePendingAction(onRefresh);
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <>{renderItem(item)}</>}
      ListEmptyComponent={<>{empty}</>}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // By default a new first item is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        onRefresh && <RefreshControl refreshing={isPending} onRefresh={run} tintColor={colors.textMuted} />
      }
      {...props}
    />
  );
}

export interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items' | 'onRefresh'> {
  /** A live list has no `refresh`, and so no pull to refresh. */
  pages: Omit<PagedItems<Item>, 'refresh'> & Partial<Pick<PagedItems<Item>, 'refresh'>>;
}

/** A `List` that loads the next page as it scrolls. */
export function PagedList<Item extends { id: string }>({ pages, empty, ...props }: PagedListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const { items, hasMore, hasLoadMoreFailed, loadMore, refresh } = pages;
  // A filtered page can be empty while more remain. The list then has no end to reach.
  const needsManualLoad = hasLoadMoreFailed || items.length === 0;
  const footer = needsManualLoad ? (
    <TextButton label="Load more" onPress={loadMore} />
  ) : (
    <ActivityIndicator aria-label="Loading more" color={colors.textMuted} style={styles.spinner} />
  );
  return (
    <List
      items={items}
      empty={hasMore ? null : empty}
      onRefresh={refresh}
      onEndReached={hasLoadMoreFailed ? undefined : loadMore}
      ListFooterComponent={hasMore ? footer : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.lg } });
