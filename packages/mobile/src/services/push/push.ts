import type { EpochMs } from '@fineweight/core/common/time';
import type { NotificationContent } from '@fineweight/core/notifications/notification';

export interface ScheduledNotification extends NotificationContent {
  displayAt: EpochMs;
}

export type PressedNotification = Pick<NotificationContent, 'id' | 'link'>;

/** The device's notification center. */
export interface Push {
  hasPermission(): Promise<boolean>;
  /** Asks for permission, unless the user has already answered. Resolves to true when it is granted. */
  registerDevice(): Promise<boolean>;
  /** Removes every displayed and scheduled notification, and the badge. */
  unregisterDevice(): Promise<void>;
  /** Displays a notification now. It does nothing without permission. */
  sendNotification(notification: NotificationContent): Promise<void>;
  dismissNotifications(notificationIds: string[]): Promise<void>;
  /** Replaces the whole schedule. The system displays these while the app is closed. */
  setScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
  /** Also reports the press that launched the app. Returns the function that unsubscribes. */
  subscribeToPresses(listener: (notification: PressedNotification) => void): () => void;
  openSystemSettings(): Promise<void>;
}
