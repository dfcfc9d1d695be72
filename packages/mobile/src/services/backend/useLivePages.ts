import type { QuerySpec } from '@fineweight/core/common/query';
import type { GetSortKey, LivePages } from './livePages';
import type { PagedItems, RemoteData } from './remoteData';

import { getDocsFromServer } from 'firebase/firestore';
import { useRef, useState } from 'react';

import { DOCUMENT_ID_FIELD } from '@fineweight/core/common/query';
import { useServices } from '../services';
import { buildQuery } from './buildQuery';
import { mergeFirstPage, mergeOlderPage } from './livePages';
import { getReadyData, mapRemoteData } from './remoteData';
import { useLiveQuery } from './useLiveData';

/** A live list is always current, so it has no `refresh`. */
export type LivePagedItems<Item> = Omit<PagedItems<Item>, 'refresh'>;

/**
 * Follows the first page of a query and fetches older pages on demand. `spec` must order by one number,
 * descending, that rises whenever a document changes, so that every change passes through the first page.
 * It must stay the same while the component is mounted.
 */
export function useLivePages<Item extends { id: string }>(
  spec: QuerySpec<Item>,
  getSortKey: GetSortKey<Item>,
): RemoteData<LivePagedItems<Item>> {
  const { firestore } = useServices().backend;
  const remote = useLiveQuery(spec);
  const [pages, setPages] = useState<LivePages<Item>>();
  const [mergedFirstPage, setMergedFirstPage] = useState<Item[]>();
  const [hasLoadMoreFailed, setHasLoadMoreFailed] = useState(false);
  const isLoadingRef = useRef(false);

  const firstPage = getReadyData(remote);
  if (firstPage && firstPage !== mergedFirstPage) {
    setMergedFirstPage(firstPage);
    setPages(mergeFirstPage(pages, firstPage, spec.limit, getSortKey));
  }

  async function fetchPageAfter(item: Item): Promise<Item[]> {
    const query = buildQuery<Item>(firestore, {
      ...spec,
      orderBy: [...(spec.orderBy ?? []), [DOCUMENT_ID_FIELD, 'desc']],
      startAfter: [getSortKey(item), item.id],
    });
    return (await getDocsFromServer(query)).docs.map((document) => document.data());
  }

  async function loadMore(): Promise<void> {
    const lastItem = pages?.items.at(-1);
    if (!lastItem || !pages?.hasMore || isLoadingRef.current) return;
    isLoadingRef.current = true;
    setHasLoadMoreFailed(false);
    try {
      const olderPage = await fetchPageAfter(lastItem);
      setPages((current) => current && mergeOlderPage(current, lastItem.id, olderPage, spec.limit));
    } catch {
      setHasLoadMoreFailed(true);
    } finally {
      isLoadingRef.current = false;
    }
  }

  return mapRemoteData(remote, (items) => ({
    ...(pages ?? { items, hasMore: false }),
    hasLoadMoreFailed,
    loadMore: () => void loadMore(),
  }));
}
