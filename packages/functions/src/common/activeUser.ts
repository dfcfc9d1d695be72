import type { User } from '@fineweight/core/auth/user';
import type { Transaction } from 'firebase-admin/firestore';

import { getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { readDocument } from './firebase';

/**
 * Reads the user and refuses a missing, suspended or deleted account. Inside a transaction the read also locks
 * the user document, which serializes that user's limit checks.
 */
export async function readActiveUser(uid: string, transaction?: Transaction): Promise<User> {
  const user = await readDocument(getUserPath(uid), transaction);
  if (!user) throw new AppError('onboardingRequired', `No user document exists for uid ${uid}.`);
  if (user.status === 'suspended') throw new AppError('accountSuspended', `User ${uid} is suspended.`);
  if (user.status === 'deleted') throw new AppError('accountDeleted', `User ${uid} is deleted.`);
  return user;
}
