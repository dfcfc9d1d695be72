import type { QuerySpec } from '../common/query';
import type { BlockedUser } from './blockedUser';
import type { Conversation } from './conversation';
import type { Message } from './message';
import type { SavedReply } from './savedReply';

import { getBlockedUsersPath } from './blockedUser';
import { CONVERSATIONS_PATH } from './conversation';
import { getMessagesPath } from './message';
import { getSavedRepliesPath, MAX_SAVED_REPLIES } from './savedReply';

export const MESSAGE_PAGE_SIZE = 30;

const CONVERSATION_PAGE_SIZE = 25;

/** The badge shows "99+" from 100 on, so further conversations cannot change it. */
const MAX_UNREAD_CONVERSATIONS = 100;

const MAX_BLOCKED_USERS = 1000;

export function createConversationsQuery(uid: string): QuerySpec<Conversation> {
  return {
    path: CONVERSATIONS_PATH,
    filters: [
      ['participantIds', 'array-contains', uid],
      ['lastMessageAt', '>', 0],
    ],
    orderBy: [['lastMessageAt', 'desc']],
    limit: CONVERSATION_PAGE_SIZE,
  };
}

export function createUnreadConversationsQuery(uid: string): QuerySpec<Conversation> {
  return {
    path: CONVERSATIONS_PATH,
    filters: [['unreadUids', 'array-contains', uid]],
    orderBy: [['lastMessageAt', 'desc']],
    limit: MAX_UNREAD_CONVERSATIONS,
  };
}

/** Returns the conversation in which an offer on the listing was accepted, if there is one. */
export function createListingDealQuery(sellerId: string, listingId: string): QuerySpec<Conversation> {
  return {
    path: CONVERSATIONS_PATH,
    filters: [
      ['participantIds', 'array-contains', sellerId],
      ['listingId', '==', listingId],
      ['offer.status', 'in', ['accepted', 'completed']],
    ],
    orderBy: [['lastMessageAt', 'desc']],
    limit: 1,
  };
}

export function createMessagesQuery(conversationId: string): QuerySpec<Message> {
  return { path: getMessagesPath(conversationId), orderBy: [['sequence', 'desc']], limit: MESSAGE_PAGE_SIZE };
}

export function createBlockedUsersQuery(uid: string): QuerySpec<BlockedUser> {
  return { path: getBlockedUsersPath(uid), orderBy: [['createdAt', 'desc']], limit: MAX_BLOCKED_USERS };
}

export function createSavedRepliesQuery(uid: string): QuerySpec<SavedReply> {
  return { path: getSavedRepliesPath(uid), orderBy: [['createdAt', 'asc']], limit: MAX_SAVED_REPLIES };
}
