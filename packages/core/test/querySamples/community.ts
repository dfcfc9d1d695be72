import { createAuthorPostsQuery, createCommentsQuery, createFeedQuery } from '../../src/community/queries';

export const querySamples = {
  createFeedQuery: [createFeedQuery(null), createFeedQuery('pickup')],
  createAuthorPostsQuery: [createAuthorPostsQuery('uid')],
  createCommentsQuery: [createCommentsQuery('postId')],
};

export const unindexedFields = ['posts.body', 'posts.photoUrls', 'comments.body'];
