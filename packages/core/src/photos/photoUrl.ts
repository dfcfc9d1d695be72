import { z } from 'zod';

export const RENDITIONS = ['thumbnail', 'full'] as const;
export type Rendition = (typeof RENDITIONS)[number];

const PHOTO_URL_PREFIX = '/getPhoto?id=';

/** 128 random bits in hexadecimal. Knowing the id is what grants access to a photo. */
export const photoIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** A stored photo's URL. It is relative to the functions' host, so a document can never point at another server. */
export const photoUrlSchema = z.string().regex(/^\/getPhoto\?id=[0-9a-f]{32}$/, 'Remove this photo and add it again.');

export function getPhotoUrl(photoId: string): string {
  return `${PHOTO_URL_PREFIX}${photoId}`;
}

/** Returns null when `url` is not a stored photo's URL. */
export function parsePhotoId(url: string): string | null {
  return photoUrlSchema.safeParse(url).success ? url.slice(PHOTO_URL_PREFIX.length) : null;
}

export function getRenditionUrl(functionsUrl: string, photoUrl: string, rendition: Rendition): string {
  return `${functionsUrl}${photoUrl}&rendition=${rendition}`;
}
