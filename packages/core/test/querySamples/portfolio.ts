import { createHoldingChangesQuery } from '../../src/portfolio/queries';

export const querySamples = { createHoldingChangesQuery: [createHoldingChangesQuery('uid', 0)] };

export const unindexedFields = ['holdings.notes', 'holdings.fieldUpdatedAt', 'holdings.photoUrls'];

export const ttlFields = ['holdingMutations.expireAt', 'rateLimits.expireAt'];
