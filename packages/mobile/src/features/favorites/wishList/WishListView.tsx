import type { WishItem } from '@fineweight/core/favorites/wishItem';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';

import Binoculars from 'lucide-react-native/icons/binoculars';
import Plus from 'lucide-react-native/icons/plus';

import { MAX_WISH_ITEMS } from '@fineweight/core/favorites/wishItem';
import { getReadyData } from '../../../services/backend/remoteData';
import { Button, TextButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { List } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { WishRow } from './WishRow';

export interface WishListViewProps {
  wishes: RemoteData<WishItem[]>;
  onAddWish: () => void;
  onEditWish: (wish: WishItem) => void;
  onOpenProfile: () => void;
}

export function WishListView({ wishes, onAddWish, onEditWish, onOpenProfile }: WishListViewProps): ReactNode {
  const isFull = (getReadyData(wishes)?.length ?? 0) >= MAX_WISH_ITEMS;

  function renderWishes(items: WishItem[]): ReactNode {
    if (items.length === 0) {
      return (
        <EmptyState
          icon={Binoculars}
          title="What are you hunting for?"
          message="Other members see your wish list on your profile, and we tell you when a new listing matches."
        />
      );
    }
    return (
      <>
        <Row inset wrap justify="space-between">
          <Text variant="secondary" color="textMuted">
            {items.length} of {MAX_WISH_ITEMS} · {isFull ? 'Remove one to add another' : 'Visible to members'}
          </Text>
          <TextButton label="View profile" onPress={onOpenProfile} />
        </Row>
        <List items={items} renderItem={(wish) => <WishRow wish={wish} onPress={() => onEditWish(wish)} />} />
      </>
    );
  }

  return (
    <Screen
      title="Wish list"
      layout="fixed"
      banner={<OfflineBanner remote={wishes} />}
      footer={<Button fill label="Add a wish" icon={Plus} isDisabled={isFull} onPress={onAddWish} />}
    >
      <RemoteContent remote={wishes}>{renderWishes}</RemoteContent>
    </Screen>
  );
}
