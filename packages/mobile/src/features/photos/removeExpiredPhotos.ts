import type { EpochMs } from '@fineweight/core/common/time';
import type { QueueEntry } from '@fineweight/core/portfolio/sync/mutationQueue';
import type { FileSystem } from '../../services/fileSystem/fileSystem';

import { DAY_MS } from '@fineweight/core/common/time';
import { getLocalPhotoDirectory, parseLocalPhoto } from './localPhoto';

/** A local file outlives its upload, because an open form or an unsent message may still name it. */
const LOCAL_RETENTION_MS = 7 * DAY_MS;

/** Removes the user's old local photos, except those of holdings that are still waiting to sync. */
export async function removeExpiredPhotos(
  fileSystem: FileSystem,
  uid: string,
  queue: QueueEntry[],
  now: EpochMs,
): Promise<void> {
  const queuedUris = queue.flatMap(({ mutation }) =>
    mutation.type === 'delete' ? [] : (mutation.fields.photoUrls ?? []),
  );
  const queuedPaths = new Set(queuedUris.map((uri) => parseLocalPhoto(uri)?.path));
  for (const { path, modifiedAt } of await fileSystem.listFiles(getLocalPhotoDirectory(uid))) {
    if (now - modifiedAt > LOCAL_RETENTION_MS && !queuedPaths.has(path)) await fileSystem.removePath(path);
  }
}
