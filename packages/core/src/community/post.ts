import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

export const MAX_POST_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_POST_PHOTOS = 4;

export const POST_CATEGORIES = ['pickup', 'markets', 'strategy'] as const;
export type PostCategory = (typeof POST_CATEGORIES)[number];

export const POST_CATEGORY_LABELS: Record<PostCategory, string> = {
  pickup: 'Pickup',
  markets: 'Markets',
  strategy: 'Strategy',
};

export const postFieldsSchema = z.object({
  category: z.enum(POST_CATEGORIES, 'Choose a topic.'),
  body: z.string().trim().min(1, 'Write something first.').max(MAX_POST_LENGTH, 'Use at most 2,000 characters.'),
  /** In the form, these include the URIs of photos that are not uploaded yet. */
  photoUrls: z.array(z.string()).max(MAX_POST_PHOTOS, `Add at most ${MAX_POST_PHOTOS} photos.`),
});

/** The fields that the author edits. */
export type PostFields = z.infer<typeof postFieldsSchema>;

/** A `hidden` post awaits review of its reports. Only its author and admins can read a post that is not `active`. */
export type PostStatus = 'active' | 'hidden' | 'removed';

export interface Post extends PostFields {
  id: string;
  authorId: string;
  status: PostStatus;
  likeCount: number;
  commentCount: number;
  createdAt: EpochMs;
  editedAt: EpochMs | null;
}

export const commentFieldsSchema = z.object({
  body: z.string().trim().min(1, 'Write something first.').max(MAX_COMMENT_LENGTH, 'Use at most 1,000 characters.'),
});

export interface PostComment extends z.infer<typeof commentFieldsSchema> {
  id: string;
  postId: string;
  authorId: string;
  createdAt: EpochMs;
  editedAt: EpochMs | null;
}

/** The document id is `userId`, so a user likes a post at most once. */
export interface Like {
  postId: string;
  userId: string;
  createdAt: EpochMs;
}

export const POSTS_PATH = 'posts';

export function getPostPath(postId: string): DocumentPath<Post> {
  return `${POSTS_PATH}/${postId}`;
}

export function getCommentsPath(postId: string): string {
  return `${getPostPath(postId)}/comments`;
}

export function getCommentPath(postId: string, commentId: string): DocumentPath<PostComment> {
  return `${getCommentsPath(postId)}/${commentId}`;
}

export function getLikePath(postId: string, uid: string): DocumentPath<Like> {
  return `${getPostPath(postId)}/likes/${uid}`;
}
