import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useAppNavigation } from '../../../ui/navigation';
import { useHolding } from '../holdingStoreContext';
import { MissingHoldingView } from '../MissingHoldingView';
import { useDeleteHolding } from '../useDeleteHolding';
import { HoldingDetailView } from './HoldingDetailView';

export function HoldingDetailScreen({ route }: RouteProps<'HoldingDetail'>): ReactNode {
  const navigation = useAppNavigation();
  const holding = useHolding(route.params.holdingId);
  const deleteHolding = useDeleteHolding();
  if (!holding) return <MissingHoldingView isLoading={holding === undefined} />;

  return (
    <HoldingDetailView
      holding={holding}
      onEdit={() => navigation.navigate('HoldingForm', { holdingId: holding.id })}
      onDelete={async () => {
        if (await deleteHolding(holding)) navigation.goBack();
      }}
    />
  );
}
