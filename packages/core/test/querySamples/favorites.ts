import { createFavoritesQuery, createWishCandidatesQuery, createWishItemsQuery } from '../../src/favorites/queries';

export const querySamples = {
  createFavoritesQuery: [createFavoritesQuery('uid')],
  createWishItemsQuery: [createWishItemsQuery('uid')],
  createWishCandidatesQuery: [createWishCandidatesQuery({ metal: 'gold', form: 'coin' }, ['sovereign'])],
};

export const unindexedFields = ['favorites.listing'];
