import type { Listing } from '@fineweight/core/marketplace/listing';
import type { RemoteData } from '../../services/backend/remoteData';

import { getErrorCode } from '@fineweight/core/common/appError';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { useLiveDocument } from '../../services/backend/useLiveData';

/**
 * Follows a listing. The data is null when the rules refuse it, as they do a hidden, removed or deleted one.
 * A null `listingId` stays loading.
 */
export function useListing(listingId: string | null): RemoteData<Listing | null> {
  const remote = useLiveDocument(listingId ? getListingPath(listingId) : null);
  const isRefused = remote.status === 'error' && getErrorCode(remote.error) === 'forbidden';
  return isRefused ? { status: 'ready', data: null } : remote;
}
