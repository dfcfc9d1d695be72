import type { QuerySpec } from '../common/query';
import type { EpochMs } from '../common/time';
import type { PhotoRecord } from './photo';

export const PHOTO_PAGE_SIZE = 50;

export function createPhotoBySourceQuery(ownerUid: string, sourceId: string): QuerySpec<PhotoRecord> {
  return {
    path: 'photos',
    filters: [
      ['ownerUid', '==', ownerUid],
      ['sourceId', '==', sourceId],
    ],
    limit: 1,
  };
}

export function createDuePhotosQuery(now: EpochMs): QuerySpec<PhotoRecord> {
  return { path: 'photos', filters: [['checkAt', '<=', now]], orderBy: [['checkAt', 'asc']], limit: PHOTO_PAGE_SIZE };
}

export function createOwnerPhotosQuery(ownerUid: string): QuerySpec<PhotoRecord> {
  return { path: 'photos', filters: [['ownerUid', '==', ownerUid]], limit: PHOTO_PAGE_SIZE };
}
