import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getReadyData } from '../../../services/backend/remoteData';
import { useLiveDocument } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { useMember } from '../../auth/useMember';
import { SellerListings } from '../../marketplace/SellerListings';
import { useBlockedUids } from '../../messages/blockedMembers';
import { useCounterpart } from '../../messages/useCounterpart';
import { useCounterpartMenu } from '../../messages/useCounterpartMenu';
import { DealerProfileView } from './DealerProfileView';

export function DealerProfileScreen({ route }: RouteProps<'DealerProfile'>): ReactNode {
  const { dealerId } = route.params;
  const navigation = useAppNavigation();
  const dealer = useLiveDocument(getDealerPath(dealerId));
  const member = getReadyData(useMember(dealerId));
  const isBlocked = useBlockedUids().has(dealerId);
  const openMenu = useCounterpartMenu(useCounterpart(dealerId, { prefersBusinessName: true }));

  return (
    <DealerProfileView
      dealer={dealer}
      member={member}
      isBlocked={isBlocked}
      listings={<SellerListings uid={dealerId} />}
      onOpenMenu={openMenu}
      onRequestQuote={({ businessName }) => navigation.navigate('QuoteRequestForm', { dealerId, businessName })}
    />
  );
}
