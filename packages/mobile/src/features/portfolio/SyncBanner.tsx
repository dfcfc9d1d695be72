import type { QueueEntry } from '@fineweight/core/portfolio/sync/mutationQueue';
import type { ReactNode } from 'react';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getRejectedHoldingIds } from '@fineweight/core/portfolio/sync/mutationQueue';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { formatCount } from '../../ui/formatNumber';
import { Notice } from '../../ui/Notice';
import { SuspensionNotice } from '../admin/SuspensionNotice';

export interface SyncBannerProps {
  queue: QueueEntry[];
}

/** Says why changes are not syncing: no connection, refused holdings or a suspended account. */
export function SyncBanner({ queue }: SyncBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    const queueText = queue.length > 0 ? ` ${formatCount(queue.length, 'change')} will sync later.` : '';
    return <Notice isBanner tone="warning" icon={WifiOff} message={`You're offline.${queueText}`} />;
  }
  const rejectedCount = getRejectedHoldingIds(queue).size;
  if (rejectedCount === 0) return <SuspensionNotice />;
  return (
    <Notice
      isBanner
      tone="warning"
      icon={TriangleAlert}
      message={`${formatCount(rejectedCount, 'holding is', 'holdings are')} saved on this phone only.`}
    />
  );
}
