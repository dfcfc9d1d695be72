import type { Feature } from '../../ui/navigation';

import LayoutGrid from 'lucide-react-native/icons/layout-grid';

import { UnreadNotificationsBadge } from '../notifications/NotificationsButton';
import { AppLockGate } from './appLock/AppLockGate';
import { DisplayNameScreen } from './DisplayNameScreen';
import { MoreScreen } from './MoreScreen';
import { SettingsScreen } from './SettingsScreen';

declare global {
  interface AppRoutes {
    Settings: undefined;
    DisplayName: undefined;
  }
}

export const settingsFeature: Feature = {
  tab: { name: 'More', icon: LayoutGrid, component: MoreScreen, Badge: UnreadNotificationsBadge },
  screens: {
    Settings: { component: SettingsScreen },
    DisplayName: { component: DisplayNameScreen },
  },
  SessionTasks: AppLockGate,
};
