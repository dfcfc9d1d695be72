import type { Favorite } from '@fineweight/core/favorites/favorite';
import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { mapRemoteData } from '../../../services/backend/remoteData';
import { useFetchedDocument } from '../../../services/backend/useFetchedData';
import { useAppNavigation } from '../../../ui/navigation';
import { useListing } from '../../marketplace/useListing';
import { HoldingRow } from '../../portfolio/HoldingRow';
import { useHoldingSnapshot } from '../../portfolio/holdingStoreContext';
import { favoritesAtom } from '../favorites';
import { FavoriteDealerRow, FavoriteListingRow } from './FavoriteRows';
import { FavoritesView } from './FavoritesView';

function LiveListingRow({ favorite }: { favorite: Favorite }): ReactNode {
  return <FavoriteListingRow favorite={favorite} remote={useListing(favorite.targetId)} />;
}

function FetchedDealerRow({ dealerId }: { dealerId: string }): ReactNode {
  return <FavoriteDealerRow dealerId={dealerId} remote={useFetchedDocument(getDealerPath(dealerId))} />;
}

export function FavoritesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { holdings } = useHoldingSnapshot();
  const holdingsById = useMemo(() => new Map(holdings?.map((holding) => [holding.id, holding])), [holdings]);
  // The favorite of a deleted holding is kept, because an edit on another device can restore the holding.
  const favorites = mapRemoteData(useAtomValue(favoritesAtom), (items) =>
    items.filter(({ targetType, targetId }) => targetType !== 'holding' || holdingsById.has(targetId)),
  );

  function renderFavorite(favorite: Favorite): ReactNode {
    if (favorite.targetType === 'listing') return <LiveListingRow favorite={favorite} />;
    if (favorite.targetType === 'dealer') return <FetchedDealerRow dealerId={favorite.targetId} />;
    const holding = holdingsById.get(favorite.targetId);
    return (
      holding && (
        <HoldingRow holding={holding} onPress={(holdingId) => navigation.navigate('HoldingDetail', { holdingId })} />
      )
    );
  }

  return (
    <FavoritesView
      favorites={holdings ? favorites : { status: 'loading' }}
      renderFavorite={renderFavorite}
      onOpenWishList={() => navigation.navigate('WishList')}
      onBrowse={{
        listing: () => navigation.popTo('Tabs', { screen: 'Marketplace' }),
        dealer: () => navigation.navigate('Dealers'),
        holding: () => navigation.navigate('Holdings'),
      }}
    />
  );
}
