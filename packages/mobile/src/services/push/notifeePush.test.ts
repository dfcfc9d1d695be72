import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DAY_MS } from '@fineweight/core/common/time';
import { createTestNotification } from '@fineweight/core/test/notificationFixtures';
import { createNotifeePush } from './notifeePush';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const LINK = { route: 'Conversation', params: { conversationId: 'c1' } };
const SYSTEM_NOTIFICATION = { id: 'n1', data: { link: JSON.stringify(LINK) } };

function emitEvent(registration, type, notification = SYSTEM_NOTIFICATION) {
  return registration.mock.lastCall[0]({ type, detail: { notification } });
}

function subscribeToPresses(push) {
  const listener = jest.fn();
  push.subscribeToPresses(listener);
  return listener;
}

function setAuthorization(authorizationStatus) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  setAuthorization(AuthorizationStatus.AUTHORIZED);
});

describe('createNotifeePush', () => {
  it.each([
    ['AUTHORIZED', true],
    ['PROVISIONAL', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('maps the status %s to %s', async (statusName, expected) => {
    setAuthorization(AuthorizationStatus[statusName]);
    expect(await createNotifeePush().registerDevice()).toBe(expected);
  });

  it("displays a notification on its category's channel", async () => {
    await createNotifeePush().sendNotification(createTestNotification({ category: 'priceAlerts' }));
    expect(notifee.createChannel.mock.lastCall[0].id).toBe('priceAlerts');
    expect(notifee.displayNotification.mock.lastCall[0].android.channelId).toBe('priceAlerts');
  });

  it('displays nothing without permission', async () => {
    setAuthorization(AuthorizationStatus.DENIED);
    await createNotifeePush().sendNotification(createTestNotification());
    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });

  it('escapes markup on Android', async () => {
    Platform.OS = 'android';
    await createNotifeePush().sendNotification(createTestNotification({ body: '<b>1 & 2' }));
    expect(notifee.displayNotification.mock.lastCall[0].body).toBe('&lt;b>1 &amp; 2');
  });

  it('replaces the schedule with the notifications that are still in the future', async () => {
    const displayAt = Date.now() + DAY_MS;
    const notifications = [1, displayAt].map((time) => ({ ...createTestNotification(), displayAt: time }));
    await createNotifeePush().setScheduledNotifications(notifications);
    expect(notifee.cancelTriggerNotifications).toHaveBeenCalled();
    expect(notifee.createTriggerNotification.mock.calls.map(([, { timestamp }]) => timestamp)).toEqual([displayAt]);
  });

  it('still clears the device after scheduling has failed', async () => {
    const push = createNotifeePush();
    notifee.cancelTriggerNotifications.mockRejectedValueOnce(new Error('Native failure.'));
    await expect(push.setScheduledNotifications([])).rejects.toThrow('Native failure.');
    await push.unregisterDevice();
    expect(notifee.cancelAllNotifications).toHaveBeenCalled();
  });

  it('reports a press with its link', () => {
    const listener = subscribeToPresses(createNotifeePush());
    emitEvent(notifee.onForegroundEvent, EventType.PRESS);
    expect(listener).toHaveBeenCalledWith({ id: 'n1', link: LINK });
  });

  it('ignores a dismissal', () => {
    const listener = subscribeToPresses(createNotifeePush());
    emitEvent(notifee.onForegroundEvent, EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  it('holds a background press until the app subscribes', async () => {
    const push = createNotifeePush();
    await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);
    expect(subscribeToPresses(push)).toHaveBeenCalledWith({ id: 'n1', link: LINK });
  });

  it('reports the press that launched the app on Android', async () => {
    Platform.OS = 'android';
    notifee.getInitialNotification.mockResolvedValueOnce({ notification: SYSTEM_NOTIFICATION });
    const listener = subscribeToPresses(createNotifeePush());
    await waitFor(() => expect(listener).toHaveBeenCalledWith({ id: 'n1', link: LINK }));
  });
});
