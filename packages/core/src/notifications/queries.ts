import type { QuerySpec } from '../common/query';
import type { NotificationRecord } from './notification';

import { getNotificationsPath } from './notification';

/** Badges display "99+" at this count. */
export const UNREAD_NOTIFICATIONS_LIMIT = 100;

const NOTIFICATIONS_PAGE_SIZE = 30;

export function createNotificationsQuery(uid: string): QuerySpec<NotificationRecord> {
  return { path: getNotificationsPath(uid), orderBy: [['createdAt', 'desc']], limit: NOTIFICATIONS_PAGE_SIZE };
}

export function createUnreadNotificationsQuery(uid: string): QuerySpec<NotificationRecord> {
  return { ...createNotificationsQuery(uid), filters: [['isRead', '==', false]], limit: UNREAD_NOTIFICATIONS_LIMIT };
}
