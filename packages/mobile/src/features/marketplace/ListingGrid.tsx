import type { ListingPreview } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { PagedItems } from '../../services/backend/remoteData';

import { StyleSheet, View } from 'react-native';

import { PagedList } from '../../ui/PagedList';
import { SkeletonGroup } from '../../ui/Skeleton';
import { SPACING } from '../../ui/theme';
import { ListingCard, ListingCardSkeleton } from './ListingCard';

export interface ListingGridProps {
  listings: ListingPreview[];
}

/** Two columns of cards with their own edge padding, for a screen that already scrolls. */
export function ListingGrid({ listings }: ListingGridProps): ReactNode {
  return (
    <View style={[styles.inset, styles.wrappingRows]}>
      {listings.map((listing) => (
        <View key={listing.id} style={[styles.cell, styles.halfWidth]}>
          <ListingCard listing={listing} />
        </View>
      ))}
    </View>
  );
}

export interface PagedListingGridProps {
  pages: PagedItems<ListingPreview>;
  empty: ReactNode;
}

export function PagedListingGrid({ pages, empty }: PagedListingGridProps): ReactNode {
  return (
    <PagedList
      pages={pages}
      empty={empty}
      numColumns={2}
      contentContainerStyle={styles.inset}
      renderItem={(listing) => (
        <View style={[styles.cell, styles.fullHeight]}>
          <ListingCard listing={listing} />
        </View>
      )}
    />
  );
}

export interface ListingGridSkeletonProps {
  cardCount: number;
}

export function ListingGridSkeleton({ cardCount }: ListingGridSkeletonProps): ReactNode {
  return (
    <SkeletonGroup style={[styles.inset, styles.wrappingRows]}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={[styles.cell, styles.halfWidth]}>
          <ListingCardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.xs },
  fullHeight: { flexGrow: 1 },
  halfWidth: { width: '50%' },
  inset: { paddingHorizontal: SPACING.md },
  wrappingRows: { flexDirection: 'row', flexWrap: 'wrap' },
});
