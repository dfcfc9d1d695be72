import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { markAllNotificationsReadContract } from '@fineweight/core/notifications/contracts';
import { createNotificationsQuery } from '@fineweight/core/notifications/queries';
import { useCallable } from '../../services/backend/useCallable';
import { usePagedQuery } from '../../services/backend/useFetchedData';
import { useAppNavigation } from '../../ui/navigation';
import { useSession } from '../auth/session';
import { NotificationsView } from './NotificationsView';
import { unreadNotificationIdsAtom } from './unreadNotifications';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const notifications = usePagedQuery(createNotificationsQuery(useSession().uid));
  const unreadIds = useAtomValue(unreadNotificationIdsAtom);
  const markAllRead = useCallable(markAllNotificationsReadContract);
  const openNotification = useOpenNotification();
  return (
    <NotificationsView
      notifications={notifications}
      unreadIds={unreadIds}
      onOpen={openNotification}
      onMarkAllRead={() => markAllRead({})}
      onOpenSettings={() => navigation.navigate('NotificationSettings')}
    />
  );
}
