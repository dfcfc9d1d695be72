import type { Rendition } from '@fineweight/core/photos/photoUrl';

import sharp from 'sharp';

import { AppError } from '@fineweight/core/common/appError';
import { MAX_PHOTO_BYTES, RENDITION_EDGES } from '@fineweight/core/photos/photo';

/** A Firestore field holds 1,048,487 bytes. */
export const MAX_RENDITION_BYTES = 1_000_000;

/** A small file can decode to gigabytes, so the pixel count is checked from the header first. */
const MAX_PIXEL_COUNT = 25_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITIES = [82, 70, 55, 40, 25];

export type EncodedRenditions = Record<Rendition, Uint8Array>;

function throwUnreadable(cause: unknown): never {
  throw new AppError('photoUnreadable', 'The file cannot be decoded as an image.', { cause });
}

async function assertAcceptedImage(file: Buffer): Promise<void> {
  if (file.length === 0) throw new AppError('photoUnreadable', 'The file is empty.');
  if (file.length > MAX_PHOTO_BYTES) {
    throw new AppError('photoTooLarge', `The file has ${file.length} bytes; the limit is ${MAX_PHOTO_BYTES}.`);
  }
  const { format, width, height } = await sharp(file, { limitInputPixels: false }).metadata().catch(throwUnreadable);
  if (!ACCEPTED_FORMATS.includes(format)) throw new AppError('photoUnreadable', `Format ${format} is not accepted.`);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new AppError('photoTooLarge', `The image is ${width}x${height}; the limit is ${MAX_PIXEL_COUNT} pixels.`);
  }
}

async function encodeRendition(file: Buffer, longEdge: number): Promise<Buffer> {
  for (const quality of JPEG_QUALITIES) {
    // sharp writes no metadata unless asked to, so the GPS position and every other tag are dropped here.
    const jpegBytes = await sharp(file)
      .autoOrient()
      .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer()
      .catch(throwUnreadable);
    if (jpegBytes.length <= MAX_RENDITION_BYTES) return jpegBytes;
  }
  throw new AppError('photoTooLarge', `The image exceeds ${MAX_RENDITION_BYTES} bytes at the lowest quality.`);
}

/** Re-encodes an untrusted file as upright JPEGs without metadata. */
export async function encodeRenditions(file: Buffer): Promise<EncodedRenditions> {
  await assertAcceptedImage(file);
  const full = await encodeRendition(file, RENDITION_EDGES.full);
  return { full, thumbnail: await encodeRendition(full, RENDITION_EDGES.thumbnail) };
}
