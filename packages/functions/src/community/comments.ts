import type { Post, PostComment } from '@fineweight/core/community/post';
import type { Transaction } from 'firebase-admin/firestore';
import type { RateLimit } from '../common/rateLimit';

import { FieldValue } from 'firebase-admin/firestore';

import { getProfilePath } from '@fineweight/core/auth/profile';
import { MINUTE_MS } from '@fineweight/core/common/time';
import { deleteCommentContract, saveCommentContract } from '@fineweight/core/community/contracts';
import { getCommentPath, getPostPath } from '@fineweight/core/community/post';
import { readActiveUser } from '../common/activeUser';
import { defineCallable } from '../common/callable';
import { firestore, getReference, readDocument } from '../common/firebase';
import { assertPlanFeature } from '../common/planFeature';
import { consumeRateLimit } from '../common/rateLimit';
import { sendNotification } from '../notifications/sendNotification';
import { assertAuthor, readOpenPost } from './postAccess';

export const COMMENT_RATE_LIMIT: RateLimit = { name: 'saveComment', maxCount: 30, windowMs: 10 * MINUTE_MS };

async function notifyPostAuthor(post: Post, comment: PostComment): Promise<void> {
  if (comment.authorId === post.authorId) return;
  const profile = await readDocument(getProfilePath(comment.authorId));
  if (!profile) return;
  await sendNotification(post.authorId, {
    id: `comment_${post.id}_${comment.id}`,
    category: 'community',
    title: `${profile.displayName} commented on your post`,
    body: comment.body,
    link: { route: 'PostDetail', params: { postId: post.id } },
    senderUid: comment.authorId,
  });
}

export const saveComment = defineCallable(saveCommentContract, async ({ uid, user }, { postId, commentId, body }) => {
  assertPlanFeature(user, 'communityPosting');
  const post = await readOpenPost(uid, postId);
  await consumeRateLimit(uid, COMMENT_RATE_LIMIT);

  const path = getCommentPath(postId, commentId);
  const comment = await firestore.runTransaction(async (transaction): Promise<PostComment> => {
    await readActiveUser(uid, transaction);
    const storedComment = await readDocument(path, transaction);
    if (!storedComment) {
      const newComment = { id: commentId, postId, authorId: uid, body, createdAt: Date.now(), editedAt: null };
      transaction.create(getReference(path), newComment);
      transaction.update(getReference(getPostPath(postId)), { commentCount: FieldValue.increment(1) });
      return newComment;
    }
    assertAuthor(uid, storedComment);
    if (storedComment.body === body) return storedComment;
    const editedComment = { ...storedComment, body, editedAt: Date.now() };
    transaction.set(getReference(path), editedComment);
    return editedComment;
  });

  // A retried create repeats this, and the notification id makes that a no-op.
  if (comment.editedAt === null) await notifyPostAuthor(post, comment);
  return null;
});

/** Deletes a comment and keeps `commentCount` exact. `comment` must have been read in `transaction`. */
export function deleteCommentDocument(transaction: Transaction, { id, postId }: PostComment): void {
  transaction.delete(getReference(getCommentPath(postId, id)));
  transaction.update(getReference(getPostPath(postId)), { commentCount: FieldValue.increment(-1) });
}

export const deleteComment = defineCallable(deleteCommentContract, ({ uid }, { postId, commentId }) =>
  firestore.runTransaction(async (transaction) => {
    const comment = await readDocument(getCommentPath(postId, commentId), transaction);
    if (!comment) return null;
    assertAuthor(uid, comment);
    deleteCommentDocument(transaction, comment);
    return null;
  }),
);
