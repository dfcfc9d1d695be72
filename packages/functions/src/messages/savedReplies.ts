import { AppError } from '@fineweight/core/common/appError';
import { deleteSavedReplyContract, saveReplyContract } from '@fineweight/core/messages/contracts';
import { createSavedRepliesQuery } from '@fineweight/core/messages/queries';
import { getSavedReplyPath, MAX_SAVED_REPLIES } from '@fineweight/core/messages/savedReply';
import { readActiveUser } from '../common/activeUser';
import { runQuery } from '../common/buildQuery';
import { defineCallable, defineSignedInCallable } from '../common/callable';
import { firestore, getReference } from '../common/firebase';
import { assertPlanFeature } from '../common/planFeature';

export const saveReply = defineSignedInCallable(saveReplyContract, ({ uid }, { replyId, text }) =>
  firestore.runTransaction(async (transaction) => {
    assertPlanFeature(await readActiveUser(uid, transaction), 'savedReplies');
    const replies = await runQuery(createSavedRepliesQuery(uid), transaction);
    const storedReply = replies.find(({ id }) => id === replyId);
    if (!storedReply && replies.length >= MAX_SAVED_REPLIES) {
      throw new AppError('savedReplyLimitReached', `User ${uid} has ${MAX_SAVED_REPLIES} saved replies.`);
    }
    const createdAt = storedReply?.createdAt ?? Date.now();
    transaction.set(getReference(getSavedReplyPath(uid, replyId)), { id: replyId, text, createdAt });
    return null;
  }),
);

/** It needs no plan, so that a user whose Premium has lapsed can still delete. */
export const deleteSavedReply = defineCallable(deleteSavedReplyContract, async ({ uid }, { replyId }) => {
  await getReference(getSavedReplyPath(uid, replyId)).delete();
  return null;
});
