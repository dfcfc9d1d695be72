import type { DocumentPath } from '@fineweight/core/common/query';
import type { EpochMs } from '@fineweight/core/common/time';
import type { PhotoRecord } from '@fineweight/core/photos/photo';
import type { Transaction } from 'firebase-admin/firestore';

import { getProfilePath } from '@fineweight/core/auth/profile';
import { DAY_MS } from '@fineweight/core/common/time';
import { getPhotoPath } from '@fineweight/core/photos/photo';
import { getPhotoUrl } from '@fineweight/core/photos/photoUrl';
import { createDuePhotosQuery, createOwnerPhotosQuery } from '@fineweight/core/photos/queries';
import { drainQuery } from '../common/buildQuery';
import { firestore, getReference, readDocument } from '../common/firebase';
import { deletePhoto } from './photoStorage';

const RECHECK_INTERVAL_MS = 7 * DAY_MS;

/** The fields through which any document can name a photo. */
interface PhotoFields {
  photoUrls?: string[];
  inputPhotoUrls?: string[];
  avatarUrl?: string | null;
  isDeleted?: boolean;
  status?: string;
}

function getNamedUrls({ photoUrls = [], inputPhotoUrls = [], avatarUrl, isDeleted, status }: PhotoFields): string[] {
  // A deleted holding and a removed listing or post keep their fields, but no longer need their photos.
  if (isDeleted || status === 'removed') return [];
  return [...photoUrls, ...inputPhotoUrls, ...(avatarUrl ? [avatarUrl] : [])];
}

async function isPhotoInUse(transaction: Transaction, { id, ownerUid, documentPaths }: PhotoRecord): Promise<boolean> {
  // The user writes the profile directly, so an avatar is never in `documentPaths`.
  const paths: DocumentPath<PhotoFields>[] = [...documentPaths, getProfilePath(ownerUid)];
  for (const path of paths) {
    const document = await readDocument(path, transaction);
    if (document && getNamedUrls(document).includes(getPhotoUrl(id))) return true;
  }
  return false;
}

/** Deletes `photo` if no document names it. Otherwise schedules its next check. */
export async function deletePhotoIfUnused(transaction: Transaction, photo: PhotoRecord, now: EpochMs): Promise<void> {
  if (await isPhotoInUse(transaction, photo)) {
    transaction.update(getReference(getPhotoPath(photo.id)), { checkAt: now + RECHECK_INTERVAL_MS });
  } else {
    deletePhoto(transaction, photo.id);
  }
}

function checkDuePhoto(photoId: string, now: EpochMs): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    // An attachment since the query has postponed the check.
    const photo = await readDocument(getPhotoPath(photoId), transaction);
    if (photo && photo.checkAt <= now) await deletePhotoIfUnused(transaction, photo, now);
  });
}

/** Checks every photo that is due at `now`. A run that times out leaves the rest due for the next one. */
export function deleteUnusedPhotos(now: EpochMs): Promise<void> {
  return drainQuery(createDuePhotosQuery(now), ({ id }) => checkDuePhoto(id, now));
}

/**
 * Deletes every photo that `uid` uploaded, whether or not a document names it. Each has its own transaction, because
 * the bytes of deleted documents count toward a commit's limit of 10 MiB.
 */
export function deleteUserPhotos(uid: string): Promise<void> {
  return drainQuery(createOwnerPhotosQuery(uid), ({ id }) =>
    firestore.runTransaction(async (transaction) => deletePhoto(transaction, id)),
  );
}
