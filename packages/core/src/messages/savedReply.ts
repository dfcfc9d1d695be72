import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';

import { z } from 'zod';

export const MAX_SAVED_REPLIES = 20;

export const savedReplyFieldsSchema = z.object({
  text: z.string().trim().min(1, 'Write the reply.').max(500, 'Use at most 500 characters.'),
});
export type SavedReplyFields = z.infer<typeof savedReplyFieldsSchema>;

export interface SavedReply extends SavedReplyFields {
  id: string;
  createdAt: EpochMs;
}

export function getSavedRepliesPath(uid: string): string {
  return `users/${uid}/savedReplies`;
}

export function getSavedReplyPath(uid: string, replyId: string): DocumentPath<SavedReply> {
  return `${getSavedRepliesPath(uid)}/${replyId}`;
}
