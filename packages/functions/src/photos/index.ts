import { onSchedule } from 'firebase-functions/scheduler';

import { removePhotoContract } from '@fineweight/core/photos/contracts';
import { defineCallable } from '../common/callable';
import { firestore } from '../common/firebase';
import { deletePhotoIfUnused, deleteUnusedPhotos } from './deletePhotos';
import { readOwnPhoto } from './photoStorage';

export { getPhoto } from './getPhoto';
export { uploadPhoto } from './uploadPhoto';

export const removePhoto = defineCallable(removePhotoContract, ({ uid }, { url }) =>
  firestore.runTransaction(async (transaction) => {
    const photo = await readOwnPhoto(uid, url, transaction);
    if (photo) await deletePhotoIfUnused(transaction, photo, Date.now());
    return null;
  }),
);

export const deleteUnusedPhotosJob = onSchedule({ schedule: 'every 30 minutes', timeoutSeconds: 1500 }, () =>
  deleteUnusedPhotos(Date.now()),
);
