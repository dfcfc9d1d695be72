import type { RateLimit } from '../common/rateLimit';

import { DAY_MS } from '@fineweight/core/common/time';
import { uploadPhotoContract } from '@fineweight/core/photos/contracts';
import { MAX_UPLOADS_PER_DAY } from '@fineweight/core/photos/photo';
import { getPhotoUrl } from '@fineweight/core/photos/photoUrl';
import { defineCallable } from '../common/callable';
import { consumeRateLimit } from '../common/rateLimit';
import { encodeRenditions } from './encodeRenditions';
import { createPhoto, findPhotoBySource } from './photoStorage';

const UPLOAD_RATE_LIMIT: RateLimit = {
  name: 'uploadPhoto',
  maxCount: MAX_UPLOADS_PER_DAY,
  windowMs: DAY_MS,
  errorCode: 'uploadLimitReached',
};

export const uploadPhoto = defineCallable(
  uploadPhotoContract,
  async ({ uid }, { uploadId, base64 }) => {
    const earlierUpload = await findPhotoBySource(uid, uploadId);
    if (earlierUpload) return { url: getPhotoUrl(earlierUpload.id) };

    await consumeRateLimit(uid, UPLOAD_RATE_LIMIT);
    const photo = await createPhoto(uid, uploadId, await encodeRenditions(Buffer.from(base64, 'base64')));
    return { url: getPhotoUrl(photo.id) };
  },
  // Decoding takes up to 100 MB a request, and the default concurrency is 80.
  { memory: '1GiB', concurrency: 8 },
);
