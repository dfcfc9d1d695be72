import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { MAX_PHOTO_BYTES } from './photo';
import { photoUrlSchema } from './photoUrl';

/** The bound is loose so that a file somewhat over `MAX_PHOTO_BYTES` fails with `photoTooLarge`. */
const uploadPhotoSchema = z.object({ uploadId: idSchema, base64: z.string().max(2 * MAX_PHOTO_BYTES) });

export const uploadPhotoContract: CallableContract<typeof uploadPhotoSchema, { url: string }> = {
  name: 'uploadPhoto',
  requestSchema: uploadPhotoSchema,
};

const removePhotoSchema = z.object({ url: photoUrlSchema });

/** Deletes one of the caller's photos at once, unless a document still names it. */
export const removePhotoContract: CallableContract<typeof removePhotoSchema, null> = {
  name: 'removePhoto',
  requestSchema: removePhotoSchema,
};
