import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { ListingSummary } from '../marketplace/listing';

/** The app follows this many favorites, and refuses to add more. */
export const MAX_FAVORITES = 500;

export type FavoriteTargetType = 'listing' | 'dealer' | 'holding';

export interface Favorite {
  id: string;
  targetType: FavoriteTargetType;
  targetId: string;
  /** What to show once the listing is removed and unreadable. Null for other targets. */
  listing: Pick<ListingSummary, 'title' | 'metal' | 'form'> | null;
  createdAt: EpochMs;
}

/** The id is derived from the target, so favoriting twice makes one document. */
export function getFavoriteId(targetType: FavoriteTargetType, targetId: string): string {
  return `${targetType}_${targetId}`;
}

export function getFavoritesPath(uid: string): string {
  return `users/${uid}/favorites`;
}

export function getFavoritePath(uid: string, favoriteId: string): DocumentPath<Favorite> {
  return `${getFavoritesPath(uid)}/${favoriteId}`;
}
