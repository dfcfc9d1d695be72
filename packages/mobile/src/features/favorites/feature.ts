import type { WishItem } from '@fineweight/core/favorites/wishItem';
import type { Feature } from '../../ui/navigation';

import { FavoritesSync } from './favorites';
import { FavoritesScreen } from './list/FavoritesScreen';
import { WishFormScreen } from './wishList/WishFormScreen';
import { WishListScreen } from './wishList/WishListScreen';

declare global {
  interface AppRoutes {
    Favorites: undefined;
    WishList: undefined;
    /** Without `wish` the form adds one. */
    WishForm: { wish?: WishItem };
  }
}

export const favoritesFeature: Feature = {
  screens: {
    Favorites: { component: FavoritesScreen },
    WishList: { component: WishListScreen },
    WishForm: { component: WishFormScreen },
  },
  SessionTasks: FavoritesSync,
};
