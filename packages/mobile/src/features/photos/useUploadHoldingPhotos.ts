import type { ErrorCode } from '@fineweight/core/common/appError';
import type { HoldingMutation } from '@fineweight/core/portfolio/holdingMutation';

import { useCallback } from 'react';

import { getErrorCode } from '@fineweight/core/common/appError';
import { useUploadPhotos } from './useUploadPhotos';

/** Failures that retrying within minutes cannot fix. */
const PERMANENT_ERROR_CODES: ErrorCode[] = [
  'photoUnreadable',
  'photoTooLarge',
  'photoUnavailable',
  'uploadLimitReached',
];

/**
 * Returns a stable function that uploads the local photos of queued mutations and returns the mutations to send.
 * After a permanent failure the mutation keeps its `local:` URIs. The server then answers `invalid`, which marks
 * that holding for the user to fix and lets the rest of the queue through.
 */
export function useUploadHoldingPhotos(): (mutations: HoldingMutation[]) => Promise<HoldingMutation[]> {
  const uploadPhotos = useUploadPhotos();

  return useCallback(
    async (mutations) => {
      async function uploadMutationPhotos(mutation: HoldingMutation): Promise<HoldingMutation> {
        if (mutation.type === 'delete' || !mutation.fields.photoUrls) return mutation;
        try {
          const photoUrls = await uploadPhotos(mutation.fields.photoUrls);
          return { ...mutation, fields: { ...mutation.fields, photoUrls } } as HoldingMutation;
        } catch (error) {
          if (PERMANENT_ERROR_CODES.includes(getErrorCode(error))) return mutation;
          throw error;
        }
      }

      const sendableMutations: HoldingMutation[] = [];
      for (const mutation of mutations) sendableMutations.push(await uploadMutationPhotos(mutation));
      return sendableMutations;
    },
    [uploadPhotos],
  );
}
