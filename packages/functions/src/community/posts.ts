import type { Post } from '@fineweight/core/community/post';
import type { RateLimit } from '../common/rateLimit';

import { AppError } from '@fineweight/core/common/appError';
import { HOUR_MS } from '@fineweight/core/common/time';
import { deletePostContract, savePostContract } from '@fineweight/core/community/contracts';
import { getPostPath } from '@fineweight/core/community/post';
import { readActiveUser } from '../common/activeUser';
import { defineCallable } from '../common/callable';
import { deleteDocumentTree } from '../common/deleteDocumentTree';
import { firestore, getReference, readDocument } from '../common/firebase';
import { assertPlanFeature } from '../common/planFeature';
import { consumeRateLimit } from '../common/rateLimit';
import { attachPhotos } from '../photos/attachPhotos';
import { assertAuthor } from './postAccess';

export const POST_RATE_LIMIT: RateLimit = { name: 'savePost', maxCount: 20, windowMs: HOUR_MS };

function assertEditable(uid: string, post: Post | undefined): void {
  if (!post) return;
  assertAuthor(uid, post);
  if (post.status !== 'active') throw new AppError('postUnavailable', `Post ${post.id} has status ${post.status}.`);
}

export const savePost = defineCallable(savePostContract, async ({ uid, user }, { postId, ...requestedFields }) => {
  const path = getPostPath(postId);
  assertPlanFeature(user, 'communityPosting');
  assertEditable(uid, await readDocument(path));
  await consumeRateLimit(uid, POST_RATE_LIMIT);
  const photoUrls = await attachPhotos({
    uid,
    documentPath: path,
    photoUrls: requestedFields.photoUrls,
    isPublic: true,
  });
  const fields = { ...requestedFields, photoUrls };

  return firestore.runTransaction(async (transaction) => {
    await readActiveUser(uid, transaction);
    const storedPost = await readDocument(path, transaction);
    assertEditable(uid, storedPost);
    const now = Date.now();
    const post: Post = storedPost
      ? { ...storedPost, ...fields, editedAt: fields.body === storedPost.body ? storedPost.editedAt : now }
      : {
          ...fields,
          id: postId,
          authorId: uid,
          status: 'active',
          likeCount: 0,
          commentCount: 0,
          createdAt: now,
          editedAt: null,
        };
    transaction.set(getReference(path), post);
    return post;
  });
});

/** Deletes a post with its comments and likes. It leaves the feed first, since the rest can take a while. */
export async function deletePostTree(postId: string): Promise<void> {
  const reference = getReference(getPostPath(postId));
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) transaction.update(reference, { status: 'removed' });
  });
  await deleteDocumentTree(reference.path);
}

export const deletePost = defineCallable(deletePostContract, async ({ uid }, { postId }) => {
  const post = await readDocument(getPostPath(postId));
  if (!post) return null;
  assertAuthor(uid, post);
  await deletePostTree(postId);
  return null;
});
