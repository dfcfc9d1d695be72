import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';
import type { SellerSectionProps } from './SellerSection';
import type { OwnerActions } from './useOwnerActions';

import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../../ui/Button';
import { OfflineBanner } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { FavoriteButton } from '../../favorites/FavoriteButton';
import { PhotoCarousel } from '../../photos/PhotoCarousel';
import { ListingFacts, ListingHeadline } from './ListingFacts';
import { ListingNotice } from './ListingNotice';
import { SellerSection } from './SellerSection';

export interface ListingDetailViewProps extends Omit<SellerSectionProps, 'listedSeller'> {
  listing: Listing;
  /** Null for another user's listing. */
  ownerActions: OwnerActions | null;
  /** The footer of another user's active listing. */
  contactActions: ReactNode;
  onShare: () => Promise<unknown>;
  onReport: () => void;
}

function renderOwnerFooter({ status, acceptedOfferId }: Listing, actions: OwnerActions): ReactNode {
  if (actions.onRecordSale) {
    return <Button fill label="Record the sale in your stack" onPress={actions.onRecordSale} />;
  }
  if (status !== 'active') return null;
  return (
    <>
      <Button
        fill
        label="Edit"
        icon={Pencil}
        variant="secondary"
        isDisabled={acceptedOfferId !== null}
        onPress={actions.onEdit}
      />
      <Button fill label="Mark sold" onPress={actions.onMarkSold} />
    </>
  );
}

export function ListingDetailView({
  listing,
  ownerActions,
  contactActions,
  onShare,
  onReport,
  wishes,
  ...sellerProps
}: ListingDetailViewProps): ReactNode {
  const isActive = listing.status === 'active';
  const actions = (
    <>
      {isActive && <IconButton label="Share listing" icon={Share} onPress={onShare} />}
      {isActive && !ownerActions && (
        <>
          <FavoriteButton targetType="listing" targetId={listing.id} listing={listing} />
          <IconButton label="Report listing" icon={Flag} onPress={onReport} />
        </>
      )}
      {ownerActions && listing.status !== 'removed' && (
        <IconButton label="Delete listing" icon={Trash} onPress={ownerActions.onDelete} />
      )}
    </>
  );
  const banner = (
    <>
      <OfflineBanner />
      <ListingNotice listing={listing} isOwn={ownerActions !== null} />
    </>
  );
  const footer = ownerActions ? renderOwnerFooter(listing, ownerActions) : isActive && contactActions;

  return (
    <Screen layout="flush" actions={actions} banner={banner} footer={footer}>
      <Column gap="lg">
        <PhotoCarousel urls={listing.photoUrls} style={styles.carousel} />
        <Column inset gap="md">
          <ListingHeadline listing={listing} />
          {listing.description ? (
            <Text selectable color="textMuted">
              {listing.description}
            </Text>
          ) : null}
        </Column>
        <SellerSection listedSeller={listing.seller} wishes={ownerActions ? [] : wishes} {...sellerProps} />
      </Column>
      <Column style={styles.details}>
        <SectionHeader title="Details" />
        <Column inset>
          <ListingFacts listing={listing} />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ carousel: { borderRadius: 0 }, details: { paddingTop: SPACING.sm } });
