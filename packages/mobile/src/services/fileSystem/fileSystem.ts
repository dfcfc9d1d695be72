import type { EpochMs } from '@fineweight/core/common/time';

export interface StoredFile {
  path: string;
  modifiedAt: EpochMs;
}

/**
 * A `path` is relative to the app's durable directory and can be stored. A `uri` is absolute and must not be,
 * because iOS moves that directory when the app updates.
 */
export interface FileSystem {
  getUri(path: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  /** Moves a file out of the cache, which the system can purge at any time. */
  persistFile(sourceUri: string, path: string): Promise<void>;
  /** A directory that does not exist is empty. */
  listFiles(directoryPath: string): Promise<StoredFile[]>;
  /** Removes a file or a whole directory. A missing one is not an error. */
  removePath(path: string): Promise<void>;
  /** Removes a file that a picker or the camera left in the cache. */
  removeCacheFile(uri: string): Promise<void>;
}
