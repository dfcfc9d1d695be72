import type { QuerySpec } from '../common/query';
import type { Favorite } from './favorite';
import type { WishFields, WishItem } from './wishItem';

import { getFavoritesPath, MAX_FAVORITES } from './favorite';
import { getWishItemsPath, MAX_WISH_ITEMS, WISH_ITEMS_COLLECTION_ID } from './wishItem';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_INDEX_WORDS_PER_QUERY = 30;

export function createFavoritesQuery(uid: string): QuerySpec<Favorite> {
  return { path: getFavoritesPath(uid), orderBy: [['createdAt', 'desc']], limit: MAX_FAVORITES };
}

export function createWishItemsQuery(uid: string, limit = MAX_WISH_ITEMS): QuerySpec<WishItem> {
  return { path: getWishItemsPath(uid), orderBy: [['createdAt', 'desc']], limit };
}

/** Returns a page of all users' wishes that a listing with these words could match. */
export function createWishCandidatesQuery(
  { metal, form }: Pick<WishFields, 'metal' | 'form'>,
  indexWords: string[],
  afterWish?: WishItem,
): QuerySpec<WishItem> {
  return {
    path: WISH_ITEMS_COLLECTION_ID,
    isCollectionGroup: true,
    filters: [
      ['metal', '==', metal],
      ['form', '==', form],
      ['indexWord', 'in', indexWords],
    ],
    orderBy: [
      ['userId', 'asc'],
      ['id', 'asc'],
    ],
    startAfter: afterWish && [afterWish.userId, afterWish.id],
    limit: 200,
  };
}
