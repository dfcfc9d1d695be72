import type { User } from '@fineweight/core/auth/user';
import type { SubmissionReference } from '@fineweight/core/dealers/contracts';
import type { DealerStatus } from '@fineweight/core/dealers/dealerApplication';
import type { Transaction } from 'firebase-admin/firestore';
import type { RateLimit } from '../common/rateLimit';

import { getReputationPath } from '@fineweight/core/auth/profile';
import { getUserPath } from '@fineweight/core/auth/user';
import { AppError } from '@fineweight/core/common/appError';
import { DAY_MS } from '@fineweight/core/common/time';
import {
  applyAsDealerContract,
  approveDealerContract,
  rejectDealerContract,
  revokeDealerContract,
} from '@fineweight/core/dealers/contracts';
import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { canReapply, getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { createDealer } from '@fineweight/core/dealers/dealerDirectory';
import { defineAdminCallable, defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { consumeRateLimit } from '../common/rateLimit';
import { sendNotification } from '../notifications/sendNotification';

const APPLICATION_RATE_LIMIT: RateLimit = { name: 'dealerApplications', maxCount: 10, windowMs: DAY_MS };

type Outcome = Exclude<DealerStatus, 'pending'>;

const OUTCOMES: Record<Outcome, { requiredStatus: DealerStatus; title: string }> = {
  verified: { requiredStatus: 'pending', title: "You're a verified dealer" },
  rejected: { requiredStatus: 'pending', title: "Your dealer application wasn't approved" },
  revoked: { requiredStatus: 'verified', title: 'Your dealer verification was revoked' },
};

export const applyAsDealer = defineCallable(applyAsDealerContract, async ({ uid }, submission) => {
  await consumeRateLimit(uid, APPLICATION_RATE_LIMIT);
  const path = getDealerApplicationPath(uid);
  await firestore.runTransaction(async (transaction) => {
    const application = await readDocument(path, transaction);
    if (application?.submissionId === submission.submissionId) return;
    if (application && !canReapply(application)) {
      throw new AppError('conflict', `The application of user ${uid} has status ${application.status}.`);
    }
    transaction.set(getReference(path), {
      ...submission,
      id: uid,
      status: 'pending',
      review: null,
      submittedAt: Date.now(),
    });
  });
  return null;
});

/** An admin keeps the admin role. The badge and the directory entry do not depend on the role. */
function writeRoleAndBadge(transaction: Transaction, { authSubject, role }: User, isVerifiedDealer: boolean): void {
  transaction.update(getReference(getReputationPath(authSubject)), { isVerifiedDealer });
  if (role === 'admin') return;
  transaction.update(getReference(getUserPath(authSubject)), { role: isVerifiedDealer ? 'dealer' : 'member' });
}

async function reviewApplication(
  reviewerId: string,
  { dealerId, submissionId }: SubmissionReference,
  outcome: Outcome,
  reason: string | null,
): Promise<null> {
  const { requiredStatus, title } = OUTCOMES[outcome];
  const applicationPath = getDealerApplicationPath(dealerId);

  const review = await firestore.runTransaction(async (transaction) => {
    const application = await readDocument(applicationPath, transaction);
    const applicant = await readDocument(getUserPath(dealerId), transaction);
    if (!application || !applicant || applicant.status === 'deleted') {
      throw new AppError('notFound', `User ${dealerId} has no dealer application.`);
    }
    const isSameSubmission = application.submissionId === submissionId;
    if (isSameSubmission && application.status === outcome) return application.review;
    if (!isSameSubmission || application.status !== requiredStatus) {
      throw new AppError('conflict', `Submission ${submissionId} does not have status ${requiredStatus}.`);
    }

    const review = { reviewerId, reviewedAt: Date.now(), reason };
    transaction.update(getReference(applicationPath), { status: outcome, review });
    const dealerReference = getReference(getDealerPath(dealerId));
    // A suspended dealer enters the directory when the suspension is lifted.
    if (outcome === 'verified' && applicant.status === 'active') {
      transaction.set(dealerReference, createDealer(dealerId, application, review.reviewedAt));
    } else {
      transaction.delete(dealerReference);
    }
    writeRoleAndBadge(transaction, applicant, outcome === 'verified');
    return review;
  });

  await sendNotification(dealerId, {
    id: `dealer_${submissionId}_${outcome}`,
    category: 'account',
    title,
    body: review?.reason ?? 'Members can now find you in the directory and ask you for quotes.',
    link: { route: 'DealerApplication', params: {} },
  });
  return null;
}

export const approveDealer = defineAdminCallable(approveDealerContract, ({ uid }, request) =>
  reviewApplication(uid, request, 'verified', null),
);

export const rejectDealer = defineAdminCallable(rejectDealerContract, ({ uid }, request) =>
  reviewApplication(uid, request, 'rejected', request.reason),
);

export const revokeDealer = defineAdminCallable(revokeDealerContract, ({ uid }, request) =>
  reviewApplication(uid, request, 'revoked', request.reason),
);
