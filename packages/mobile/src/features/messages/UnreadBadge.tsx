import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { CountBadge } from '../../ui/Tag';
import { unreadCountsAtom } from './unreadCounts';

export function UnreadBadge(): ReactNode {
  const unreadCounts = useAtomValue(unreadCountsAtom);
  return <CountBadge count={Object.values(unreadCounts).reduce((sum, count) => sum + count, 0)} />;
}
