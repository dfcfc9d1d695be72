import type { NotificationRecord } from './notification';

import { getLinkKey } from './notification';

/** Opening the app after a long absence displays only the newest few. The rest are in the list. */
export const MAX_DISPLAYED_AT_ONCE = 3;

export interface DeliveryPlan {
  /** Oldest first, so that the newest ends on top. */
  notificationsToDisplay: NotificationRecord[];
  /** Read since they were handled, on this device or another. */
  idsToDismiss: string[];
}

export function isMuted({ link }: NotificationRecord, mutedLinkKey: string | null): boolean {
  return link !== null && getLinkKey(link) === mutedLinkKey;
}

/**
 * Compares the unread notifications, newest first, with the ids that this device has already handled. Ids are
 * compared instead of times because notifications can commit out of `createdAt` order.
 */
export function planDelivery(
  unreadNotifications: NotificationRecord[],
  handledIds: string[],
  mutedLinkKey: string | null,
): DeliveryPlan {
  const unreadIds = new Set(unreadNotifications.map(({ id }) => id));
  return {
    notificationsToDisplay: unreadNotifications
      .filter((notification) => !handledIds.includes(notification.id) && !isMuted(notification, mutedLinkKey))
      .slice(0, MAX_DISPLAYED_AT_ONCE)
      .reverse(),
    idsToDismiss: handledIds.filter((id) => !unreadIds.has(id)),
  };
}
