import type { Services } from '../../services/services';

import { AppError } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { getUserKeyPrefix } from '@fineweight/core/common/keyValueStorage';
import { MAX_PHOTO_BYTES, RENDITION_EDGES } from '@fineweight/core/photos/photo';

const LOCAL_URI_PATTERN = /^local:(.+\/([\w-]+)\.jpg)$/;

/** A photo that is on this device and may not be on the server yet. */
export interface LocalPhoto {
  uploadId: string;
  path: string;
}

export function getLocalPhotoDirectory(uid: string): string {
  return `${getUserKeyPrefix(uid)}photos`;
}

/** Returns null for the URL of an uploaded photo. */
export function parseLocalPhoto(uri: string): LocalPhoto | null {
  const [, path, uploadId] = LOCAL_URI_PATTERN.exec(uri) ?? [];
  return path && uploadId ? { path, uploadId } : null;
}

/** Resizes a picked or captured file into durable storage. The returned `local:` URI survives a restart. */
export async function createLocalPhoto(
  { imageResizer, fileSystem }: Pick<Services, 'imageResizer' | 'fileSystem'>,
  uid: string,
  sourceUri: string,
): Promise<string> {
  const resizedImage = await imageResizer.resizeToJpeg(sourceUri, RENDITION_EDGES.full).catch((cause: unknown) => {
    throw new AppError('photoUnreadable', `File ${sourceUri} cannot be resized.`, { cause });
  });
  if (resizedImage.byteCount > MAX_PHOTO_BYTES) {
    throw new AppError('photoTooLarge', `The resized photo has ${resizedImage.byteCount} bytes.`);
  }
  const path = `${getLocalPhotoDirectory(uid)}/${createId()}.jpg`;
  await fileSystem.persistFile(resizedImage.uri, path);
  // The original still has its GPS tag.
  await fileSystem.removeCacheFile(sourceUri);
  return `local:${path}`;
}
