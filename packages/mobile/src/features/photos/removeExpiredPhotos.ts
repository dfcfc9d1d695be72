import type { EpochMs } from '@fineweight/core/common/time';
import type { FileSystem } from '../../services/fileSystem/fileSystem';

import { DAY_MS } from '@fineweight/core/common/time';
import { getLocalPhotoDirectory } from './localPhoto';

/** A local file outlives its upload, because an open form may still name it. */
const LOCAL_RETENTION_MS = 7 * DAY_MS;

/** Removes the user's old local photos, except those whose path appears in `storedStateJson`. */
export async function removeExpiredPhotos(
  fileSystem: FileSystem,
  uid: string,
  storedStateJson: string,
  now: EpochMs,
): Promise<void> {
  for (const { path, modifiedAt } of await fileSystem.listFiles(getLocalPhotoDirectory(uid))) {
    if (now - modifiedAt > LOCAL_RETENTION_MS && !storedStateJson.includes(path)) await fileSystem.removePath(path);
  }
}
