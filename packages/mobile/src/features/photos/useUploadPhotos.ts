import type { QueryKey } from '@tanstack/react-query';

import { skipToken, useQueries, useQueryClient } from '@tanstack/react-query';
import { useStore } from 'jotai';
import { useCallback } from 'react';

import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS } from '@fineweight/core/common/time';
import { isOnlineAtom } from '../../services/connectivity/isOnline';
import { useServices } from '../../services/services';
import { parseLocalPhoto } from './localPhoto';

/** A retry reuses a finished upload for this long. The server keeps an unattached photo for a day. */
const UPLOAD_REUSE_MS = HOUR_MS;

export type UploadStatus = 'waiting' | 'uploading' | 'failed' | 'uploaded';

// Uploads run through the session's query client, which merges concurrent calls and publishes their state.
function getUploadKey(uri: string): QueryKey {
  return ['photoUpload', uri];
}

/** Returns a stable function that resolves a `local:` URI to its uploaded URL. An uploaded URL passes through. */
export function useUploadPhoto(): (uri: string) => Promise<string> {
  const { mediaStore, fileSystem } = useServices();
  const queryClient = useQueryClient();
  const store = useStore();

  return useCallback(
    async (uri) => {
      const localPhoto = parseLocalPhoto(uri);
      if (!localPhoto) return uri;
      return queryClient.fetchQuery({
        queryKey: getUploadKey(uri),
        async queryFn() {
          if (!store.get(isOnlineAtom)) throw new AppError('offline', `Uploading ${uri} needs a connection.`);
          return mediaStore.uploadFile({ id: localPhoto.uploadId, uri: await fileSystem.getUri(localPhoto.path) });
        },
        staleTime: UPLOAD_REUSE_MS,
        networkMode: 'always',
        retry: false,
      });
    },
    [fileSystem, mediaStore, queryClient, store],
  );
}

/** Returns a stable function that uploads the local photos among `uris`. A retry sends only those that failed. */
export function useUploadPhotos(): (uris: string[]) => Promise<string[]> {
  const uploadPhoto = useUploadPhoto();
  return useCallback(
    async (uris) => {
      // One at a time, so that on a slow connection each request finishes within its timeout.
      const urls: string[] = [];
      for (const uri of uris) urls.push(await uploadPhoto(uri));
      return urls;
    },
    [uploadPhoto],
  );
}

/** Returns the state of each of `uris`, in order. It starts no upload. */
export function useUploadStatuses(uris: string[]): UploadStatus[] {
  const results = useQueries({
    queries: uris.map((uri) => ({ queryKey: getUploadKey(uri), queryFn: skipToken })),
  });
  return uris.map((uri, index) => {
    const result = results[index];
    if (!parseLocalPhoto(uri) || result?.isSuccess) return 'uploaded';
    if (result?.isFetching) return 'uploading';
    return result?.isError ? 'failed' : 'waiting';
  });
}
