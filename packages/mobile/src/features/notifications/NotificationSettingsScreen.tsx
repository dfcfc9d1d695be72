import type { NotificationCategory } from '@fineweight/core/settings/preferences';
import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '@fineweight/core/notifications/notification';
import { NOTIFICATION_CATEGORIES } from '@fineweight/core/settings/preferences';
import { SwitchRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { SPACING } from '../../ui/theme';
import { useSession } from '../auth/session';
import { useSavePreferences } from '../settings/useSavePreferences';
import { CATEGORY_ICONS } from './categories';
import { PushPermissionNotice } from './PushPermissionNotice';
import { useRequestPushPermission } from './useRequestPushPermission';

const CATEGORY_DESCRIPTIONS: Record<NotificationCategory, string> = {
  messages: 'From members and dealers',
  priceAlerts: 'When spot crosses your price',
  wishMatches: 'When something you want is listed',
  community: 'When a member replies',
  eventReminders: 'The day before a show',
};

export function NotificationSettingsScreen(): ReactNode {
  const { notifications } = useSession().preferences;
  const savePreferences = useSavePreferences();
  const requestPushPermission = useRequestPushPermission();

  async function setCategory(category: NotificationCategory, isEnabled: boolean): Promise<void> {
    await savePreferences({ notifications: { ...notifications, [category]: isEnabled } });
    if (isEnabled) await requestPushPermission();
  }

  return (
    <Screen title="Notify me about" layout="flush" banner={<OfflineBanner />}>
      <PushPermissionNotice />
      {NOTIFICATION_CATEGORIES.map((category) => (
        <SwitchRow
          key={category}
          title={CATEGORY_LABELS[category]}
          subtitle={CATEGORY_DESCRIPTIONS[category]}
          icon={CATEGORY_ICONS[category]}
          value={notifications[category]}
          onChange={(isEnabled) => setCategory(category, isEnabled)}
        />
      ))}
      <View style={styles.note}>
        <Notice message="Show reminders arrive even when Fineweight is closed. Everything else arrives while it's open, or the next time you open it." />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { padding: SPACING.lg } });
