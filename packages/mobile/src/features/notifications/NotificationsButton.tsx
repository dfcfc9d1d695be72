import type { ReactNode } from 'react';

import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/Button';
import { useAppNavigation } from '../../ui/navigation';
import { CountBadge } from '../../ui/Tag';
import { useUnreadNotificationCount } from './unreadNotifications';

export function UnreadNotificationsBadge(): ReactNode {
  return <CountBadge count={useUnreadNotificationCount()} />;
}

/** A header action that opens the notification list. */
export function NotificationsButton(): ReactNode {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
        icon={Bell}
        onPress={() => navigation.navigate('Notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { pointerEvents: 'none', position: 'absolute', right: 2, top: 3 } });
