import type { ListingFormValues } from '@fineweight/core/marketplace/listingForm';

import { useStore } from 'jotai';
import { z } from 'zod';

import { idSchema } from '@fineweight/core/common/id';
import { listingFormValuesSchema } from '@fineweight/core/marketplace/listingForm';
import { createStoredAtom } from '../../../services/state/storedAtom';

export interface ListingDraft {
  /** Stored with the values, so that publishing again after a restart cannot make a second listing. */
  listingId: string;
  values: ListingFormValues;
}

/** One draft for each holding, and one under `blank` for a listing made from no holding. */
export const listingDraftsAtom = createStoredAtom<Record<string, ListingDraft>>({
  key: 'listingDrafts.v1',
  scope: 'user',
  schema: z.record(z.string(), z.object({ listingId: idSchema, values: listingFormValuesSchema })),
  defaultValue: {},
});

export interface ListingDraftStore {
  getDraft: () => ListingDraft | undefined;
  saveDraft: (draft: ListingDraft) => Promise<void>;
  deleteDraft: () => Promise<void>;
}

/** It does not subscribe to the draft, so that saving on each keystroke renders nothing. */
export function useListingDraft(holdingId: string | undefined): ListingDraftStore {
  const store = useStore();
  const key = holdingId ?? 'blank';
  return {
    getDraft: () => store.get(listingDraftsAtom)[key],
    saveDraft: (draft) => store.set(listingDraftsAtom, (drafts) => ({ ...drafts, [key]: draft })),
    deleteDraft: () => store.set(listingDraftsAtom, ({ [key]: _deletedDraft, ...otherDrafts }) => otherDrafts),
  };
}
