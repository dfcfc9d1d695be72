import type { QuerySpec } from '../common/query';
import type { EpochMs } from '../common/time';
import type { Conversation } from '../messages/conversation';
import type { DeletedUser } from './deletedUser';

import { MODERATION_ACTIONS_PATH } from '../admin/moderation';
import { REPORT_CASES_PATH, REPORTS_PATH } from '../admin/report';
import { DOCUMENT_ID_FIELD } from '../common/query';
import { POSTS_PATH } from '../community/post';
import { SUBSCRIPTION_RECEIPTS_PATH } from '../membership/subscriptionReceipt';
import { CONVERSATIONS_PATH } from '../messages/conversation';
import { DELETED_USERS_PATH } from './deletedUser';

const PURGE_PAGE_SIZE = 100;

interface UidField extends Pick<QuerySpec<unknown>, 'path' | 'isCollectionGroup'> {
  field: string;
}

/** The fields through which the purge finds a user's documents outside `users/{uid}`. */
export const UID_FIELDS = {
  postAuthor: { path: POSTS_PATH, field: 'authorId' },
  commentAuthor: { path: 'comments', isCollectionGroup: true, field: 'authorId' },
  likeUser: { path: 'likes', isCollectionGroup: true, field: 'userId' },
  notificationSender: { path: 'notifications', isCollectionGroup: true, field: 'senderUid' },
  receiptOwner: { path: SUBSCRIPTION_RECEIPTS_PATH, field: 'uid' },
  reporter: { path: REPORTS_PATH, field: 'reporterId' },
  reportOwner: { path: REPORTS_PATH, field: 'ownerId' },
  reportCaseOwner: { path: REPORT_CASES_PATH, field: 'ownerId' },
  moderationOwner: { path: MODERATION_ACTIONS_PATH, field: 'ownerId' },
} satisfies Record<string, UidField>;

export type UidFieldName = keyof typeof UID_FIELDS;

export function createUidFieldQuery(uidFieldName: UidFieldName, uid: string): QuerySpec<unknown> {
  const { field, ...source } = UID_FIELDS[uidFieldName];
  return { ...source, filters: [[field, '==', uid]], limit: PURGE_PAGE_SIZE };
}

/** Includes conversations without a message. */
export function createAllConversationsQuery(uid: string, afterId: string | undefined): QuerySpec<Conversation> {
  return {
    path: CONVERSATIONS_PATH,
    filters: [['participantIds', 'array-contains', uid]],
    orderBy: [[DOCUMENT_ID_FIELD, 'asc']],
    startAfter: afterId === undefined ? undefined : [afterId],
    limit: PURGE_PAGE_SIZE,
  };
}

export function createDuePurgesQuery(now: EpochMs): QuerySpec<DeletedUser> {
  return { path: DELETED_USERS_PATH, filters: [['purgeAt', '<=', now]], orderBy: [['purgeAt', 'asc']], limit: 1 };
}
