import type { Post } from '@fineweight/core/community/post';

import { AppError } from '@fineweight/core/common/appError';
import { getPostPath } from '@fineweight/core/community/post';
import { readDocument } from '../common/firebase';
import { hasBlocked } from '../messages/blocks';

export function assertAuthor(uid: string, { id, authorId }: Pick<Post, 'id' | 'authorId'>): void {
  if (authorId !== uid) throw new AppError('forbidden', `User ${uid} is not the author of ${id}.`);
}

/**
 * Reads a post that `uid` may like or comment on. It is read outside the caller's transaction, which updates the
 * counters with increments, so that concurrent likes and comments do not contend for a lock on the post.
 */
export async function readOpenPost(uid: string, postId: string): Promise<Post> {
  const post = await readDocument(getPostPath(postId));
  if (post?.status === 'active' && !(await hasBlocked(post.authorId, uid))) return post;
  throw new AppError('postUnavailable', `Post ${postId} is unavailable to user ${uid}.`);
}
