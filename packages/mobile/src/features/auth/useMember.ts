import type { Profile, Reputation } from '@fineweight/core/auth/profile';
import type { RemoteData } from '../../services/backend/remoteData';

import { getProfilePath, getReputationPath } from '@fineweight/core/auth/profile';
import { useFetchedDocument } from '../../services/backend/useFetchedData';

export const DELETED_USER_NAME = 'Deleted user';

/** Another user's public fields. */
export interface Member extends Profile, Reputation {
  uid: string;
}

/** The data is null for a deleted user. It costs two reads, which all callers with that uid share. */
export function useMember(uid: string | null): RemoteData<Member | null> {
  const profile = useFetchedDocument(uid ? getProfilePath(uid) : null);
  const reputation = useFetchedDocument(uid ? getReputationPath(uid) : null);
  if (profile.status !== 'ready') return profile;
  if (reputation.status !== 'ready') return reputation;
  return {
    status: 'ready',
    data: uid && profile.data && reputation.data ? { uid, ...profile.data, ...reputation.data } : null,
  };
}

/** The name to display. It is empty while the user loads. */
export function getMemberName(member: RemoteData<Member | null>): string {
  if (member.status === 'ready') return member.data?.displayName ?? DELETED_USER_NAME;
  return member.status === 'error' ? 'Member' : '';
}
