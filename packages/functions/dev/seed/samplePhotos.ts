import type { ProductPicture } from './drawProduct';

import sharp from 'sharp';

import { getPhotoUrl } from '@fineweight/core/photos/photoUrl';
import { attachPhotos } from '../../src/photos/attachPhotos';
import { encodeRenditions } from '../../src/photos/encodeRenditions';
import { createPhoto, findPhotoBySource } from '../../src/photos/photoStorage';
import { drawProduct } from './drawProduct';
import { getSampleId } from './sampleId';

export interface SamplePhoto extends ProductPicture {
  uid: string;
  documentPath: string;
}

export function renderProductJpeg(picture: ProductPicture): Promise<Buffer> {
  return sharp(Buffer.from(drawProduct(picture)))
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Stores a drawn product picture as an upload of `uid`, once, and returns its URL. */
export async function storeSamplePhoto({ uid, documentPath, ...picture }: SamplePhoto): Promise<string> {
  const sourceId = getSampleId(`photo/${documentPath}/${JSON.stringify(picture)}`);
  const photo =
    (await findPhotoBySource(uid, sourceId)) ??
    (await createPhoto(uid, sourceId, await encodeRenditions(await renderProductJpeg(picture))));
  const url = getPhotoUrl(photo.id);
  await attachPhotos({ uid, documentPath, photoUrls: [url], isPublic: !documentPath.startsWith('users/') });
  return url;
}
