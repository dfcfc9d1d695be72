import type { CallableContract } from '../common/callable';
import type { Post } from './post';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { photoUrlSchema } from '../photos/photoUrl';
import { commentFieldsSchema, MAX_POST_PHOTOS, postFieldsSchema } from './post';

const postIdSchema = z.object({ postId: idSchema });
const commentIdSchema = postIdSchema.extend({ commentId: idSchema });

const savePostSchema = postIdSchema.extend({
  ...postFieldsSchema.shape,
  photoUrls: z.array(photoUrlSchema).max(MAX_POST_PHOTOS),
});

/** Creates the post, or edits it when the caller already has one with `postId`. */
export const savePostContract: CallableContract<typeof savePostSchema, Post> = {
  name: 'savePost',
  requestSchema: savePostSchema,
};

export const deletePostContract: CallableContract<typeof postIdSchema, null> = {
  name: 'deletePost',
  requestSchema: postIdSchema,
};

const saveCommentSchema = commentIdSchema.extend(commentFieldsSchema.shape);

/** Creates the comment, or edits it when the caller already has one with `commentId`. */
export const saveCommentContract: CallableContract<typeof saveCommentSchema, null> = {
  name: 'saveComment',
  requestSchema: saveCommentSchema,
};

export const deleteCommentContract: CallableContract<typeof commentIdSchema, null> = {
  name: 'deleteComment',
  requestSchema: commentIdSchema,
};

const setLikeSchema = postIdSchema.extend({ isLiked: z.boolean() });

/** The request names the resulting state instead of toggling it, so a retry changes nothing. */
export const setLikeContract: CallableContract<typeof setLikeSchema, Pick<Post, 'likeCount'>> = {
  name: 'setLike',
  requestSchema: setLikeSchema,
};
