import type { Listing } from '@fineweight/core/marketplace/listing';

import { getListingSourcePath } from '@fineweight/core/marketplace/listing';
import { isListingSaleRecorded, toListingSaleTerms } from '@fineweight/core/messages/deal';
import { createListingDealQuery } from '@fineweight/core/messages/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useFetchedDocument } from '../../services/backend/useFetchedData';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useAppNavigation } from '../../ui/navigation';
import { useSession } from '../auth/session';
import { useHolding } from '../portfolio/holdingStoreContext';
import { useSales } from '../sales/saleMirror';

/**
 * Returns a function that opens the prefilled sale form. Returns null unless `listing` is the user's own, is sold,
 * was made from a holding that still exists, and has no recorded sale.
 */
export function useRecordListingSale(listing: Listing | null | undefined): (() => void) | null {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const sales = useSales();
  const soldListing = listing?.sellerId === uid && listing.status === 'sold' ? listing : null;
  const source = getReadyData(useFetchedDocument(soldListing && getListingSourcePath(uid, soldListing.id)));
  const holding = useHolding(source?.holdingId);
  const deals = getReadyData(useLiveQuery(source ? createListingDealQuery(uid, source.listingId) : null));
  if (!soldListing || !holding || !deals || isListingSaleRecorded(sales, soldListing, holding.id)) return null;

  const terms = toListingSaleTerms(soldListing, deals[0]?.offer ?? null);
  return () => navigation.navigate('SaleForm', { holdingId: holding.id, ...terms });
}
