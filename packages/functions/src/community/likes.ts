import type { RateLimit } from '../common/rateLimit';

import { FieldValue } from 'firebase-admin/firestore';

import { MINUTE_MS } from '@fineweight/core/common/time';
import { setLikeContract } from '@fineweight/core/community/contracts';
import { getLikePath, getPostPath } from '@fineweight/core/community/post';
import { readActiveUser } from '../common/activeUser';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { assertPlanFeature } from '../common/planFeature';
import { consumeRateLimit } from '../common/rateLimit';
import { readOpenPost } from './postAccess';

export const LIKE_RATE_LIMIT: RateLimit = { name: 'setLike', maxCount: 60, windowMs: MINUTE_MS };

export const setLike = defineCallable(setLikeContract, async ({ uid, user }, { postId, isLiked }) => {
  // Withdrawing a like needs no plan, like deleting a post.
  if (isLiked) assertPlanFeature(user, 'communityPosting');
  await readOpenPost(uid, postId);
  await consumeRateLimit(uid, LIKE_RATE_LIMIT);

  const likeReference = getReference(getLikePath(postId, uid));
  await firestore.runTransaction(async (transaction) => {
    await readActiveUser(uid, transaction);
    if ((await transaction.get(likeReference)).exists === isLiked) return;
    if (isLiked) transaction.create(likeReference, { postId, userId: uid, createdAt: Date.now() });
    else transaction.delete(likeReference);
    transaction.update(getReference(getPostPath(postId)), { likeCount: FieldValue.increment(isLiked ? 1 : -1) });
  });

  const post = await readDocument(getPostPath(postId));
  return { likeCount: post?.likeCount ?? 0 };
});
