import type { ListingFields } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { ListingDraft } from './listingDrafts';

import FileClock from 'lucide-react-native/icons/file-clock';
import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { toListingFormValues } from '@fineweight/core/marketplace/listingForm';
import { getReadyData } from '../../../services/backend/remoteData';
import { useFetchedDocument } from '../../../services/backend/useFetchedData';
import { TextButton } from '../../../ui/Button';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { usePrompts } from '../../../ui/prompts';
import { useCurrency } from '../../auth/session';
import { useListingDraft } from './listingDrafts';
import { ListingFormView } from './ListingFormView';

export interface NewListingFormProps {
  holdingId: string | undefined;
  initialFields: Partial<ListingFields>;
  onPublish: (listingId: string, fields: ListingFields) => Promise<void>;
  /** Called once the draft is deleted. */
  onPublished: (listingId: string) => void;
}

/** The form for a new listing. It saves a draft on every change and resumes from it. */
export function NewListingForm({ holdingId, initialFields, onPublish, onPublished }: NewListingFormProps): ReactNode {
  const currency = useCurrency();
  const { confirmAction } = usePrompts();
  const { getDraft, saveDraft, deleteDraft } = useListingDraft(holdingId);

  function createEmptyDraft(): ListingDraft {
    return { listingId: createId(), values: toListingFormValues(initialFields, currency, DECIMAL_SEPARATOR) };
  }

  const [restoredDraft] = useState(getDraft);
  const [openedDraft, setOpenedDraft] = useState(() => restoredDraft ?? createEmptyDraft());
  const { listingId } = openedDraft;
  // A draft outlives its publication when the response was lost. Publishing it again edits that listing.
  const publishedListing = getReadyData(
    useFetchedDocument(restoredDraft ? getListingPath(restoredDraft.listingId) : null),
  );

  async function startOver(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this draft?',
      message: 'What you entered will be cleared.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteDraft();
    setOpenedDraft(createEmptyDraft());
  }

  async function publishListing(fields: ListingFields): Promise<void> {
    await onPublish(listingId, fields);
    await deleteDraft();
    onPublished(listingId);
  }

  const draftNotice = (
    <Notice
      isBanner
      icon={FileClock}
      message={
        publishedListing
          ? 'This draft is already published. Start over to list something else.'
          : 'Your draft was restored.'
      }
      trailing={<TextButton label="Start over" onPress={startOver} />}
    />
  );
  return (
    <ListingFormView
      key={listingId}
      title="New listing"
      submitLabel="Publish"
      defaultValues={openedDraft.values}
      banner={openedDraft === restoredDraft && draftNotice}
      onSaveDraft={(values) => saveDraft({ listingId, values })}
      onSubmit={publishListing}
    />
  );
}
