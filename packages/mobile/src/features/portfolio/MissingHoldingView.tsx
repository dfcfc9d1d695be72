import type { ReactNode } from 'react';

import PackageOpen from 'lucide-react-native/icons/package-open';

import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { ListSkeleton } from '../../ui/Skeleton';

export interface MissingHoldingViewProps {
  isLoading: boolean;
}

/** Stands in for a screen whose holding is not read yet, or no longer exists. */
export function MissingHoldingView({ isLoading }: MissingHoldingViewProps): ReactNode {
  return (
    <Screen title="Holding" layout="flush">
      {isLoading ? (
        <ListSkeleton rowCount={3} />
      ) : (
        <EmptyState icon={PackageOpen} title="No longer in your stack" message="This holding was sold or deleted." />
      )}
    </Screen>
  );
}
