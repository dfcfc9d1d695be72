import type { ReactNode } from 'react';

import Ban from 'lucide-react-native/icons/ban';

import { TextButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { List } from '../../ui/PagedList';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Avatar } from '../photos/Avatar';
import { useBlockedUids, useUnblockMember } from './blockedMembers';
import { useCounterpart } from './useCounterpart';

function BlockedMemberRow({ uid }: { uid: string }): ReactNode {
  const { name, avatarUrl } = useCounterpart(uid);
  const unblockMember = useUnblockMember();
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} url={avatarUrl} />}
      trailing={
        <TextButton label="Unblock" accessibilityLabel={`Unblock ${name}`} onPress={() => unblockMember(uid)} />
      }
    />
  );
}

export function BlockedMembersScreen(): ReactNode {
  const items = [...useBlockedUids()].map((id) => ({ id }));
  return (
    <Screen title="Blocked members" layout="fixed" banner={<OfflineBanner />}>
      {items.length > 0 ? (
        <List items={items} renderItem={({ id }) => <BlockedMemberRow uid={id} />} />
      ) : (
        <EmptyState
          icon={Ban}
          title="Nobody is blocked"
          message="Block a member from their profile or a conversation. They can't message you, and you won't see their listings or posts."
        />
      )}
    </Screen>
  );
}
