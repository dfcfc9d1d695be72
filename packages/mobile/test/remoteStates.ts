export const LOADING = { status: 'loading' };

export function createFailure(retry = () => undefined) {
  return { status: 'error', error: new Error('Test failure.'), retry };
}

export function createPages(items) {
  return {
    status: 'ready',
    data: { items, hasMore: false, hasLoadMoreFailed: false, loadMore() {}, async refresh() {} },
  };
}
