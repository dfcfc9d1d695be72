import type { ListingSummary } from '@fineweight/core/marketplace/listing';

import { getListingSourcePath } from '@fineweight/core/marketplace/listing';
import { getReadyData } from '../../services/backend/remoteData';
import { useFetchedDocument } from '../../services/backend/useFetchedData';
import { useSession } from '../auth/session';
import { useHolding } from '../portfolio/holdingStoreContext';

/** Returns the id of the holding that the user's own listing was made from, while that holding exists. */
export function useSourceHoldingId(listing: Pick<ListingSummary, 'id' | 'sellerId'> | null | undefined): string | null {
  const { uid } = useSession();
  const source = useFetchedDocument(listing?.sellerId === uid ? getListingSourcePath(uid, listing.id) : null);
  return useHolding(getReadyData(source)?.holdingId)?.id ?? null;
}
