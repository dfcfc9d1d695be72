import type { EpochMs } from '../common/time';

export const DELETED_USERS_PATH = 'deletedUsers';

/** The document at `getDeletedUserPath`. It outlives the account and tracks the purge of its data. */
export interface DeletedUser {
  /** The uid. */
  id: string;
  requestedAt: EpochMs;
  /** When the job next runs the purge. Null once the purge is complete. */
  purgeAt: EpochMs | null;
}
