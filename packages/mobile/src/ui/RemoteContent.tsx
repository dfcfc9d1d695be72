import type { ReactNode } from 'react';
import type { RemoteData } from '../services/backend/remoteData';

import WifiOff from 'lucide-react-native/icons/wifi-off';

import { useIsOnline } from '../services/connectivity/isOnline';
import { ErrorState, OfflineState } from './EmptyState';
import { Notice } from './Notice';
import { ListSkeleton } from './Skeleton';

export interface RemoteContentProps<Data> {
  remote: RemoteData<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders the loading, offline and error states of server data, and `children` once it is ready. */
export function RemoteContent<Data>({
  remote,
  skeleton = <ListSkeleton />,
  children,
}: RemoteContentProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (remote.status === 'ready') return children(remote.data);
  if (!isOnline) return <OfflineState />;
  return remote.status === 'error' ? <ErrorState error={remote.error} onRetry={remote.retry} /> : skeleton;
}

export interface OfflineBannerProps {
  /** When given, the banner shows only over loaded data. Otherwise `RemoteContent` says that the user is offline. */
  remote?: RemoteData<unknown>;
}

export function OfflineBanner({ remote }: OfflineBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline || (remote && remote.status !== 'ready')) return null;
  return <Notice isBanner tone="warning" icon={WifiOff} message="You're offline" />;
}
