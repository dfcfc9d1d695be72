import type { Conversation } from '@fineweight/core/messages/conversation';

import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getCounterpartId } from '@fineweight/core/messages/conversation';
import { getReadyData } from '../../services/backend/remoteData';
import { useFetchedDocument } from '../../services/backend/useFetchedData';
import { useSession } from '../auth/session';
import { DELETED_USER_NAME, useMember } from '../auth/useMember';

/** Stands in for the name while the profile is loading or cannot be read. */
const UNKNOWN_NAME = 'Member';

/** The other side of a conversation, a quote or a block. */
export interface Counterpart {
  uid: string;
  name: string;
  avatarUrl: string | null;
  isVerifiedDealer: boolean;
  isDeleted: boolean;
  isLoading: boolean;
}

/** With `prefersBusinessName`, a verified dealer has the name that the directory shows. */
export function useCounterpart(uid: string, { prefersBusinessName = false } = {}): Counterpart {
  const remoteMember = useMember(uid);
  const dealer = getReadyData(useFetchedDocument(prefersBusinessName ? getDealerPath(uid) : null));
  const member = getReadyData(remoteMember);
  const isDeleted = member === null;
  return {
    uid,
    name: isDeleted ? DELETED_USER_NAME : (dealer?.businessName ?? member?.displayName ?? UNKNOWN_NAME),
    avatarUrl: member?.avatarUrl ?? null,
    isVerifiedDealer: member?.isVerifiedDealer ?? false,
    isDeleted,
    isLoading: remoteMember.status === 'loading',
  };
}

export function useConversationCounterpart(conversation: Conversation): Counterpart {
  const { uid } = useSession();
  const isQuoteRequester = conversation.quoteId !== null && conversation.participantIds[0] === uid;
  return useCounterpart(getCounterpartId(conversation, uid), { prefersBusinessName: isQuoteRequester });
}
