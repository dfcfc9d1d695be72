import type { NotificationContent } from '@fineweight/core/notifications/notification';

import { HOUR_MS } from '@fineweight/core/common/time';
import { getNotificationPath } from '@fineweight/core/notifications/notification';
import { getReference } from '../../src/common/firebase';
import { sendNotification } from '../../src/notifications/sendNotification';
import { TEST_LOGINS } from '../testLogins';

/** Newest first. Only the first is unread. */
const SAMPLE_NOTIFICATIONS: NotificationContent[] = [
  {
    id: 'sample-priceAlert',
    category: 'priceAlerts',
    title: 'Silver is above $60.00',
    body: 'Spot reached $60.14 per ozt.',
    link: { route: 'Tabs', params: { screen: 'Markets' } },
  },
  {
    id: 'sample-wishMatch',
    category: 'wishMatches',
    title: 'A match for your wish list',
    body: 'A 10 oz cast silver bar was just listed.',
    link: { route: 'Tabs', params: { screen: 'Marketplace' } },
  },
  {
    id: 'sample-account',
    category: 'account',
    title: 'Your listing is visible again',
    body: 'A moderator reviewed the reports and found nothing wrong.',
    link: { route: 'MyListings' },
  },
];

export async function seedNotifications(): Promise<void> {
  for (const { uid } of [TEST_LOGINS.free, TEST_LOGINS.premium]) {
    for (const [index, notification] of SAMPLE_NOTIFICATIONS.entries()) {
      await sendNotification(uid, notification);
      const reference = getReference(getNotificationPath(uid, notification.id));
      // It is absent when the sample member has turned its category off.
      if (!(await reference.get()).exists) continue;
      await reference.update({ createdAt: Date.now() - (2 + index * 22) * HOUR_MS, isRead: index > 0 });
    }
  }
}
