import type { Favorite, FavoriteTargetType } from '@fineweight/core/favorites/favorite';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';

import Binoculars from 'lucide-react-native/icons/binoculars';
import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { ListRow } from '../../../ui/ListRow';
import { toOptions } from '../../../ui/option';
import { List } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';

const SEGMENT_OPTIONS = toOptions<FavoriteTargetType>({ listing: 'Listings', dealer: 'Dealers', holding: 'Items' });

const EMPTY_TEXTS: Record<FavoriteTargetType, { title: string; message: string; actionLabel: string }> = {
  listing: {
    title: 'No favorite listings',
    message: 'Tap the heart on a listing to keep an eye on it here.',
    actionLabel: 'Browse the marketplace',
  },
  dealer: {
    title: 'No favorite dealers',
    message: "Tap the heart on a dealer's profile to keep them close.",
    actionLabel: 'Find a dealer',
  },
  holding: {
    title: 'No favorite items',
    message: 'Tap the heart on a holding to collect the best of your stack here.',
    actionLabel: 'Open your holdings',
  },
};

export interface FavoritesViewProps {
  favorites: RemoteData<Favorite[]>;
  renderFavorite: (favorite: Favorite) => ReactNode;
  onBrowse: Record<FavoriteTargetType, () => void>;
  onOpenWishList: () => void;
}

export function FavoritesView({ favorites, renderFavorite, onBrowse, onOpenWishList }: FavoritesViewProps): ReactNode {
  const [segment, setSegment] = useState<FavoriteTargetType>('listing');
  const { title, message, actionLabel } = EMPTY_TEXTS[segment];
  const empty = (
    <EmptyState icon={Heart} title={title} message={message}>
      <Button label={actionLabel} variant="secondary" onPress={onBrowse[segment]} />
    </EmptyState>
  );
  return (
    <Screen title="Favorites" layout="fixed" banner={<OfflineBanner remote={favorites} />}>
      <ListRow
        icon={Binoculars}
        title="Wish list"
        subtitle="Tell members what you're looking for"
        onPress={onOpenWishList}
      />
      <Column inset style={styles.segments}>
        <SegmentedControl label="Favorites" options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
      </Column>
      <RemoteContent remote={favorites}>
        {(items) => (
          <List
            key={segment}
            items={items.filter(({ targetType }) => targetType === segment)}
            empty={empty}
            renderItem={renderFavorite}
          />
        )}
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ segments: { paddingBottom: SPACING.xs, paddingTop: SPACING.md } });
