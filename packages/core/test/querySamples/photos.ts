import { createDuePhotosQuery, createOwnerPhotosQuery, createPhotoBySourceQuery } from '../../src/photos/queries';

export const querySamples = {
  createPhotoBySourceQuery: [createPhotoBySourceQuery('uid', 'sourceId')],
  createDuePhotosQuery: [createDuePhotosQuery(0)],
  createOwnerPhotosQuery: [createOwnerPhotosQuery('uid')],
};

export const unindexedFields = ['renditions.jpegBytes', 'photos.documentPaths'];
