import type { NotificationLink } from '@fineweight/core/notifications/notification';
import type { PressedNotification } from '../../services/push/push';

import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useCallback } from 'react';

import { markNotificationsReadContract } from '@fineweight/core/notifications/contracts';
import { getLinkKey } from '@fineweight/core/notifications/notification';
import { useCallable } from '../../services/backend/useCallable';

const LIST_LINK: NotificationLink = { route: 'Notifications' };

/** Returns a stable function that marks notifications as read. After a failure they stay unread. */
export function useMarkAsRead(): (notificationIds: string[]) => void {
  const markNotificationsRead = useCallable(markNotificationsReadContract);
  return useCallback(
    (notificationIds) => void markNotificationsRead({ notificationIds }).catch(() => null),
    [markNotificationsRead],
  );
}

/** Returns a stable function that marks a notification as read and opens its screen. */
export function useOpenNotification(): (notification: PressedNotification) => void {
  const navigation = use(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  const markAsRead = useMarkAsRead();

  return useCallback(
    ({ id, link }) => {
      markAsRead([id]);
      const state = navigation?.getRootState();
      // A newer server can link to a route that this version of the app lacks.
      const { route, params = {} } = link && state?.routeNames.includes(link.route) ? link : LIST_LINK;
      const topRoute = state?.routes.at(-1);
      const isOpen =
        topRoute && getLinkKey({ route: topRoute.name, params: topRoute.params }) === getLinkKey({ route, params });
      if (route === 'Tabs') {
        navigation?.dispatch(StackActions.popTo(route, params));
      } else if (isOpen) {
        // The screen loaded its data before the change that the notification announces.
        void queryClient.invalidateQueries();
      } else {
        navigation?.dispatch(StackActions.push(route, params));
      }
    },
    [markAsRead, navigation, queryClient],
  );
}
