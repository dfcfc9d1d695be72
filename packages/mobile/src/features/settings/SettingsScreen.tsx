import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';

import { NOTIFICATION_CATEGORIES } from '@fineweight/core/settings/preferences';
import { useServices } from '../../services/services';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { useAppNavigation } from '../../ui/navigation';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { useSession } from '../auth/session';
import { ExportRows } from '../csv/ExportRows';
import { MembershipRows } from '../membership/MembershipRows';
import { usePushPermission } from '../notifications/useRequestPushPermission';
import { AvatarField } from '../photos/AvatarField';
import { useAppLockSetting } from './appLock/appLock';
import { MenuSection } from './MenuSection';
import { PreferenceRows } from './PreferenceRows';
import { useSignOut } from './useSignOut';

function useNotificationSummary(): string {
  const { notifications } = useSession().preferences;
  const permission = usePushPermission();
  const enabledCount = NOTIFICATION_CATEGORIES.filter((category) => notifications[category]).length;
  if (enabledCount === 0) return 'All off';
  if (permission !== 'granted') return 'Badges in the app only';
  return enabledCount === NOTIFICATION_CATEGORIES.length
    ? 'All on'
    : `${enabledCount} of ${NOTIFICATION_CATEGORIES.length} on`;
}

export function SettingsScreen(): ReactNode {
  const { navigate } = useAppNavigation();
  const { backend, links } = useServices();
  const { profile } = useSession();
  const notificationSummary = useNotificationSummary();
  const [isAppLockEnabled, setAppLockEnabled] = useAppLockSetting();
  const signOut = useSignOut();
  const email = backend.auth.currentUser?.email ?? undefined;

  function renderLinkRow(title: string, url: string, icon: LucideIcon): ReactNode {
    return <ListRow icon={icon} title={title} onPress={() => navigate('Browser', { url, title })} />;
  }

  return (
    <Screen title="Settings" layout="flush" banner={<OfflineBanner />}>
      <AvatarField />
      <ListRow
        icon={UserRound}
        title="Display name"
        subtitle={profile.displayName}
        onPress={() => navigate('DisplayName')}
      />
      <MenuSection title="Membership">
        <MembershipRows />
      </MenuSection>
      <MenuSection title="Preferences">
        <PreferenceRows />
        <ListRow
          icon={Bell}
          title="Notifications"
          subtitle={notificationSummary}
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow icon={MessageSquareText} title="Saved replies" onPress={() => navigate('SavedReplies')} />
      </MenuSection>
      <MenuSection title="Privacy">
        <SwitchRow
          icon={Lock}
          title="App lock"
          subtitle="Face, fingerprint or passcode"
          value={isAppLockEnabled}
          onChange={setAppLockEnabled}
        />
        <ListRow icon={Ban} title="Blocked members" onPress={() => navigate('BlockedMembers')} />
      </MenuSection>
      <MenuSection title="Your data">
        <ListRow
          icon={FileDown}
          title="Import from CSV"
          subtitle="Bring in a spreadsheet"
          onPress={() => navigate('CsvImport')}
        />
        <ExportRows />
      </MenuSection>
      <MenuSection title="Legal">
        {renderLinkRow('Terms of use', links.termsUrl, FileText)}
        {renderLinkRow('Privacy policy', links.privacyUrl, Shield)}
      </MenuSection>
      <MenuSection title="Account">
        <ListRow icon={LogOut} title="Sign out" subtitle={email} trailing={null} onPress={signOut} />
        <ListRow icon={Trash} title="Delete account" titleColor="loss" onPress={() => navigate('DeleteAccount')} />
      </MenuSection>
    </Screen>
  );
}
