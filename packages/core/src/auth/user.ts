import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { Plan } from '../membership/plans';

export type Role = 'member' | 'dealer' | 'admin';
export type UserStatus = 'active' | 'suspended' | 'deleted';

/** The private account record. Only the server writes it. */
export interface User {
  /** A UUID, which the stores require as the purchase's account token. Document paths use `authSubject`. */
  id: string;
  /** The Firebase uid. */
  authSubject: string;
  role: Role;
  status: UserStatus;
  /** Read it through `getEffectivePlan`, which accounts for `planRenewsAt`. */
  plan: Plan;
  planRenewsAt: EpochMs | null;
  aiUsedThisMonth: number;
  aiPeriodStart: EpochMs;
  holdingCount: number;
  /** The revision of the most recently written holding. */
  holdingRevision: number;
  createdAt: EpochMs;
}

export function getUserPath(uid: string): DocumentPath<User> {
  return `users/${uid}`;
}

/** The marker that outlives a deleted account, so that its unexpired token stays refused. */
export function getDeletedUserPath(uid: string): string {
  return `deletedUsers/${uid}`;
}
