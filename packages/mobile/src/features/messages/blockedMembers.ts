import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { z } from 'zod';

import { getBlockedUserPath } from '@fineweight/core/messages/blockedUser';
import { useOwnDocuments } from '../../services/backend/useOwnDocuments';
import { createStoredAtom } from '../../services/state/storedAtom';
import { usePrompts } from '../../ui/prompts';
import { showToast } from '../../ui/toast';
import { useSession } from '../auth/session';

/** Newest first. It is stored, so that blocked content is hidden before the first snapshot arrives. */
export const blockedUidsAtom = createStoredAtom<string[]>({
  key: 'blockedUids.v1',
  scope: 'user',
  schema: z.array(z.string()),
  defaultValue: [],
});

export function useBlockedUids(): ReadonlySet<string> {
  const blockedUids = useAtomValue(blockedUidsAtom);
  return useMemo(() => new Set(blockedUids), [blockedUids]);
}

/** Returns a function that asks for confirmation, blocks the user and resolves to whether it did. */
export function useBlockMember(): (blockedUid: string, displayName?: string) => Promise<boolean> {
  const { uid } = useSession();
  const { confirmAction } = usePrompts();
  const { saveDocument } = useOwnDocuments();

  return async (blockedUid, displayName = 'this member') => {
    const isConfirmed = await confirmAction({
      title: `Block ${displayName}?`,
      message: "They can't message you, and you won't see their listings or posts. We won't tell them.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await saveDocument(getBlockedUserPath(uid, blockedUid), { id: blockedUid, createdAt: Date.now() });
    showToast(`Blocked ${displayName}`);
    return true;
  };
}

export function useUnblockMember(): (blockedUid: string) => Promise<void> {
  const { uid } = useSession();
  const { deleteDocument } = useOwnDocuments();

  return async (blockedUid) => {
    await deleteDocument(getBlockedUserPath(uid, blockedUid));
    showToast('Unblocked');
  };
}
