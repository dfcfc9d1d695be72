import type { NotificationRecord } from '@fineweight/core/notifications/notification';

import {
  markAllNotificationsReadContract,
  markNotificationsReadContract,
} from '@fineweight/core/notifications/contracts';
import { getNotificationPath } from '@fineweight/core/notifications/notification';
import { createUnreadNotificationsQuery } from '@fineweight/core/notifications/queries';
import { runQuery } from '../common/buildQuery';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocuments } from '../common/firebase';

async function markAsRead(uid: string, notifications: NotificationRecord[]): Promise<void> {
  const batch = firestore.batch();
  for (const { id } of notifications) batch.update(getReference(getNotificationPath(uid, id)), { isRead: true });
  await batch.commit();
}

export const markNotificationsRead = defineCallable(
  markNotificationsReadContract,
  async ({ uid }, { notificationIds }) => {
    await markAsRead(uid, await readDocuments(notificationIds.map((id) => getNotificationPath(uid, id))));
    return null;
  },
);

export const markAllNotificationsRead = defineCallable(markAllNotificationsReadContract, async ({ uid }) => {
  const query = createUnreadNotificationsQuery(uid);
  let notifications;
  do {
    notifications = await runQuery(query);
    await markAsRead(uid, notifications);
  } while (notifications.length === query.limit);
  return null;
});
