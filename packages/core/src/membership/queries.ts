import type { User } from '../auth/user';
import type { QuerySpec } from '../common/query';
import type { EpochMs } from '../common/time';
import type { SubscriptionReceipt } from './subscriptionReceipt';

import { SUBSCRIPTION_RECEIPTS_PATH } from './subscriptionReceipt';

const LAPSED_USERS_PAGE_SIZE = 200;

/** A user's receipts, the latest expiry first. */
export function createSubscriptionReceiptsQuery(uid: string, limit: number): QuerySpec<SubscriptionReceipt> {
  return { path: SUBSCRIPTION_RECEIPTS_PATH, filters: [['uid', '==', uid]], orderBy: [['expiresAt', 'desc']], limit };
}

export function createUserByAccountTokenQuery(accountToken: string): QuerySpec<User> {
  return { path: 'users', filters: [['id', '==', accountToken]], limit: 1 };
}

/** Users whose stored plan is still Premium after its renewal time. */
export function createLapsedUsersQuery(now: EpochMs): QuerySpec<User> {
  return {
    path: 'users',
    filters: [
      ['plan', '==', 'premium'],
      ['planRenewsAt', '<=', now],
    ],
    orderBy: [['planRenewsAt', 'asc']],
    limit: LAPSED_USERS_PAGE_SIZE,
  };
}
