import type { Feature } from '../../ui/navigation';

import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { NotificationsScreen } from './NotificationsScreen';
import { NotificationSync } from './NotificationSync';

declare global {
  interface AppRoutes {
    Notifications: undefined;
    NotificationSettings: undefined;
  }
}

export const notificationsFeature: Feature = {
  screens: {
    Notifications: { component: NotificationsScreen },
    NotificationSettings: { component: NotificationSettingsScreen },
  },
  SessionTasks: NotificationSync,
};
