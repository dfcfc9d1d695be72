import sharp from 'sharp';

import { createId } from '@fineweight/core/common/id';
import { uploadPhoto } from '../src/photos/uploadPhoto';
import { invokeAs } from './invokeAs';

export function createTestImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'goldenrod' } });
}

/** A 2000x1000 JPEG with a GPS position and an orientation tag that makes it a portrait. */
export function createGeotaggedJpeg() {
  return createTestImage(2000, 1000)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** Uploads a small photo as `uid` and returns its URL. */
export async function uploadTestPhoto(uid) {
  const base64 = (await createTestImage().jpeg().toBuffer()).toString('base64');
  return (await invokeAs(uid, uploadPhoto, { uploadId: createId(), base64 })).url;
}
