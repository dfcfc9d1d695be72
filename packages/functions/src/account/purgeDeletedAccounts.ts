import type { EpochMs } from '@fineweight/core/common/time';

import { createDuePurgesQuery } from '@fineweight/core/account/queries';
import { getDeletedUserPath } from '@fineweight/core/auth/user';
import { HOUR_MS } from '@fineweight/core/common/time';
import { runQuery } from '../common/buildQuery';
import { firestore } from '../common/firebase';
import { purgeAccount } from './purgeAccount';

/**
 * The time between attempts for one user. It exceeds every function's timeout, so an attempt this long after the
 * request also removes what a call that was in flight during the request wrote afterwards.
 */
export const PURGE_INTERVAL_MS = HOUR_MS;

/** Purges every account that is due at `now`. One account's failure does not stop the others. */
export async function purgeDeletedAccounts(now: EpochMs): Promise<void> {
  const errors: unknown[] = [];
  for (;;) {
    const [deletedUser] = await runQuery(createDuePurgesQuery(now));
    if (!deletedUser) break;
    const reference = firestore.doc(getDeletedUserPath(deletedUser.id));
    // Scheduling the next attempt first covers a timeout or crash during this one.
    await reference.update({ purgeAt: now + PURGE_INTERVAL_MS });
    try {
      await purgeAccount(deletedUser.id);
      if (now - deletedUser.requestedAt >= PURGE_INTERVAL_MS) await reference.update({ purgeAt: null });
    } catch (error) {
      errors.push(new Error(`The purge of user ${deletedUser.id} failed.`, { cause: error }));
    }
  }
  if (errors.length > 0)
    throw new AggregateError(errors, `${errors.length} account purges failed and will be retried.`);
}
