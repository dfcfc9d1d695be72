import type { ListingPreview } from '@fineweight/core/marketplace/listing';
import type { SearchRequest } from '@fineweight/core/marketplace/search';
import type { SearchCriteria } from '@fineweight/core/marketplace/searchCriteria';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';
import type { Page } from '../../../services/backend/useFetchedData';

import { searchListingsContract } from '@fineweight/core/marketplace/contracts';
import { LISTINGS_PATH } from '@fineweight/core/marketplace/listing';
import { mapRemoteData } from '../../../services/backend/remoteData';
import { useCallable } from '../../../services/backend/useCallable';
import { usePages } from '../../../services/backend/useFetchedData';
import { useDebouncedValue } from '../../../ui/useDebouncedValue';
import { useMarketPrices } from '../../markets/marketPrices';
import { useBlockedUids } from '../../messages/blockedMembers';

/** A search of several words can return an empty page with a cursor. This many requests are made for one page. */
const MAX_REQUESTS_PER_PAGE = 5;

/** Later pages use the first page's rates, so that a change of rates cannot reorder the results. */
type PageCursor = Pick<SearchRequest, 'cursor' | 'fxRates'>;

/** Pages through the active listings that match, without those of blocked users. */
export function useListingSearch(typedCriteria: SearchCriteria): RemoteData<PagedItems<ListingPreview>> {
  const searchListings = useCallable(searchListingsContract);
  const { fxRates } = useMarketPrices();
  const blockedUids = useBlockedUids();
  const criteria = { ...typedCriteria, text: useDebouncedValue(typedCriteria.text.trim()) };

  async function fetchPage(pageCursor: PageCursor, requestCount = 1): Promise<Page<ListingPreview, PageCursor>> {
    const response = await searchListings({ criteria, ...pageCursor });
    const nextCursor = response.nextCursor && { ...pageCursor, cursor: response.nextCursor };
    const hasVisibleItem = response.items.some(({ sellerId }) => !blockedUids.has(sellerId));
    if (hasVisibleItem || !nextCursor || requestCount === MAX_REQUESTS_PER_PAGE) return { ...response, nextCursor };
    return fetchPage(nextCursor, requestCount + 1);
  }

  const remote = usePages([LISTINGS_PATH, criteria], (pageCursor: PageCursor | null) =>
    fetchPage(pageCursor ?? { cursor: null, fxRates }),
  );
  return mapRemoteData(remote, (pages) => {
    // A listing whose price is edited between two pages can be on both.
    const uniqueItems = new Map(pages.items.map((listing) => [listing.id, listing]));
    return { ...pages, items: [...uniqueItems.values()].filter(({ sellerId }) => !blockedUids.has(sellerId)) };
  });
}
