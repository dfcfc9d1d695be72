import { describe, expect, it } from 'vitest';

import { getReputationPath } from '@fineweight/core/auth/profile';
import { getUserPath } from '@fineweight/core/auth/user';
import { createId } from '@fineweight/core/common/id';
import { HOUR_MS } from '@fineweight/core/common/time';
import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { getQuoteRequestPath } from '@fineweight/core/dealers/quote';
import { createTestApplicationFields } from '@fineweight/core/test/dealerFixtures';
import { answerQuote, applyAsDealer, approveDealer, closeQuote, rejectDealer, requestQuote, revokeDealer } from '.';
import { reportAs, resolveAs } from '../../test/community';
import { readConversation } from '../../test/conversations';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { liftSuspension } from '../admin';
import { readDocument } from '../common/firebase';

const REASON = 'The registration has lapsed.';
const admin = await createTestUser({ role: 'admin' });
const requester = await createTestUser();
const stranger = await createTestUser();

async function submitApplication(dealerId, submissionId = createId()) {
  await invokeAs(dealerId, applyAsDealer, { ...createTestApplicationFields(), submissionId });
  return { dealerId, submissionId, reason: REASON };
}

async function createVerifiedDealer(userOptions = {}) {
  const submission = await submitApplication(await createTestUser(userOptions));
  await invokeAs(admin, approveDealer, submission);
  return submission;
}

async function readStanding({ dealerId }) {
  return {
    role: (await readDocument(getUserPath(dealerId))).role,
    hasBadge: (await readDocument(getReputationPath(dealerId))).isVerifiedDealer,
    isListed: (await readDocument(getDealerPath(dealerId))) !== undefined,
  };
}

async function sendRequest({ dealerId }, quoteId = createId(), uid = requester) {
  await invokeAs(uid, requestQuote, { quoteId, dealerId, direction: 'buy', items: 'Maple Leafs', quantity: 25 });
  return quoteId;
}

function sendAnswer(uid, quoteId) {
  const answer = { amount: '1665', currency: 'USD', validityMinutes: 60, note: '' };
  return invokeAs(uid, answerQuote, { quoteId, answerId: createId(), ...answer });
}

const dealer = await createVerifiedDealer();
const applicant = await submitApplication(await createTestUser());

describe('dealer applications', () => {
  it('grants nothing while pending', async () => {
    expect(await readStanding(applicant)).toEqual({ role: 'member', hasBadge: false, isListed: false });
  });

  it('grants the role, the badge and the directory entry on approval', async () => {
    expect(await readStanding(dealer)).toEqual({ role: 'dealer', hasBadge: true, isListed: true });
  });

  it("keeps an admin's role on approval", async () => {
    expect(await readStanding(await createVerifiedDealer({ role: 'admin' }))).toMatchObject({ role: 'admin' });
  });

  it('takes all three back on revocation', async () => {
    const submission = await createVerifiedDealer();
    await invokeAs(admin, revokeDealer, submission);
    expect(await readStanding(submission)).toEqual({ role: 'member', hasBadge: false, isListed: false });
  });

  it('records the reviewer and the reason of a rejection', async () => {
    const submission = await submitApplication(await createTestUser());
    await invokeAs(admin, rejectDealer, submission);
    const application = await readDocument(getDealerApplicationPath(submission.dealerId));
    expect(application).toMatchObject({ status: 'rejected', review: { reviewerId: admin, reason: REASON } });
  });

  it('refuses a review of a submission that a newer one has replaced', async () => {
    const submission = await submitApplication(await createTestUser());
    await invokeAs(admin, rejectDealer, submission);
    await submitApplication(submission.dealerId);
    await expect(invokeAs(admin, approveDealer, submission)).rejects.toMatchObject({ code: 'conflict' });
  });

  it('ignores a late retry of an approved submission', async () => {
    await submitApplication(dealer.dealerId, dealer.submissionId);
    expect(await readDocument(getDealerApplicationPath(dealer.dealerId))).toMatchObject({ status: 'verified' });
  });

  it('refuses a second application while one is pending', async () => {
    await expect(submitApplication(applicant.dealerId)).rejects.toMatchObject({ code: 'conflict' });
  });

  it.each(Object.entries({ approveDealer, rejectDealer, revokeDealer }))(
    'refuses %s from a non-admin',
    async (_, callable) => {
      await expect(invokeAs(applicant.dealerId, callable, applicant)).rejects.toMatchObject({ code: 'forbidden' });
    },
  );
});

describe('quotes', () => {
  it('opens one conversation with one message for a retried request', async () => {
    const quoteId = await sendRequest(dealer);
    await sendRequest(dealer, quoteId);
    expect(await readConversation(quoteId)).toMatchObject({
      quoteId,
      lastMessage: { kind: 'quoteRequest', sequence: 1 },
    });
  });

  it('refuses a request to an unverified applicant', async () => {
    await expect(sendRequest(applicant)).rejects.toMatchObject({ code: 'dealerUnavailable' });
  });

  it('refuses a request to oneself', async () => {
    await expect(sendRequest(dealer, createId(), dealer.dealerId)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('stores the answer with the time until which it holds', async () => {
    const quoteId = await sendRequest(dealer);
    await sendAnswer(dealer.dealerId, quoteId);
    const { status, answer, updatedAt } = await readDocument(getQuoteRequestPath(quoteId));
    expect([status, answer.amount, answer.validUntil - updatedAt]).toEqual(['answered', '1665', HOUR_MS]);
  });

  it.each(Object.entries({ requester, stranger }))('refuses an answer from the %s', async (_, uid) => {
    await expect(sendAnswer(uid, await sendRequest(dealer))).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses an answer from a revoked dealer', async () => {
    const submission = await createVerifiedDealer();
    const quoteId = await sendRequest(submission);
    await invokeAs(admin, revokeDealer, submission);
    await expect(sendAnswer(submission.dealerId, quoteId)).rejects.toMatchObject({ code: 'dealerUnavailable' });
  });

  it('refuses an answer to a closed request', async () => {
    const quoteId = await sendRequest(dealer);
    await invokeAs(requester, closeQuote, { quoteId });
    await expect(sendAnswer(dealer.dealerId, quoteId)).rejects.toMatchObject({ code: 'quoteClosed' });
  });

  it('refuses a close from a third user', async () => {
    const quoteId = await sendRequest(dealer);
    await expect(invokeAs(stranger, closeQuote, { quoteId })).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a suspended dealer', () => {
  async function suspendDealer(submission) {
    const target = { targetType: 'user', targetId: submission.dealerId };
    await reportAs(requester, target);
    await resolveAs(admin, target, 'suspend');
    return submission;
  }

  function liftDealerSuspension({ dealerId }) {
    return invokeAs(admin, liftSuspension, { actionId: createId(), uid: dealerId });
  }

  it('leaves the directory', async () => {
    const submission = await suspendDealer(await createVerifiedDealer());
    expect(await readStanding(submission)).toMatchObject({ isListed: false });
  });

  it('returns to the directory when the suspension is lifted', async () => {
    const submission = await createVerifiedDealer();
    const directoryEntry = await readDocument(getDealerPath(submission.dealerId));
    await liftDealerSuspension(await suspendDealer(submission));
    expect(await readDocument(getDealerPath(submission.dealerId))).toEqual(directoryEntry);
  });

  it('does not return to the directory after a revocation', async () => {
    const submission = await suspendDealer(await createVerifiedDealer());
    await invokeAs(admin, revokeDealer, submission);
    await liftDealerSuspension(submission);
    expect(await readStanding(submission)).toMatchObject({ isListed: false });
  });

  it('does not enter the directory on approval', async () => {
    const submission = await suspendDealer(await submitApplication(await createTestUser()));
    await invokeAs(admin, approveDealer, submission);
    expect(await readStanding(submission)).toMatchObject({ isListed: false });
  });
});
