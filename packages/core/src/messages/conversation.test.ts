import { describe, expect, it } from 'vitest';

import { createListingConversation, createTestMessage } from '../../test/messageFixtures';
import { getUnreadCount, withMessage, withReadCount } from './conversation';

const withThreeUnread = ['seller', 'seller', 'seller'].reduce(
  (conversation, senderId) => withMessage(conversation, createTestMessage(senderId)),
  createListingConversation('buyer'),
);

describe('unread counts', () => {
  it('counts messages only for their recipient', () => {
    expect(['buyer', 'seller'].map((uid) => getUnreadCount(withThreeUnread, uid))).toEqual([3, 0]);
  });

  it('leaves unread a message that arrived after the receipt was sent', () => {
    expect(getUnreadCount(withReadCount(withThreeUnread, 'buyer', 2), 'buyer')).toBe(1);
  });

  it('ignores a receipt that is older than the stored one', () => {
    const conversation = withReadCount(withReadCount(withThreeUnread, 'buyer', 3), 'buyer', 1);
    expect(getUnreadCount(conversation, 'buyer')).toBe(0);
  });

  it('does not let an excessive receipt cover a future message', () => {
    const conversation = withMessage(withReadCount(withThreeUnread, 'buyer', 99), createTestMessage('seller'));
    expect(getUnreadCount(conversation, 'buyer')).toBe(1);
  });

  it('lists a participant in unreadUids only while a message is unread', () => {
    expect(withThreeUnread.unreadUids).toEqual(['buyer']);
    expect(withReadCount(withThreeUnread, 'buyer', 3).unreadUids).toEqual([]);
  });
});
