import type { ListingPreview } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { MetalArt } from '../../ui/MetalArt';
import { useAppNavigation } from '../../ui/navigation';
import { Skeleton } from '../../ui/Skeleton';
import { Column } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useSession } from '../auth/session';
import { FavoriteButton } from '../favorites/FavoriteButton';
import { Photo } from '../photos/Photo';
import { ListingPrice } from './ListingPrice';
import { MemberName } from './MemberName';

export interface ListingCardProps {
  listing: ListingPreview;
}

/** A grid cell that opens the listing. It fills its parent's width. */
export function ListingCard({ listing }: ListingCardProps): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const isOwn = useSession().uid === listing.sellerId;
  const { id, title, metal, form, photoUrl, seller, acceptedOfferId } = listing;
  const art = <MetalArt metal={metal} form={form} size={88} />;

  return (
    <Card isFlush style={styles.card}>
      <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: id })}>
        <View aria-hidden style={[styles.picture, { backgroundColor: colors.surfaceRaised }]}>
          {photoUrl ? (
            <Photo url={photoUrl} rendition="thumbnail" fallback={art} style={StyleSheet.absoluteFill} />
          ) : (
            art
          )}
        </View>
        <Column style={styles.details}>
          <ListingPrice isSpread listing={listing} />
          <Text variant="secondaryMedium" numberOfLines={1}>
            {title}
          </Text>
          <MemberName member={seller} variant="secondary" color="textMuted" />
        </Column>
        {acceptedOfferId && (
          <View style={styles.pendingTag}>
            <Tag label="Deal pending" tone="accent" />
          </View>
        )}
      </Touchable>
      {!isOwn && (
        <View style={styles.favorite}>
          <View style={[styles.favoriteDisc, { backgroundColor: colors.surface }]} />
          <FavoriteButton targetType="listing" targetId={id} listing={listing} />
        </View>
      )}
    </Card>
  );
}

export function ListingCardSkeleton(): ReactNode {
  const { colors } = useTheme();
  return (
    <Card isFlush>
      <View style={[styles.picture, { backgroundColor: colors.surfaceRaised }]} />
      <Column gap="sm" style={styles.skeletonDetails}>
        <Skeleton width="55%" height={15} />
        <Skeleton width="85%" height={12} />
        <Skeleton width="40%" height={12} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  details: { gap: 2, padding: 10 },
  favorite: { position: 'absolute', right: 0, top: 0 },
  // Keeps the heart legible over any photo.
  favoriteDisc: { borderRadius: 17, height: 34, left: 5, opacity: 0.85, position: 'absolute', top: 5, width: 34 },
  pendingTag: { left: SPACING.sm, position: 'absolute', top: SPACING.md },
  picture: { alignItems: 'center', aspectRatio: 1.25, justifyContent: 'center' },
  skeletonDetails: { padding: SPACING.md },
});
