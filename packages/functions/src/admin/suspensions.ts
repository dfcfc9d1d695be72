import type { ReportReason } from '@fineweight/core/admin/report';
import type { User } from '@fineweight/core/auth/user';
import type { Transaction } from 'firebase-admin/firestore';

import { liftSuspensionContract } from '@fineweight/core/admin/contracts';
import { getSuspensionPath } from '@fineweight/core/admin/moderation';
import { getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { createDealer } from '@fineweight/core/dealers/dealerDirectory';
import { defineAdminCallable } from '../common/callable';
import { getReference, readDocument } from '../common/firebase';
import { runModerationAction } from './moderationActions';

/** Affects only an active user. `user` must have been read in `transaction`. */
export function suspendUser(transaction: Transaction, user: User, reason: ReportReason): void {
  const uid = user.authSubject;
  if (user.role === 'admin') throw new AppError('forbidden', `User ${uid} is an admin and cannot be suspended.`);
  if (user.status !== 'active') return;
  transaction.update(getReference(getUserPath(uid)), { status: 'suspended' });
  transaction.set(getReference(getSuspensionPath(uid)), { id: uid, reason, createdAt: Date.now() });
  transaction.delete(getReference(getDealerPath(uid)));
}

export const liftSuspension = defineAdminCallable(liftSuspensionContract, (admin, { actionId, uid }) =>
  runModerationAction(actionId, admin.uid, async (transaction) => {
    const user = await readDocument(getUserPath(uid), transaction);
    if (user?.status !== 'suspended') throw new AppError('conflict', `User ${uid} is not suspended.`);
    const application = await readDocument(getDealerApplicationPath(uid), transaction);

    transaction.update(getReference(getUserPath(uid)), { status: 'active' });
    transaction.delete(getReference(getSuspensionPath(uid)));
    if (application?.status === 'verified') {
      const verifiedAt = application.review?.reviewedAt ?? application.submittedAt;
      transaction.set(getReference(getDealerPath(uid)), createDealer(uid, application, verifiedAt));
    }
    return { type: 'liftSuspension', ownerId: uid, targetType: 'user', targetId: uid, reason: null };
  }),
);
