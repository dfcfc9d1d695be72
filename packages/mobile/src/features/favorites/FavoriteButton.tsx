import type { Favorite } from '@fineweight/core/favorites/favorite';
import type { ReactNode } from 'react';
import type { ColorName } from '../../ui/theme';

import Heart from 'lucide-react-native/icons/heart';

import { IconButton } from '../../ui/Button';
import { useFavorite } from './favorites';

export interface FavoriteButtonProps extends Pick<Favorite, 'targetType' | 'targetId'> {
  /** Required when `targetType` is `listing`. */
  listing?: Favorite['listing'];
  color?: ColorName;
}

export function FavoriteButton({ targetType, targetId, listing, color }: FavoriteButtonProps): ReactNode {
  const listingSummary = listing ? { title: listing.title, metal: listing.metal, form: listing.form } : null;
  const { isFavorite, toggleFavorite } = useFavorite(targetType, targetId, listingSummary);
  return (
    <IconButton
      label={isFavorite ? 'Remove from favorites' : 'Add to favorites'}
      icon={Heart}
      color={isFavorite ? 'accentText' : color}
      isFilled={isFavorite}
      onPress={toggleFavorite}
    />
  );
}
