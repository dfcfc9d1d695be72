import { AppError } from '@fineweight/core/common/appError';
import { parsePhotoId } from '@fineweight/core/photos/photoUrl';
import { attachPhotos } from '../photos/attachPhotos';
import { readRendition } from '../photos/photoStorage';

async function readJpeg(url: string): Promise<Uint8Array> {
  const photoId = parsePhotoId(url);
  const jpeg = photoId && (await readRendition(photoId, 'full'));
  if (!jpeg) throw new AppError('photoUnavailable', `Photo ${url} has no full rendition.`);
  return jpeg;
}

/** Attaches the user's own photos to `documentPath` and returns their bytes. The model never receives a URL. */
export async function readOwnJpegs(uid: string, documentPath: string, photoUrls: string[]): Promise<Uint8Array[]> {
  const attachedUrls = await attachPhotos({ uid, documentPath, photoUrls, isPublic: false });
  return Promise.all(attachedUrls.map(readJpeg));
}
