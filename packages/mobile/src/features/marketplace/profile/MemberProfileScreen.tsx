import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { createWishItemsQuery } from '@fineweight/core/favorites/queries';
import { useLiveQuery } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { useMember } from '../../auth/useMember';
import { useBlockedUids, useBlockMember, useUnblockMember } from '../../messages/blockedMembers';
import { SellerListings } from '../SellerListings';
import { MemberProfileView } from './MemberProfileView';

export function MemberProfileScreen({ route }: RouteProps<'MemberProfile'>): ReactNode {
  const { uid } = route.params;
  const navigation = useAppNavigation();
  const blockMember = useBlockMember();
  const unblockMember = useUnblockMember();
  return (
    <MemberProfileView
      member={useMember(uid)}
      wishes={useLiveQuery(createWishItemsQuery(uid))}
      listings={<SellerListings uid={uid} />}
      isOwn={useSession().uid === uid}
      isBlocked={useBlockedUids().has(uid)}
      onEditWishList={() => navigation.navigate('WishList')}
      onOpenDealer={() => navigation.navigate('DealerProfile', { dealerId: uid })}
      onReport={() => navigation.navigate('Report', { targetType: 'user', targetId: uid })}
      onBlock={(displayName) => blockMember(uid, displayName)}
      onUnblock={() => unblockMember(uid)}
    />
  );
}
