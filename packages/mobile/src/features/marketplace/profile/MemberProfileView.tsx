import type { WishItem } from '@fineweight/core/favorites/wishItem';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { Member } from '../../auth/useMember';

import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import Store from 'lucide-react-native/icons/store';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getReadyData } from '../../../services/backend/remoteData';
import { Button, IconButton, TextButton } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { ListSkeleton } from '../../../ui/Skeleton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { DELETED_USER_NAME } from '../../auth/useMember';
import { WishRow } from '../../favorites/wishList/WishRow';
import { Avatar } from '../../photos/Avatar';
import { describeReputation } from '../describeReputation';
import { MemberName } from '../MemberName';

const COLLAPSED_WISH_COUNT = 4;

export interface MemberProfileViewProps {
  member: RemoteData<Member | null>;
  wishes: RemoteData<WishItem[]>;
  listings: ReactNode;
  isOwn: boolean;
  isBlocked: boolean;
  onEditWishList: () => void;
  onOpenDealer: () => void;
  onReport: () => void;
  onBlock: (displayName: string) => Promise<unknown>;
  onUnblock: () => Promise<void>;
}

function WishRows({ wishes }: { wishes: WishItem[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (wishes.length === 0) {
    return (
      <Column inset>
        <Text color="textMuted">Nothing on the wish list yet.</Text>
      </Column>
    );
  }
  const shownWishes = isExpanded ? wishes : wishes.slice(0, COLLAPSED_WISH_COUNT);
  return (
    <>
      {shownWishes.map((wish) => (
        <WishRow key={wish.id} wish={wish} />
      ))}
      {shownWishes.length < wishes.length && (
        <TextButton label={`Show all ${wishes.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

export function MemberProfileView({
  member: remoteMember,
  wishes,
  listings,
  isOwn,
  isBlocked,
  onEditWishList,
  onOpenDealer,
  onReport,
  onBlock,
  onUnblock,
}: MemberProfileViewProps): ReactNode {
  const displayName = getReadyData(remoteMember)?.displayName;
  const actions = displayName && !isOwn && (
    <>
      {!isBlocked && <IconButton label="Block member" icon={Ban} onPress={() => onBlock(displayName)} />}
      <IconButton label="Report member" icon={Flag} onPress={onReport} />
    </>
  );

  function renderMember(member: Member | null): ReactNode {
    if (!member) return <EmptyState icon={UserX} title={DELETED_USER_NAME} message="This account no longer exists." />;
    if (isBlocked) {
      return (
        <EmptyState
          icon={Ban}
          title={`You blocked ${member.displayName}`}
          message="Their listings and wish list are hidden."
        >
          <Button label="Unblock" variant="secondary" onPress={onUnblock} />
        </EmptyState>
      );
    }
    return (
      <Column gap="md">
        <Column inset gap="lg" style={styles.identity}>
          <Row gap="lg">
            <Avatar name={member.displayName} url={member.avatarUrl} size={64} />
            <Column fill gap="xs">
              <MemberName member={member} role="heading" variant="header" numberOfLines={2} />
              <Text variant="secondary" color="textMuted">
                {describeReputation(member)}
              </Text>
            </Column>
          </Row>
          {member.isVerifiedDealer && (
            <Button label="Dealer profile" icon={Store} variant="secondary" onPress={onOpenDealer} />
          )}
        </Column>
        <Column>
          <SectionHeader title="Wish list" action={isOwn ? { label: 'Edit', onPress: onEditWishList } : undefined} />
          <RemoteContent remote={wishes} skeleton={<ListSkeleton rowCount={2} />}>
            {(items) => <WishRows wishes={items} />}
          </RemoteContent>
        </Column>
        <Column>
          <SectionHeader title="Active listings" />
          {listings}
        </Column>
      </Column>
    );
  }

  return (
    <Screen title="Profile" layout="flush" actions={actions} banner={<OfflineBanner remote={remoteMember} />}>
      <RemoteContent remote={remoteMember}>{renderMember}</RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { paddingTop: SPACING.sm } });
