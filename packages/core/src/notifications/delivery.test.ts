import { describe, expect, it } from 'vitest';

import { createTestNotification } from '../../test/notificationFixtures';
import { planDelivery } from './delivery';
import { getLinkKey } from './notification';

function createNotifications(...ids) {
  return ids.map((id) =>
    createTestNotification({ id, link: { route: 'Conversation', params: { conversationId: id } } }),
  );
}

function getDisplayedIds(...parameters) {
  return planDelivery(...parameters).notificationsToDisplay.map(({ id }) => id);
}

describe('planDelivery', () => {
  it('displays only what the device has not handled', () => {
    expect(getDisplayedIds(createNotifications('b', 'a'), ['b'], null)).toEqual(['a']);
  });

  it('displays the newest three of a backlog, oldest first', () => {
    expect(getDisplayedIds(createNotifications('e', 'd', 'c', 'b', 'a'), [], null)).toEqual(['c', 'd', 'e']);
  });

  it('does not display a notification that links to the focused screen', () => {
    const mutedLinkKey = getLinkKey({ route: 'Conversation', params: { conversationId: 'a' } });
    expect(getDisplayedIds(createNotifications('b', 'a'), [], mutedLinkKey)).toEqual(['b']);
  });

  it('dismisses what has since been read', () => {
    expect(planDelivery(createNotifications('b'), ['b', 'a'], null).idsToDismiss).toEqual(['a']);
  });
});

describe('getLinkKey', () => {
  it('ignores the order of parameters', () => {
    expect(getLinkKey({ route: 'A', params: { x: '1', y: '2' } })).toBe(
      getLinkKey({ route: 'A', params: { y: '2', x: '1' } }),
    );
  });

  it('treats absent parameters as empty', () => {
    expect(getLinkKey({ route: 'A' })).toBe(getLinkKey({ route: 'A', params: {} }));
  });
});
