import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { UNREAD_NOTIFICATIONS_LIMIT } from './queries';

/** Senders compose the id, so it can hold any character that keeps it to one path segment. */
const notificationIdSchema = z.string().regex(/^[A-Za-z0-9][^/]{0,299}$/);

const markReadSchema = z.object({ notificationIds: z.array(notificationIdSchema).max(UNREAD_NOTIFICATIONS_LIMIT) });

export const markNotificationsReadContract: CallableContract<typeof markReadSchema, null> = {
  name: 'markNotificationsRead',
  requestSchema: markReadSchema,
};

const markAllReadSchema = z.strictObject({});

export const markAllNotificationsReadContract: CallableContract<typeof markAllReadSchema, null> = {
  name: 'markAllNotificationsRead',
  requestSchema: markAllReadSchema,
};
