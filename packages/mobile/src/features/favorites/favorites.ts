import type { Favorite, FavoriteTargetType } from '@fineweight/core/favorites/favorite';
import type { RemoteData } from '../../services/backend/remoteData';

import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { getFavoriteId, getFavoritePath, MAX_FAVORITES } from '@fineweight/core/favorites/favorite';
import { createFavoritesQuery } from '@fineweight/core/favorites/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useOwnDocuments } from '../../services/backend/useOwnDocuments';
import { showToast } from '../../ui/toast';
import { useSession } from '../auth/session';

export const favoritesAtom = atom<RemoteData<Favorite[]>>({ status: 'loading' });

/** Follows the user's favorites for the session, so that a favorite button costs no read. */
export function FavoritesSync(): null {
  const remote = useLiveQuery(createFavoritesQuery(useSession().uid));
  const setFavorites = useSetAtom(favoritesAtom);
  useEffect(() => setFavorites(remote), [remote, setFavorites]);
  useEffect(() => () => setFavorites({ status: 'loading' }), [setFavorites]);
  return null;
}

export interface FavoriteState {
  isFavorite: boolean;
  toggleFavorite: () => Promise<void>;
}

/** The listener reports a write before the server confirms it, and reverts it if the server refuses. */
export function useFavorite(
  targetType: FavoriteTargetType,
  targetId: string,
  listing: Favorite['listing'],
): FavoriteState {
  const { uid } = useSession();
  const { saveDocument, deleteDocument } = useOwnDocuments();
  const favorites = getReadyData(useAtomValue(favoritesAtom)) ?? [];
  const id = getFavoriteId(targetType, targetId);
  const isFavorite = favorites.some((favorite) => favorite.id === id);

  async function toggleFavorite(): Promise<void> {
    const path = getFavoritePath(uid, id);
    if (isFavorite) return deleteDocument(path);
    if (favorites.length >= MAX_FAVORITES) {
      return showToast(`You have ${MAX_FAVORITES} favorites. Remove one to add another.`, { type: 'error' });
    }
    return saveDocument(path, { id, targetType, targetId, listing, createdAt: Date.now() });
  }

  return { isFavorite, toggleFavorite };
}
