import type { DocumentPath, QuerySpec } from '@fineweight/core/common/query';
import type { QueryKey } from '@tanstack/react-query';
import type { DocumentSnapshot } from 'firebase/firestore';
import type { PagedItems, RemoteData } from './remoteData';

import { skipToken, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { doc, getDocFromServer, getDocsFromServer } from 'firebase/firestore';
import { useCallback, useMemo } from 'react';

import { useServices } from '../services';
import { buildQuery } from './buildQuery';
import { mapRemoteData, toRemoteData } from './remoteData';
import { throwAppError } from './toAppError';

export interface Page<Item, Cursor> {
  items: Item[];
  nextCursor: Cursor | null;
}

/** Reads a document once. Components that ask for the same path share the read. A null `path` stays loading. */
export function useFetchedDocument<Document>(path: DocumentPath<Document> | null): RemoteData<Document | null> {
  const { firestore } = useServices().backend;
  async function fetchDocument(documentPath: string): Promise<Document | null> {
    const snapshot = await getDocFromServer(doc(firestore, documentPath)).catch(throwAppError);
    return (snapshot.data() as Document | undefined) ?? null;
  }
  return toRemoteData(useQuery({ queryKey: [path], queryFn: path ? () => fetchDocument(path) : skipToken }));
}

/** Pages through any source. `queryKey` starts with the collection path, which `useRefetch` matches. */
export function usePages<Item, Cursor>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
): RemoteData<PagedItems<Item>> {
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  });
  const items = useMemo(() => result.data?.pages.flatMap((page) => page.items) ?? [], [result.data]);

  return mapRemoteData(toRemoteData(result), () => ({
    items,
    hasMore: result.hasNextPage,
    hasLoadMoreFailed: result.isFetchNextPageError && !result.isFetching,
    loadMore: () => void (result.hasNextPage && !result.isFetching && result.fetchNextPage()),
    refresh: () => result.refetch({ throwOnError: true }),
  }));
}

/** Pages through a query, `spec.limit` documents at a time. */
export function usePagedQuery<Document>(spec: QuerySpec<Document>): RemoteData<PagedItems<Document>> {
  const { firestore } = useServices().backend;
  return usePages([spec.path, spec], async (afterDocument: DocumentSnapshot<Document> | null) => {
    const { docs } = await getDocsFromServer(buildQuery(firestore, spec, afterDocument)).catch(throwAppError);
    return { items: docs.map((document) => document.data()), nextCursor: docs[spec.limit - 1] ?? null };
  });
}

/** Returns a function that reloads the fetched data of a collection or document path. Call it after a write. */
export function useRefetch(): (path: string) => void {
  const queryClient = useQueryClient();
  return useCallback((path) => void queryClient.invalidateQueries({ queryKey: [path] }), [queryClient]);
}
