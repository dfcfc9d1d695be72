import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { NotificationCategory } from '../settings/preferences';

import { z } from 'zod';

export const notificationLinkSchema = z.object({
  route: z.string(),
  params: z.record(z.string(), z.string()).optional(),
});

/** The screen that a tap opens: a route name and its parameters. */
export type NotificationLink = z.infer<typeof notificationLinkSchema>;

export interface NotificationContent {
  /** Derived from the cause, such as a message id, so that sending twice stores one notification. */
  id: string;
  /** `account` has no toggle and is always delivered. */
  category: NotificationCategory | 'account';
  title: string;
  body: string;
  link: NotificationLink | null;
}

export interface NotificationRecord extends NotificationContent {
  /** The user whom `title` or `body` names or quotes. */
  senderUid: string | null;
  isRead: boolean;
  createdAt: EpochMs;
}

export function getNotificationsPath(uid: string): string {
  return `users/${uid}/notifications`;
}

export function getNotificationPath(uid: string, notificationId: string): DocumentPath<NotificationRecord> {
  return `${getNotificationsPath(uid)}/${notificationId}`;
}

/** Two links have the same key when they open the same screen. The order of `params` is irrelevant. */
export function getLinkKey({ route, params = {} }: { route: string; params?: object }): string {
  return JSON.stringify([route, Object.entries(params).sort(([a], [b]) => a.localeCompare(b))]);
}

export const CATEGORY_LABELS: Record<NotificationContent['category'], string> = {
  messages: 'Messages and offers',
  priceAlerts: 'Price alerts',
  wishMatches: 'Wish list matches',
  community: 'Comments on your posts',
  eventReminders: 'Coin show reminders',
  account: 'Your account',
};
