import type { ReactNode } from 'react';

import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { getCounterpartId, getUnreadCount } from '@fineweight/core/messages/conversation';
import { createBlockedUsersQuery, createUnreadConversationsQuery } from '@fineweight/core/messages/queries';
import { getReadyData } from '../../services/backend/remoteData';
import { useLiveQuery } from '../../services/backend/useLiveData';
import { useSession } from '../auth/session';
import { blockedUidsAtom, useBlockedUids } from './blockedMembers';
import { unreadCountsAtom } from './unreadCounts';

/** Keeps the block list and the unread counts current for the whole session. */
export function MessageSync(): ReactNode {
  const { uid } = useSession();
  const blockedUids = useBlockedUids();
  const setBlockedUids = useSetAtom(blockedUidsAtom);
  const setUnreadCounts = useSetAtom(unreadCountsAtom);
  const blockedUsers = getReadyData(useLiveQuery(createBlockedUsersQuery(uid)));
  const unreadConversations = getReadyData(useLiveQuery(createUnreadConversationsQuery(uid)));

  useEffect(() => {
    if (blockedUsers) void setBlockedUids(blockedUsers.map(({ id }) => id));
  }, [blockedUsers, setBlockedUids]);

  useEffect(() => {
    if (!unreadConversations) return;
    const entries = unreadConversations
      .filter((conversation) => !blockedUids.has(getCounterpartId(conversation, uid)))
      .map((conversation) => [conversation.id, getUnreadCount(conversation, uid)] as const);
    void setUnreadCounts(Object.fromEntries(entries));
  }, [blockedUids, setUnreadCounts, uid, unreadConversations]);

  return null;
}
