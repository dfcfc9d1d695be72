import type { PromptOption } from '../../ui/prompts';
import type { Counterpart } from './useCounterpart';

import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import UserRound from 'lucide-react-native/icons/user-round';

import { useAppNavigation } from '../../ui/navigation';
import { usePrompts } from '../../ui/prompts';
import { useBlockedUids, useBlockMember, useUnblockMember } from './blockedMembers';

/** Returns a function that opens the sheet with the profile, report and block actions. */
export function useCounterpartMenu({ uid, name }: Counterpart): () => Promise<void> {
  const navigation = useAppNavigation();
  const { chooseOption } = usePrompts();
  const blockMember = useBlockMember();
  const unblockMember = useUnblockMember();
  const isBlocked = useBlockedUids().has(uid);

  const options: PromptOption<() => unknown>[] = [
    { label: 'View profile', icon: UserRound, value: () => navigation.navigate('MemberProfile', { uid }) },
    { label: 'Report', icon: Flag, value: () => navigation.navigate('Report', { targetType: 'user', targetId: uid }) },
    isBlocked
      ? { label: 'Unblock', icon: Ban, value: () => unblockMember(uid) }
      : { label: 'Block', icon: Ban, isDestructive: true, value: () => blockMember(uid, name) },
  ];

  return async () => {
    const option = await chooseOption(name, options);
    await option?.value();
  };
}
