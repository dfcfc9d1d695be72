import type { UseQueryResult } from '@tanstack/react-query';

/** Data from the server, in the form that a view takes as a prop. */
export type RemoteData<Data> =
  { status: 'loading' } | { status: 'error'; error: unknown; retry: () => void } | { status: 'ready'; data: Data };

export interface PagedItems<Item> {
  items: Item[];
  hasMore: boolean;
  /** True when the last attempt to load a further page failed. */
  hasLoadMoreFailed: boolean;
  loadMore: () => void;
  refresh: () => Promise<unknown>;
}

export function toRemoteData<Data>({
  data,
  error,
  isFetching,
  refetch,
}: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown }): RemoteData<Data> {
  if (data !== undefined) return { status: 'ready', data };
  return error && !isFetching ? { status: 'error', error, retry: refetch } : { status: 'loading' };
}

export function mapRemoteData<Data, Result>(
  remote: RemoteData<Data>,
  mapData: (data: Data) => Result,
): RemoteData<Result> {
  return remote.status === 'ready' ? { status: 'ready', data: mapData(remote.data) } : remote;
}

export function getReadyData<Data>(remote: RemoteData<Data>): Data | undefined {
  return remote.status === 'ready' ? remote.data : undefined;
}
