import { atom } from 'jotai';
import { z } from 'zod';

import { createStoredAtom } from '../../services/state/storedAtom';

const messageInputSchema = z.object({ text: z.string(), photoUris: z.array(z.string()) });

/** What the composer holds. A photo is a local URI until it is uploaded. */
export type MessageInput = z.infer<typeof messageInputSchema>;

const outgoingMessageSchema = messageInputSchema.extend({
  id: z.string(),
  conversationId: z.string(),
  createdAt: z.number(),
});
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>;

/** The messages that the server has not confirmed, oldest first. Each keeps its id, so a retry cannot double it. */
export const outboxAtom = createStoredAtom<OutgoingMessage[]>({
  key: 'outbox.v1',
  scope: 'user',
  schema: z.array(outgoingMessageSchema),
  defaultValue: [],
});

/** The outbox messages with a request under way. It is not stored, so after a restart they all read "Not sent". */
export const sendingIdsAtom = atom<string[]>([]);

/** Unsent composer text by conversation id. */
export const draftTextsAtom = createStoredAtom<Record<string, string>>({
  key: 'messageDrafts.v1',
  scope: 'user',
  schema: z.record(z.string(), z.string()),
  defaultValue: {},
});
