import type { PhotoRecord } from '@fineweight/core/photos/photo';

import { AppError } from '@fineweight/core/common/appError';
import { getPhotoPath } from '@fineweight/core/photos/photo';
import { getPhotoUrl } from '@fineweight/core/photos/photoUrl';
import { firestore, getReference } from '../common/firebase';
import { CLEANUP_GRACE_MS, createPhoto, findPhotoBySource, readOwnPhoto, readRendition } from './photoStorage';

export interface PhotoAttachment {
  uid: string;
  /** The document that will name the photos in its `photoUrls`. */
  documentPath: string;
  photoUrls: string[];
  /** True when any other user can read the document. */
  isPublic: boolean;
}

function throwUnavailable(url: string): never {
  throw new AppError('photoUnavailable', `Photo ${url} is not one of the caller's uploads.`);
}

/** Records the document on the photo and returns the photo. A private photo is not attached to a public document. */
function recordAttachment(url: string, { uid, documentPath, isPublic }: PhotoAttachment): Promise<PhotoRecord> {
  return firestore.runTransaction(async (transaction) => {
    const photo = (await readOwnPhoto(uid, url, transaction)) ?? throwUnavailable(url);
    if (isPublic && photo.visibility === 'private') return photo;

    const attachedPhoto: PhotoRecord = {
      ...photo,
      visibility: isPublic || photo.visibility === 'public' ? 'public' : 'private',
      documentPaths: [...new Set([...photo.documentPaths, documentPath])],
      checkAt: Date.now() + CLEANUP_GRACE_MS,
    };
    transaction.set(getReference(getPhotoPath(photo.id)), attachedPhoto);
    return attachedPhoto;
  });
}

async function findOrCreateCopy({ id, ownerUid }: PhotoRecord): Promise<PhotoRecord> {
  const existingCopy = await findPhotoBySource(ownerUid, id);
  if (existingCopy) return existingCopy;
  const [full, thumbnail] = await Promise.all([readRendition(id, 'full'), readRendition(id, 'thumbnail')]);
  return full && thumbnail ? createPhoto(ownerUid, id, { full, thumbnail }) : throwUnavailable(getPhotoUrl(id));
}

async function attachPhoto(url: string, attachment: PhotoAttachment): Promise<string> {
  const photo = await recordAttachment(url, attachment);
  const needsCopy = attachment.isPublic && photo.visibility === 'private';
  return needsCopy ? attachPhoto(getPhotoUrl((await findOrCreateCopy(photo)).id), attachment) : url;
}

/**
 * Returns the URLs to store in the document, without duplicates. Call it before the transaction that writes the
 * document. It refuses photos that the user did not upload, and publishes a private photo as a copy under a new
 * id. Nothing detaches a photo: the cleanup job deletes those that no document names.
 */
export function attachPhotos(attachment: PhotoAttachment): Promise<string[]> {
  return Promise.all([...new Set(attachment.photoUrls)].map((url) => attachPhoto(url, attachment)));
}
