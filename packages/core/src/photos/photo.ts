import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { Rendition } from './photoUrl';

export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_UPLOADS_PER_DAY = 200;

/** The long edge of each rendition in pixels. */
export const RENDITION_EDGES: Record<Rendition, number> = { thumbnail: 640, full: 1600 };

/** The server's record of one photo. No client can read it. */
export interface PhotoRecord {
  id: string;
  ownerUid: string;
  /** The client's upload id, or the id of the private photo that this one copies. It makes a retry a no-op. */
  sourceId: string;
  /** Set by the first attachment. The URL of a `private` photo is never given to another user. */
  visibility: 'unattached' | 'private' | 'public';
  /** The documents that may name this photo. */
  documentPaths: string[];
  /** When the cleanup job next checks whether any document still names it. */
  checkAt: EpochMs;
  createdAt: EpochMs;
}

export interface RenditionRecord {
  jpegBytes: Uint8Array;
}

export function getPhotoPath(photoId: string): DocumentPath<PhotoRecord> {
  return `photos/${photoId}`;
}

export function getRenditionPath(photoId: string, rendition: Rendition): DocumentPath<RenditionRecord> {
  return `${getPhotoPath(photoId)}/renditions/${rendition}`;
}
