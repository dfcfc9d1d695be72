import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Calendar from 'lucide-react-native/icons/calendar';
import Heart from 'lucide-react-native/icons/heart';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../ui/Button';
import { Divider } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { SuspensionNotice } from '../admin/SuspensionNotice';
import { AiToolsSection } from '../ai/AiToolsSection';
import { useSession } from '../auth/session';
import { usePlan } from '../membership/usePlan';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { Avatar } from '../photos/Avatar';
import { MenuSection } from './MenuSection';

export type MoreDestination =
  | 'Settings'
  | 'Paywall'
  | 'Community'
  | 'Dealers'
  | 'Events'
  | 'News'
  | 'Favorites'
  | 'MyListings'
  | 'Sales'
  | 'PriceAlerts'
  | 'Admin';

export interface MoreViewProps {
  nextEventText: string | null;
  unseenNewsText: string | null;
  onOpen: (destination: MoreDestination) => void;
  onOpenProfile: () => void;
}

export function MoreView({ nextEventText, unseenNewsText, onOpen, onOpenProfile }: MoreViewProps): ReactNode {
  const { user, profile } = useSession();
  const isFree = usePlan() === 'free';

  function renderRow(destination: MoreDestination, icon: LucideIcon, title: string, subtitle?: string): ReactNode {
    return <ListRow icon={icon} title={title} subtitle={subtitle} onPress={() => onOpen(destination)} />;
  }

  const actions = (
    <>
      <NotificationsButton />
      <IconButton label="Settings" icon={Settings} onPress={() => onOpen('Settings')} />
    </>
  );
  return (
    <Screen title="More" kind="tab" layout="flush" actions={actions} banner={<SuspensionNotice />}>
      <Row>
        <Column fill>
          <ListRow
            leading={<Avatar name={profile.displayName} url={profile.avatarUrl} size={40} />}
            title={profile.displayName}
            subtitle={`${isFree ? 'Free plan' : 'Premium'} · View profile`}
            trailing={isFree ? null : undefined}
            hasDivider={false}
            onPress={onOpenProfile}
          />
        </Column>
        {isFree && (
          <Touchable onPress={() => onOpen('Paywall')} style={styles.upgradeButton}>
            <Tag label="Upgrade" tone="accent" />
          </Touchable>
        )}
      </Row>
      <Divider />
      <AiToolsSection />
      <MenuSection title="Explore">
        {renderRow('Community', Users, 'Community', 'Pickups, markets and strategy')}
        {renderRow('Dealers', BadgeCheck, 'Dealers', 'Verified dealers and your quotes')}
        {renderRow('Events', Calendar, 'Coin shows', nextEventText ?? 'Upcoming shows by city')}
        {renderRow('News', Newspaper, 'News', unseenNewsText ?? 'Precious-metals headlines')}
      </MenuSection>
      <MenuSection title="Yours">
        {renderRow('Favorites', Heart, 'Favorites and wish list')}
        {renderRow('MyListings', Store, 'My listings')}
        {renderRow('Sales', Receipt, 'Sales')}
        {renderRow('PriceAlerts', BellRing, 'Price alerts')}
      </MenuSection>
      {user.role === 'admin' && (
        <MenuSection title="Moderation">
          {renderRow('Admin', ShieldCheck, 'Admin', 'Reports, applications and shows')}
        </MenuSection>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  upgradeButton: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingRight: SPACING.lg },
});
