import type { ListingFields } from '@fineweight/core/marketplace/listing';

import { getErrorCode } from '@fineweight/core/common/appError';
import { createListingContract, updateListingContract } from '@fineweight/core/marketplace/contracts';
import { LISTINGS_PATH } from '@fineweight/core/marketplace/listing';
import { useCallable } from '../../../services/backend/useCallable';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { usePlan } from '../../membership/usePlan';
import { useRequirePremium } from '../../membership/useRequirePremium';
import { useUploadPhotos } from '../../photos/useUploadPhotos';

export type PublishListing = (listingId: string, fields: ListingFields, holdingId: string | null) => Promise<void>;

/** Returns a function that uploads the photos and creates the listing. At the free limit it offers Premium. */
export function usePublishListing(): PublishListing {
  const uploadPhotos = useUploadPhotos();
  const createListing = useCallable(createListingContract);
  const updateListing = useCallable(updateListingContract);
  const requirePremium = useRequirePremium();
  const plan = usePlan();
  const refetch = useRefetch();

  return async (listingId, typedFields, holdingId) => {
    const fields = { ...typedFields, photoUrls: await uploadPhotos(typedFields.photoUrls) };
    const request = { listingId, fields, holdingId };
    const { isNew } = await createListing(request).catch(async (error: unknown) => {
      const canUpgrade = getErrorCode(error) === 'listingLimitReached' && plan === 'free';
      if (canUpgrade && (await requirePremium('activeListings'))) return createListing(request);
      throw error;
    });
    // An earlier attempt succeeded without its response arriving, and the form may have changed since.
    if (!isNew) await updateListing({ listingId, fields });
    refetch(LISTINGS_PATH);
  };
}
