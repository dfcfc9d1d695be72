import type { QueryFilter, QuerySpec } from '../common/query';
import type { Post, PostCategory, PostComment } from './post';

import { getCommentsPath, POSTS_PATH } from './post';

export const FEED_PAGE_SIZE = 15;
export const COMMENTS_PAGE_SIZE = 30;

export function createFeedQuery(category: PostCategory | null): QuerySpec<Post> {
  const filters: QueryFilter[] = [['status', '==', 'active']];
  if (category) filters.push(['category', '==', category]);
  return { path: POSTS_PATH, filters, orderBy: [['createdAt', 'desc']], limit: FEED_PAGE_SIZE };
}

/** Includes the author's hidden and removed posts. */
export function createAuthorPostsQuery(authorId: string): QuerySpec<Post> {
  return {
    path: POSTS_PATH,
    filters: [['authorId', '==', authorId]],
    orderBy: [['createdAt', 'desc']],
    limit: FEED_PAGE_SIZE,
  };
}

export function createCommentsQuery(postId: string): QuerySpec<PostComment> {
  return { path: getCommentsPath(postId), orderBy: [['createdAt', 'asc']], limit: COMMENTS_PAGE_SIZE };
}
