import { mergeFirstPage, mergeOlderPage } from './livePages';

const PAGE_SIZE = 3;

function createItems(...sortKeys) {
  return sortKeys.map((sortKey) => ({ id: `item${sortKey}`, sortKey }));
}

function mergeSnapshot(pages, firstPage) {
  return mergeFirstPage(pages, firstPage, PAGE_SIZE, ({ sortKey }) => sortKey);
}

describe('mergeFirstPage', () => {
  it('has no more after a page that is not full', () => {
    expect(mergeSnapshot(undefined, createItems(2, 1)).hasMore).toBe(false);
  });

  it('keeps the items that a new one pushes out of the first page', () => {
    const pages = mergeSnapshot({ items: createItems(3, 2, 1), hasMore: false }, createItems(4, 3, 2));
    expect(pages).toEqual({ items: createItems(4, 3, 2, 1), hasMore: false });
  });

  it('moves a changed item to the front without doubling it', () => {
    const firstPage = [{ id: 'item1', sortKey: 5 }, ...createItems(4, 3)];
    const { items } = mergeSnapshot({ items: createItems(4, 3, 2, 1), hasMore: false }, firstPage);
    expect(items.map(({ id }) => id)).toEqual(['item1', 'item4', 'item3', 'item2']);
  });

  it('restarts when more than a page has arrived', () => {
    const pages = mergeSnapshot({ items: createItems(3, 2, 1), hasMore: false }, createItems(9, 8, 7));
    expect(pages).toEqual({ items: createItems(9, 8, 7), hasMore: true });
  });
});

describe('mergeOlderPage', () => {
  const pages = { items: createItems(5, 4, 3), hasMore: true };

  it('ends the list with a page that is not full', () => {
    const mergedPages = mergeOlderPage(pages, 'item3', createItems(2, 1), PAGE_SIZE);
    expect(mergedPages).toEqual({ items: createItems(5, 4, 3, 2, 1), hasMore: false });
  });

  it('ignores a page that was requested before a restart', () => {
    expect(mergeOlderPage(pages, 'item1', createItems(0), PAGE_SIZE)).toBe(pages);
  });
});
