import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useAppNavigation } from '../../../ui/navigation';
import { useOpenPostForm } from '../../community/useOpenPostForm';
import { FavoriteButton } from '../../favorites/FavoriteButton';
import { useStartListing } from '../../marketplace/useStartListing';
import { useHolding } from '../holdingStoreContext';
import { MissingHoldingView } from '../MissingHoldingView';
import { useDeleteHolding } from '../useDeleteHolding';
import { HoldingDetailView } from './HoldingDetailView';

export function HoldingDetailScreen({ route }: RouteProps<'HoldingDetail'>): ReactNode {
  const navigation = useAppNavigation();
  const holding = useHolding(route.params.holdingId);
  const deleteHolding = useDeleteHolding();
  const openPostForm = useOpenPostForm();
  const startListing = useStartListing();
  if (!holding) return <MissingHoldingView isLoading={holding === undefined} />;

  return (
    <HoldingDetailView
      holding={holding}
      favoriteButton={<FavoriteButton targetType="holding" targetId={holding.id} />}
      onListForSale={() => startListing(holding.id)}
      onRecordSale={() => navigation.navigate('SaleForm', { holdingId: holding.id })}
      onShareAsPickup={() => openPostForm({ holdingId: holding.id })}
      onEdit={() => navigation.navigate('HoldingForm', { holdingId: holding.id })}
      onDelete={async () => {
        if (await deleteHolding(holding)) navigation.goBack();
      }}
    />
  );
}
