import type { ReactNode } from 'react';

import HandCoins from 'lucide-react-native/icons/hand-coins';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';

import { Card } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';

export interface HoldingActionsProps {
  onListForSale: () => unknown;
  onRecordSale: () => void;
  onShareAsPickup: () => unknown;
}

export function HoldingActions({ onListForSale, onRecordSale, onShareAsPickup }: HoldingActionsProps): ReactNode {
  return (
    <Card isFlush>
      <ListRow icon={Store} title="List for sale" onPress={onListForSale} />
      <ListRow icon={HandCoins} title="Record a sale" onPress={onRecordSale} />
      <ListRow icon={Users} title="Share as pickup" onPress={onShareAsPickup} hasDivider={false} />
    </Card>
  );
}
