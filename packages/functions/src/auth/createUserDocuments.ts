import type { Onboarding } from '@fineweight/core/auth/contracts';

import { getProfilePath, getReputationPath } from '@fineweight/core/auth/profile';
import { getDeletedUserPath, getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { createPreferences, getPreferencesPath } from '@fineweight/core/settings/preferences';
import { firestore, getReference, readDocument } from '../common/firebase';

/** Creates the documents of a new account. A repeated call changes nothing. */
export async function createUserDocuments(uid: string, { displayName, currency }: Onboarding): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    if (await readDocument(getDeletedUserPath(uid), transaction)) {
      throw new AppError('accountDeleted', `User ${uid} is deleted and cannot be recreated.`);
    }
    if (await readDocument(getUserPath(uid), transaction)) return;

    const now = Date.now();
    transaction.create(getReference(getUserPath(uid)), {
      id: createId(),
      authSubject: uid,
      role: 'member',
      status: 'active',
      plan: 'free',
      planRenewsAt: null,
      aiUsedThisMonth: 0,
      aiPeriodStart: now,
      holdingCount: 0,
      holdingRevision: 0,
      createdAt: now,
    });
    transaction.set(getReference(getPreferencesPath(uid)), createPreferences(currency));
    transaction.set(getReference(getProfilePath(uid)), { displayName, avatarUrl: null });
    transaction.set(getReference(getReputationPath(uid)), { joinedAt: now, dealCount: 0, isVerifiedDealer: false });
  });
}
