import type { QuerySpec } from '@fineweight/core/common/query';
import type { PagedItems, RemoteData } from './remoteData';

import { useEffect } from 'react';

import { usePagedQuery, useRefetch } from './useFetchedData';

/** Pages through a query that other users change often. Unmounting marks it stale, so every visit reloads it. */
export function useFreshPages<Item>(spec: QuerySpec<Item>): RemoteData<PagedItems<Item>> {
  const refetch = useRefetch();
  const pages = usePagedQuery(spec);
  useEffect(() => () => refetch(spec.path), [refetch, spec.path]);
  return pages;
}
