import type { ReactNode } from 'react';

import { useState } from 'react';

import { DEFAULT_SEARCH_CRITERIA } from '@fineweight/core/marketplace/searchCriteria';
import { useAppNavigation } from '../../../ui/navigation';
import { useCurrency } from '../../auth/session';
import { useStartListing } from '../useStartListing';
import { MarketplaceView } from './MarketplaceView';
import { useListingSearch } from './useListingSearch';

export function MarketplaceScreen(): ReactNode {
  const navigation = useAppNavigation();
  const startListing = useStartListing();
  const [chosenCriteria, setChosenCriteria] = useState(DEFAULT_SEARCH_CRITERIA);
  const criteria = { ...chosenCriteria, currency: useCurrency() };
  return (
    <MarketplaceView
      criteria={criteria}
      results={useListingSearch(criteria)}
      onChangeCriteria={(changes) => setChosenCriteria((current) => ({ ...current, ...changes }))}
      onNewListing={() => startListing()}
      onOpenDealers={() => navigation.navigate('Dealers')}
      onOpenMyListings={() => navigation.navigate('MyListings')}
    />
  );
}
