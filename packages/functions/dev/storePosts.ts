import type { Post } from '@fineweight/core/community/post';

import { createId } from '@fineweight/core/common/id';
import { getPostPath } from '@fineweight/core/community/post';
import { firestore, getReference } from '../src/common/firebase';

/** Writes one post for each set of overrides, for seeds, tests and benchmarks, without checking the plan. */
export async function storePosts(authorId: string, overridesByPost: Partial<Post>[]): Promise<Post[]> {
  const posts = overridesByPost.map((overrides): Post => ({
    id: createId(),
    authorId,
    category: 'markets',
    body: 'Test post',
    photoUrls: [],
    status: 'active',
    likeCount: 0,
    commentCount: 0,
    createdAt: Date.now(),
    editedAt: null,
    ...overrides,
  }));
  const batch = firestore.batch();
  for (const post of posts) batch.set(getReference(getPostPath(post.id)), post);
  await batch.commit();
  return posts;
}
