import type { NotificationRecord } from '@fineweight/core/notifications/notification';

import { useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';
import { z } from 'zod';

import { isMuted, planDelivery } from '@fineweight/core/notifications/delivery';
import { getNotificationsPath } from '@fineweight/core/notifications/notification';
import { createUnreadNotificationsQuery } from '@fineweight/core/notifications/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useRefetch } from '../../services/backend/useFetchedData';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useServices } from '../../services/services';
import { createStoredAtom, signedInUidAtom } from '../../services/state/storedAtom';
import { useIsAppActive } from '../../ui/useIsAppActive';
import { useSession } from '../auth/session';
import { unreadNotificationIdsAtom } from './unreadNotifications';
import { mutedLinkKeyAtom } from './useMutedLink';
import { useMarkAsRead, useOpenNotification } from './useOpenNotification';
import { isPushPermittedAtom } from './useRequestPushPermission';

/** The unread notifications that this device has already seen, so that a restart does not display them again. */
const handledIdsAtom = createStoredAtom({
  key: 'handledNotificationIds.v1',
  scope: 'user',
  schema: z.array(z.string()),
  defaultValue: [],
});

function useDelivery(unreadNotifications: NotificationRecord[] | undefined, mutedLinkKey: string | null): void {
  const { uid } = useSession();
  const { push } = useServices();
  const store = useStore();
  const refetch = useRefetch();

  useEffect(() => {
    if (!unreadNotifications) return;
    const handledIds = store.get(handledIdsAtom);
    const { notificationsToDisplay, idsToDismiss } = planDelivery(unreadNotifications, handledIds, mutedLinkKey);
    const unreadIds = unreadNotifications.map(({ id }) => id);
    const unmutedIds = unreadNotifications.filter((record) => !isMuted(record, mutedLinkKey)).map(({ id }) => id);

    store.set(unreadNotificationIdsAtom, unmutedIds);
    if (unreadIds.some((id) => !handledIds.includes(id))) refetch(getNotificationsPath(uid));
    // The list and the in-app badges do not depend on the notification center, so its failures are ignored.
    void Promise.allSettled([
      store.set(handledIdsAtom, unreadIds),
      push.dismissNotifications(idsToDismiss),
      push.setBadgeCount(unmutedIds.length),
      ...notificationsToDisplay.map((notification) => push.sendNotification(notification)),
    ]);
  }, [mutedLinkKey, push, refetch, store, uid, unreadNotifications]);
}

/** Follows the unread notifications, displays new ones, and opens the screen of a pressed one. */
export function NotificationSync(): null {
  const { uid } = useSession();
  const { push } = useServices();
  const store = useStore();
  const isAppActive = useIsAppActive();
  const setIsPushPermitted = useSetAtom(isPushPermittedAtom);
  const focusedLinkKey = useAtomValue(mutedLinkKeyAtom);
  const mutedLinkKey = isAppActive ? focusedLinkKey : null;
  const unreadNotifications = getReadyData(useLiveQuery(createUnreadNotificationsQuery(uid)));
  const markAsRead = useMarkAsRead();
  const openNotification = useOpenNotification();

  useDelivery(unreadNotifications, mutedLinkKey);

  useEffect(() => {
    const mutedIds = unreadNotifications?.filter((record) => isMuted(record, mutedLinkKey)).map(({ id }) => id) ?? [];
    if (mutedIds.length > 0) markAsRead(mutedIds);
  }, [markAsRead, mutedLinkKey, unreadNotifications]);

  useEffect(() => push.subscribeToPresses(openNotification), [openNotification, push]);

  useEffect(() => {
    if (isAppActive) void push.hasPermission().then(setIsPushPermitted);
  }, [isAppActive, push, setIsPushPermitted]);

  useEffect(
    () => () => {
      store.set(unreadNotificationIdsAtom, []);
      // Android also unmounts the app when it destroys the activity, and reminders must survive that.
      if (store.get(signedInUidAtom) !== uid) void push.unregisterDevice();
    },
    [push, store, uid],
  );

  return null;
}
