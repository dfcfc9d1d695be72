import type { UncheckedMutation } from '@fineweight/core/portfolio/contracts';

import { getErrorCode } from '@fineweight/core/common/appError';
import { getHoldingPath } from '@fineweight/core/portfolio/holding';
import { holdingMutationSchema } from '@fineweight/core/portfolio/holdingMutation';
import { attachPhotos } from './attachPhotos';

async function attachMutationPhotos(uid: string, uncheckedMutation: UncheckedMutation): Promise<UncheckedMutation> {
  const { data: mutation } = holdingMutationSchema.safeParse(uncheckedMutation);
  if (!mutation || mutation.type === 'delete' || !mutation.fields.photoUrls) return uncheckedMutation;

  const { id, holdingId, fields } = mutation;
  try {
    const documentPath = getHoldingPath(uid, holdingId);
    const photoUrls = await attachPhotos({ uid, documentPath, photoUrls: mutation.fields.photoUrls, isPublic: false });
    return { ...mutation, fields: { ...fields, photoUrls } };
  } catch (error) {
    if (getErrorCode(error) === 'photoUnavailable') return { id, holdingId };
    throw error;
  }
}

/**
 * Attaches the photos that `mutations` name. A mutation that names a photo which the user did not upload is
 * reduced to its ids, so that it alone gets the status `invalid`.
 */
export function attachHoldingPhotos(uid: string, mutations: UncheckedMutation[]): Promise<UncheckedMutation[]> {
  return Promise.all(mutations.map((mutation) => attachMutationPhotos(uid, mutation)));
}
