import type { NotificationContent } from '@fineweight/core/notifications/notification';
import type { PressedNotification, Push, ScheduledNotification } from '../../src/services/push/push';

/** Records what a phone would display, for tests to read. */
export interface FakePush extends Push {
  isPermitted: boolean;
  /** The answer to the permission request. */
  grantsPermission: boolean;
  permissionRequestCount: number;
  displayedNotifications: NotificationContent[];
  scheduledNotifications: ScheduledNotification[];
  badgeCount: number;
  pressNotification(notification: PressedNotification): void;
}

export function createFakePush({ isPermitted = true } = {}): FakePush {
  const pressListeners = new Set<(notification: PressedNotification) => void>();
  const push: FakePush = {
    isPermitted,
    grantsPermission: true,
    permissionRequestCount: 0,
    displayedNotifications: [],
    scheduledNotifications: [],
    badgeCount: 0,
    pressNotification: (notification) => pressListeners.forEach((listener) => listener(notification)),
    hasPermission: async () => push.isPermitted,
    async registerDevice() {
      push.permissionRequestCount += 1;
      push.isPermitted ||= push.grantsPermission;
      return push.isPermitted;
    },
    async unregisterDevice() {
      push.displayedNotifications = [];
      push.scheduledNotifications = [];
      push.badgeCount = 0;
    },
    async sendNotification(notification) {
      if (push.isPermitted) push.displayedNotifications.push(notification);
    },
    async dismissNotifications(notificationIds) {
      push.displayedNotifications = push.displayedNotifications.filter(({ id }) => !notificationIds.includes(id));
    },
    async setScheduledNotifications(notifications) {
      push.scheduledNotifications = notifications;
    },
    async setBadgeCount(count) {
      push.badgeCount = count;
    },
    subscribeToPresses(listener) {
      pressListeners.add(listener);
      return () => pressListeners.delete(listener);
    },
    async openSystemSettings() {
      push.isPermitted = true;
    },
  };
  return push;
}
