import type { NotificationContent, NotificationRecord } from '@fineweight/core/notifications/notification';

import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { getUserPath } from '@fineweight/core/auth/user';
import { DAY_MS } from '@fineweight/core/common/time';
import { getNotificationPath } from '@fineweight/core/notifications/notification';
import { getPreferencesPath } from '@fineweight/core/settings/preferences';
import { firestore, readDocument } from '../common/firebase';
import { truncateText } from '../common/truncateText';

const RETENTION_MS = 60 * DAY_MS;
const MAX_TITLE_LENGTH = 120;
const MAX_BODY_LENGTH = 300;

export interface OutgoingNotification extends NotificationContent {
  /** The user whom `title` or `body` names or quotes. Deleting that account deletes the notification. */
  senderUid?: string | null;
}

async function acceptsCategory(uid: string, category: NotificationContent['category']): Promise<boolean> {
  const [user, preferences] = await Promise.all([
    readDocument(getUserPath(uid)),
    readDocument(getPreferencesPath(uid)),
  ]);
  if (!user || user.status === 'deleted') return false;
  return category === 'account' || preferences?.notifications[category] === true;
}

/**
 * Stores a notification for the user's devices to display. It does nothing when the category is turned off, the
 * account is deleted, or `id` was already sent. Call it after the transaction that caused it has committed.
 */
export async function sendNotification(
  uid: string,
  { id, category, title, body, link, senderUid = null }: OutgoingNotification,
): Promise<void> {
  if (!(await acceptsCategory(uid, category))) return;
  const record: NotificationRecord = {
    id,
    category,
    title: truncateText(title, MAX_TITLE_LENGTH),
    body: truncateText(body, MAX_BODY_LENGTH),
    link: link && { route: link.route, params: link.params ?? {} },
    senderUid,
    isRead: false,
    createdAt: Date.now(),
  };
  const expireAt = Timestamp.fromMillis(record.createdAt + RETENTION_MS);
  try {
    await firestore.doc(getNotificationPath(uid, id)).create({ ...record, expireAt });
  } catch (error) {
    if ((error as { code?: GrpcStatus }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}
