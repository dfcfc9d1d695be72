/** The loaded part of a list that is ordered by a number, highest first. It has no gaps. */
export interface LivePages<Item> {
  items: Item[];
  hasMore: boolean;
}

export type GetSortKey<Item> = (item: Item) => number;

function appendUnseenItems<Item extends { id: string }>(items: Item[], olderItems: Item[]): Item[] {
  const ids = new Set(items.map(({ id }) => id));
  return [...items, ...olderItems.filter(({ id }) => !ids.has(id))];
}

/**
 * Merges a snapshot of the first page. Items that it has pushed out are kept, unless it does not reach back to
 * them: more than a page can arrive while the device is offline, and keeping them would hide the gap.
 */
export function mergeFirstPage<Item extends { id: string }>(
  pages: LivePages<Item> | undefined,
  firstPage: Item[],
  pageSize: number,
  getSortKey: GetSortKey<Item>,
): LivePages<Item> {
  const lastItem = firstPage[pageSize - 1];
  if (!lastItem) return { items: firstPage, hasMore: false };

  const newestLoadedItem = pages?.items[0];
  if (!newestLoadedItem || getSortKey(lastItem) > getSortKey(newestLoadedItem)) {
    return { items: firstPage, hasMore: true };
  }
  return { items: appendUnseenItems(firstPage, pages.items), hasMore: pages.hasMore };
}

/** Appends the page that follows `lastItemId`. It is ignored when the list has restarted during the request. */
export function mergeOlderPage<Item extends { id: string }>(
  pages: LivePages<Item>,
  lastItemId: string,
  olderPage: Item[],
  pageSize: number,
): LivePages<Item> {
  if (pages.items.at(-1)?.id !== lastItemId) return pages;
  return { items: appendUnseenItems(pages.items, olderPage), hasMore: olderPage.length === pageSize };
}
