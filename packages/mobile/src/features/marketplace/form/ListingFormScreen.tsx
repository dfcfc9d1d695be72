import type { Listing, ListingFields } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { updateListingContract } from '@fineweight/core/marketplace/contracts';
import { LISTINGS_PATH } from '@fineweight/core/marketplace/listing';
import { getListableFields, toListingFormValues } from '@fineweight/core/marketplace/listingForm';
import { useCallable } from '../../../services/backend/useCallable';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { useAppNavigation } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast';
import { useUploadPhotos } from '../../photos/useUploadPhotos';
import { useHolding } from '../../portfolio/holdingStoreContext';
import { MissingHoldingView } from '../../portfolio/MissingHoldingView';
import { ListingLoader } from '../ListingLoader';
import { useListing } from '../useListing';
import { ListingFormView } from './ListingFormView';
import { NewListingForm } from './NewListingForm';
import { usePublishListing } from './usePublishListing';

function CreateListingScreen({ holdingId }: { holdingId: string | undefined }): ReactNode {
  const navigation = useAppNavigation();
  const holding = useHolding(holdingId);
  const publishListing = usePublishListing();
  if (holdingId && !holding) return <MissingHoldingView isLoading={holding === undefined} />;

  return (
    <NewListingForm
      holdingId={holdingId}
      initialFields={holding ? getListableFields(holding) : {}}
      onPublish={(listingId, fields) => publishListing(listingId, fields, holdingId ?? null)}
      onPublished={(listingId) => {
        showToast('Your listing is live');
        if (navigation.isFocused()) navigation.replace('ListingDetail', { listingId });
      }}
    />
  );
}

function EditListingScreen({ listingId }: { listingId: string }): ReactNode {
  const navigation = useAppNavigation();
  const remote = useListing(listingId);
  const uploadPhotos = useUploadPhotos();
  const updateListing = useCallable(updateListingContract);
  const refetch = useRefetch();

  async function saveChanges(fields: ListingFields): Promise<void> {
    await updateListing({ listingId, fields: { ...fields, photoUrls: await uploadPhotos(fields.photoUrls) } });
    refetch(LISTINGS_PATH);
    showToast('Listing updated');
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderForm(listing: Listing): ReactNode {
    const defaultValues = toListingFormValues(listing, listing.currency, DECIMAL_SEPARATOR);
    return (
      <ListingFormView title="Edit listing" submitLabel="Save" defaultValues={defaultValues} onSubmit={saveChanges} />
    );
  }

  return <ListingLoader remote={remote}>{renderForm}</ListingLoader>;
}

export function ListingFormScreen({ route }: RouteProps<'ListingForm'>): ReactNode {
  const { listingId, holdingId } = route.params;
  return listingId ? <EditListingScreen listingId={listingId} /> : <CreateListingScreen holdingId={holdingId} />;
}
