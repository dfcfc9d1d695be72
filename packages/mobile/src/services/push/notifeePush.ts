import type { NotificationContent } from '@fineweight/core/notifications/notification';
import type { Event, Notification, NotificationSettings } from '@notifee/react-native';
import type { PressedNotification, Push, ScheduledNotification } from './push';

import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { Mutex } from 'async-mutex';
import { Linking, Platform } from 'react-native';

import { parseStoredJson } from '@fineweight/core/common/keyValueStorage';
import { CATEGORY_LABELS, notificationLinkSchema } from '@fineweight/core/notifications/notification';

function isGranted({ authorizationStatus }: NotificationSettings): boolean {
  return [AuthorizationStatus.AUTHORIZED, AuthorizationStatus.PROVISIONAL].includes(authorizationStatus);
}

async function hasPermission(): Promise<boolean> {
  return isGranted(await notifee.getNotificationSettings());
}

/** Android renders a title and a body as HTML, and they can hold another user's text. */
function escapeMarkup(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** Also creates the category's Android channel, which must exist before its first notification. */
async function prepareNotification({ id, category, title, body, link }: NotificationContent): Promise<Notification> {
  await notifee.createChannel({ id: category, name: CATEGORY_LABELS[category], importance: AndroidImportance.HIGH });
  return {
    id,
    title: escapeMarkup(title),
    body: escapeMarkup(body),
    data: { link: JSON.stringify(link) },
    android: { channelId: category, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  };
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await notifee.cancelTriggerNotifications();
  for (const notification of notifications) {
    // Notifee rejects a trigger in the past.
    if (notification.displayAt <= Date.now()) continue;
    await notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.displayAt,
      // An inexact alarm fires in Doze mode and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    });
  }
}

function toPressedNotification({ id = '', data }: Notification): PressedNotification {
  return { id, link: notificationLinkSchema.safeParse(parseStoredJson(String(data?.link))).data ?? null };
}

/** Call it from the entry file: Notifee requires its background handler to be registered outside React. */
export function createNotifeePush(): Push {
  const scheduleMutex = new Mutex();
  let pressListener: ((notification: PressedNotification) => void) | null = null;
  // A press can launch the app, and then arrives before the listener does.
  let pendingPress: PressedNotification | null = null;
  let hasReadInitialNotification = false;

  function reportPress(notification: Notification): void {
    if (pressListener) pressListener(toPressedNotification(notification));
    else pendingPress = toPressedNotification(notification);
  }

  function handleEvent({ type, detail: { notification } }: Event): void {
    if (type === EventType.PRESS && notification) reportPress(notification);
  }

  /** iOS reports the launching press as an event. Android keeps it with the activity. */
  async function reportInitialPress(): Promise<void> {
    if (hasReadInitialNotification || Platform.OS !== 'android') return;
    hasReadInitialNotification = true;
    const initialNotification = await notifee.getInitialNotification();
    if (initialNotification) reportPress(initialNotification.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(async (event) => handleEvent(event));

  return {
    hasPermission,
    registerDevice: async () => isGranted(await notifee.requestPermission()),
    async unregisterDevice() {
      pendingPress = null;
      await scheduleMutex.runExclusive(() => notifee.cancelAllNotifications());
      await notifee.setBadgeCount(0);
    },
    async sendNotification(notification) {
      if (await hasPermission()) await notifee.displayNotification(await prepareNotification(notification));
    },
    async dismissNotifications(notificationIds) {
      if (notificationIds.length > 0) await notifee.cancelDisplayedNotifications(notificationIds);
    },
    setScheduledNotifications: (notifications) => scheduleMutex.runExclusive(() => replaceSchedule(notifications)),
    setBadgeCount: (count) => notifee.setBadgeCount(count),
    subscribeToPresses(listener) {
      pressListener = listener;
      if (pendingPress) listener(pendingPress);
      pendingPress = null;
      void reportInitialPress();
      return () => {
        pressListener = null;
      };
    },
    openSystemSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings()),
  };
}
