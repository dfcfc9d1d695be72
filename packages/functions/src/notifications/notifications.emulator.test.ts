import { describe, expect, it } from 'vitest';

import { getNotificationPath } from '@fineweight/core/notifications/notification';
import {
  createNotificationsQuery,
  createUnreadNotificationsQuery,
  UNREAD_NOTIFICATIONS_LIMIT,
} from '@fineweight/core/notifications/queries';
import { createPreferences, getPreferencesPath, NOTIFICATION_CATEGORIES } from '@fineweight/core/settings/preferences';
import { createTestNotification } from '@fineweight/core/test/notificationFixtures';
import { markAllNotificationsRead, markNotificationsRead } from '.';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { runQuery } from '../common/buildQuery';
import { firestore } from '../common/firebase';
import { sendNotification } from './sendNotification';

async function readUnreadIds(uid) {
  return (await runQuery(createUnreadNotificationsQuery(uid))).map(({ id }) => id);
}

async function createUserWithout(categories) {
  const uid = await createTestUser();
  const { notifications } = createPreferences('USD');
  for (const category of categories) notifications[category] = false;
  await firestore.doc(getPreferencesPath(uid)).update({ notifications });
  return uid;
}

describe('sendNotification', () => {
  it('does not make a read notification unread when its id is sent again', async () => {
    const uid = await createTestUser();
    await sendNotification(uid, createTestNotification({ id: 'once' }));
    await invokeAs(uid, markNotificationsRead, { notificationIds: ['once'] });
    await sendNotification(uid, createTestNotification({ id: 'once' }));
    expect(await runQuery(createNotificationsQuery(uid))).toMatchObject([{ id: 'once', isRead: true }]);
  });

  it('skips only the category that is turned off', async () => {
    const uid = await createUserWithout(['messages']);
    await sendNotification(uid, createTestNotification({ id: 'message', category: 'messages' }));
    await sendNotification(uid, createTestNotification({ id: 'alert', category: 'priceAlerts' }));
    expect(await readUnreadIds(uid)).toEqual(['alert']);
  });

  it('delivers an account notification with every toggle off', async () => {
    const uid = await createUserWithout(NOTIFICATION_CATEGORIES);
    await sendNotification(uid, createTestNotification({ id: 'notice', category: 'account' }));
    expect(await readUnreadIds(uid)).toEqual(['notice']);
  });

  it('stores nothing for a deleted user', async () => {
    const uid = await createTestUser({ status: 'deleted' });
    await sendNotification(uid, createTestNotification({ category: 'account' }));
    expect(await readUnreadIds(uid)).toEqual([]);
  });

  it('shortens a long body without splitting a character', async () => {
    const uid = await createTestUser();
    await sendNotification(uid, createTestNotification({ body: '𝔸'.repeat(400) }));
    expect(await runQuery(createNotificationsQuery(uid))).toMatchObject([{ body: `${'𝔸'.repeat(299)}…` }]);
  });
});

describe('markNotificationsRead', () => {
  it("leaves another member's notification unread", async () => {
    const uid = await createTestUser();
    await sendNotification(uid, createTestNotification({ id: 'private' }));
    await invokeAs(await createTestUser(), markNotificationsRead, { notificationIds: ['private'] });
    expect(await readUnreadIds(uid)).toEqual(['private']);
  });

  it('refuses an id that spans path segments', async () => {
    const result = invokeAs(await createTestUser(), markNotificationsRead, { notificationIds: ['a/b/c'] });
    await expect(result).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('markAllNotificationsRead', () => {
  it('marks more than one page', async () => {
    const uid = await createTestUser();
    const batch = firestore.batch();
    for (let index = 0; index <= UNREAD_NOTIFICATIONS_LIMIT; index += 1) {
      const notification = createTestNotification();
      batch.set(firestore.doc(getNotificationPath(uid, notification.id)), notification);
    }
    await batch.commit();
    await invokeAs(uid, markAllNotificationsRead, {});
    expect(await readUnreadIds(uid)).toEqual([]);
  });
});
