import { z } from 'zod';

import { createStoredAtom } from '../../services/state/storedAtom';

/** The number of unread messages by conversation id, without the conversations of blocked users. */
export const unreadCountsAtom = createStoredAtom<Record<string, number>>({
  key: 'unreadMessageCounts.v1',
  scope: 'user',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
});
