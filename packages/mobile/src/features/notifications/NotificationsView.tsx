import type { EpochMs } from '@fineweight/core/common/time';
import type { NotificationRecord } from '@fineweight/core/notifications/notification';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../services/backend/remoteData';

import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatTimeAgo } from '../../ui/formatDate';
import { Icon } from '../../ui/Icon';
import { PagedList } from '../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useNow } from '../../ui/useNow';
import { CATEGORY_ICONS } from './categories';
import { PushPermissionNotice } from './PushPermissionNotice';

interface NotificationRowProps {
  notification: NotificationRecord;
  isUnread: boolean;
  now: EpochMs;
  onPress: () => void;
}

function NotificationRow({ notification, isUnread, now, onPress }: NotificationRowProps): ReactNode {
  const { colors } = useTheme();
  const { category, title, body, createdAt } = notification;
  const timeText = formatTimeAgo(createdAt, now);
  return (
    <Touchable
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}, ${body}, ${timeText}`}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View style={[styles.tile, { backgroundColor: isUnread ? colors.accentTint : colors.surfaceRaised }]}>
        <Icon icon={CATEGORY_ICONS[category]} size={18} color={isUnread ? 'accentText' : 'textMuted'} />
      </View>
      <Column fill gap="xs">
        <Text variant={isUnread ? 'bodyStrong' : 'body'}>{title}</Text>
        <Text variant="secondary" color={isUnread ? 'text' : 'textMuted'}>
          {body}
        </Text>
        <Text variant="caption" color="textMuted">
          {timeText}
        </Text>
      </Column>
      <View style={[styles.dot, isUnread && { backgroundColor: colors.accentFill }]} />
    </Touchable>
  );
}

export interface NotificationsViewProps {
  notifications: RemoteData<PagedItems<NotificationRecord>>;
  unreadIds: readonly string[];
  onOpen: (notification: NotificationRecord) => void;
  onMarkAllRead: () => Promise<unknown>;
  onOpenSettings: () => void;
}

export function NotificationsView({
  notifications,
  unreadIds,
  onOpen,
  onMarkAllRead,
  onOpenSettings,
}: NotificationsViewProps): ReactNode {
  const now = useNow();
  const empty = (
    <EmptyState icon={Bell} title="Nothing new" message="Messages, price alerts and wish list matches show up here.">
      <Button label="Choose what you get" variant="secondary" onPress={onOpenSettings} />
    </EmptyState>
  );
  return (
    <Screen
      title="Notifications"
      layout="fixed"
      banner={<OfflineBanner remote={notifications} />}
      actions={
        unreadIds.length > 0 && <IconButton label="Mark all as read" icon={CheckCheck} onPress={onMarkAllRead} />
      }
    >
      <PushPermissionNotice />
      <RemoteContent remote={notifications}>
        {(pages) => (
          <PagedList
            pages={pages}
            empty={empty}
            renderItem={(notification) => (
              <NotificationRow
                notification={notification}
                isUnread={unreadIds.includes(notification.id)}
                now={now}
                onPress={() => onOpen(notification)}
              />
            )}
          />
        )}
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: 4, height: 8, marginTop: 6, width: 8 },
  row: {
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  tile: { alignItems: 'center', borderRadius: RADIUS.input, height: 36, justifyContent: 'center', width: 36 },
});
