import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';
import type { TagProps } from '../../../ui/Tag';

import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import TagIcon from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { toListingSummary } from '@fineweight/core/marketplace/listing';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { formatDate } from '../../../ui/formatDate';
import { toOptions } from '../../../ui/option';
import { List, PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { ListingPrice } from '../ListingPrice';
import { ListingRow } from '../ListingRow';

type Segment = 'active' | 'ended';

const SEGMENT_OPTIONS = toOptions<Segment>({ active: 'Active', ended: 'Ended' });

function getStatusTag({ status, statusReason, acceptedOfferId }: Listing): TagProps | null {
  switch (status) {
    case 'active':
      return acceptedOfferId ? { label: 'Deal pending', tone: 'accent' } : null;
    case 'hidden':
      return { label: statusReason === 'reports' ? 'Hidden after reports' : 'Hidden', tone: 'warning' };
    case 'sold':
      return { label: 'Sold', tone: 'gain' };
    case 'removed':
      return statusReason === 'moderator' ? { label: 'Removed by a moderator', tone: 'loss' } : { label: 'Deleted' };
  }
}

function renderListing(listing: Listing): ReactNode {
  const statusTag = getStatusTag(listing);
  return (
    <ListingRow {...toListingSummary(listing)}>
      <ListingPrice listing={listing} />
      <Row wrap gap="sm">
        {statusTag && <Tag {...statusTag} />}
        <Text variant="secondary" color="textMuted">
          Listed {formatDate(listing.createdAt)}
        </Text>
      </Row>
    </ListingRow>
  );
}

function describeUsage(openCount: number, listingLimit: number): string {
  return openCount > listingLimit
    ? `${openCount} active. They stay up, but your plan allows ${listingLimit}, so you can't add another yet.`
    : `${openCount} of ${listingLimit} active listings`;
}

export interface MyListingsViewProps {
  openListings: RemoteData<Listing[]>;
  endedListings: RemoteData<PagedItems<Listing>>;
  listingLimit: number;
  onNewListing: () => Promise<void>;
}

export function MyListingsView({
  openListings,
  endedListings,
  listingLimit,
  onNewListing,
}: MyListingsViewProps): ReactNode {
  const [segment, setSegment] = useState<Segment>('active');

  function renderOpenListings(listings: Listing[]): ReactNode {
    if (listings.length === 0) {
      return (
        <EmptyState
          icon={TagIcon}
          title="Nothing listed"
          message="Offer a piece for sale or trade, here or from any holding."
        />
      );
    }
    return (
      <>
        <Column inset>
          <Text variant="secondary" color="textMuted">
            {describeUsage(listings.length, listingLimit)}
          </Text>
        </Column>
        <List items={listings} renderItem={renderListing} />
      </>
    );
  }

  function renderEndedListings(pages: PagedItems<Listing>): ReactNode {
    const empty = (
      <EmptyState icon={Archive} title="No ended listings" message="Sold and deleted listings are kept here." />
    );
    return <PagedList pages={pages} empty={empty} renderItem={renderListing} />;
  }

  return (
    <Screen
      title="My listings"
      layout="fixed"
      banner={<OfflineBanner remote={segment === 'active' ? openListings : endedListings} />}
      footer={<Button fill label="New listing" icon={Plus} onPress={onNewListing} />}
    >
      <Column inset style={styles.segments}>
        <SegmentedControl label="Listings" options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      </Column>
      {segment === 'active' ? (
        <RemoteContent remote={openListings}>{renderOpenListings}</RemoteContent>
      ) : (
        <RemoteContent remote={endedListings}>{renderEndedListings}</RemoteContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingVertical: SPACING.sm } });
