import type { PhotoRecord } from '@fineweight/core/photos/photo';
import type { Rendition } from '@fineweight/core/photos/photoUrl';
import type { Transaction } from 'firebase-admin/firestore';
import type { EncodedRenditions } from './encodeRenditions';

import { randomBytes } from 'node:crypto';

import { DAY_MS } from '@fineweight/core/common/time';
import { getPhotoPath, getRenditionPath } from '@fineweight/core/photos/photo';
import { parsePhotoId, RENDITIONS } from '@fineweight/core/photos/photoUrl';
import { createPhotoBySourceQuery } from '@fineweight/core/photos/queries';
import { runQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';

/** After an upload or an attachment, the document that names the photo has this long to be written. */
export const CLEANUP_GRACE_MS = DAY_MS;

/** Returns undefined unless `url` names a photo that `uid` uploaded. */
export async function readOwnPhoto(
  uid: string,
  url: string,
  transaction?: Transaction,
): Promise<PhotoRecord | undefined> {
  const photoId = parsePhotoId(url);
  const photo = photoId ? await readDocument(getPhotoPath(photoId), transaction) : undefined;
  return photo?.ownerUid === uid ? photo : undefined;
}

export async function findPhotoBySource(ownerUid: string, sourceId: string): Promise<PhotoRecord | undefined> {
  const [photo] = await runQuery(createPhotoBySourceQuery(ownerUid, sourceId));
  return photo;
}

export async function readRendition(photoId: string, rendition: Rendition): Promise<Uint8Array | undefined> {
  return (await readDocument(getRenditionPath(photoId, rendition)))?.jpegBytes;
}

/** Stores an unattached photo under a new random id. */
export async function createPhoto(
  ownerUid: string,
  sourceId: string,
  renditions: EncodedRenditions,
): Promise<PhotoRecord> {
  const now = Date.now();
  const photo: PhotoRecord = {
    id: randomBytes(16).toString('hex'),
    ownerUid,
    sourceId,
    visibility: 'unattached',
    documentPaths: [],
    checkAt: now + CLEANUP_GRACE_MS,
    createdAt: now,
  };
  const batch = firestore.batch().create(getReference(getPhotoPath(photo.id)), photo);
  for (const rendition of RENDITIONS) {
    batch.create(getReference(getRenditionPath(photo.id, rendition)), { jpegBytes: renditions[rendition] });
  }
  await batch.commit();
  return photo;
}

export function deletePhoto(transaction: Transaction, photoId: string): void {
  for (const rendition of RENDITIONS) transaction.delete(getReference(getRenditionPath(photoId, rendition)));
  transaction.delete(getReference(getPhotoPath(photoId)));
}
