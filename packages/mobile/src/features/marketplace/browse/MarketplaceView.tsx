import type { ListingPreview } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';
import type { SearchControlsProps } from './SearchControls';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import TagIcon from 'lucide-react-native/icons/tag';

import { DEFAULT_SEARCH_CRITERIA } from '@fineweight/core/marketplace/searchCriteria';
import { Button, IconButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { MetalCluster } from '../../../ui/MetalCluster';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { ListingGridSkeleton, PagedListingGrid } from '../ListingGrid';
import { countFilters, SearchControls } from './SearchControls';

export interface MarketplaceViewProps extends SearchControlsProps {
  results: RemoteData<PagedItems<ListingPreview>>;
  onNewListing: () => Promise<void>;
  onOpenDealers: () => void;
  onOpenMyListings: () => void;
}

export function MarketplaceView({
  criteria,
  results,
  onChangeCriteria,
  onNewListing,
  onOpenDealers,
  onOpenMyListings,
}: MarketplaceViewProps): ReactNode {
  // A new sort or filter starts at the top, also when its results are cached.
  const listKey = JSON.stringify({ ...criteria, text: '' });
  const isFiltered = criteria.text.trim() !== '' || criteria.metal !== null || countFilters(criteria) > 0;
  const empty = isFiltered ? (
    <EmptyState icon={SearchX} title="No matching listings" message="Try fewer words, or widen your filters.">
      <Button
        label="Clear search and filters"
        variant="secondary"
        onPress={() => onChangeCriteria(DEFAULT_SEARCH_CRITERIA)}
      />
    </EmptyState>
  ) : (
    <EmptyState art={<MetalCluster />} title="Nothing listed yet" message="Be the first to offer a coin or a bar.">
      <Button label="Create a listing" onPress={onNewListing} />
    </EmptyState>
  );
  const actions = (
    <>
      <IconButton label="My listings" icon={TagIcon} onPress={onOpenMyListings} />
      <IconButton label="Dealers" icon={BadgeCheck} onPress={onOpenDealers} />
      <IconButton label="New listing" icon={CirclePlus} onPress={onNewListing} />
    </>
  );

  return (
    <Screen kind="tab" title="Marketplace" layout="fixed" actions={actions} banner={<OfflineBanner remote={results} />}>
      <SearchControls criteria={criteria} onChangeCriteria={onChangeCriteria} />
      <RemoteContent remote={results} skeleton={<ListingGridSkeleton cardCount={6} />}>
        {(pages) => <PagedListingGrid key={listKey} pages={pages} empty={empty} />}
      </RemoteContent>
    </Screen>
  );
}
