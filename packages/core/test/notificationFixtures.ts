import type { NotificationRecord } from '../src/notifications/notification';

import { createId } from '../src/common/id';

export function createTestNotification(overrides: Partial<NotificationRecord> = {}): NotificationRecord {
  return {
    id: createId(),
    category: 'messages',
    title: 'Test title',
    body: 'Test body',
    link: null,
    senderUid: null,
    isRead: false,
    createdAt: Date.now(),
    ...overrides,
  };
}
