import type { ReactNode } from 'react';

import { createWishItemsQuery } from '@fineweight/core/favorites/queries';
import { useLiveQuery } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { WishListView } from './WishListView';

export function WishListScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  return (
    <WishListView
      wishes={useLiveQuery(createWishItemsQuery(uid))}
      onAddWish={() => navigation.navigate('WishForm', {})}
      onEditWish={(wish) => navigation.navigate('WishForm', { wish })}
      onOpenProfile={() => navigation.navigate('MemberProfile', { uid })}
    />
  );
}
