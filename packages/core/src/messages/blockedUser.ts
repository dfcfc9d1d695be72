import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

/** Written by the user who blocks. `id` is the uid of the blocked user. */
export interface BlockedUser {
  id: string;
  createdAt: EpochMs;
}

export function getBlockedUsersPath(uid: string): string {
  return `users/${uid}/blockedUsers`;
}

export function getBlockedUserPath(uid: string, blockedUid: string): DocumentPath<BlockedUser> {
  return `${getBlockedUsersPath(uid)}/${blockedUid}`;
}
