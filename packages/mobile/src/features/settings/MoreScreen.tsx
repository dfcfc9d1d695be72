import type { ReactNode } from 'react';

import { useAppNavigation } from '../../ui/navigation';
import { useSession } from '../auth/session';
import { useNextEventText } from '../events/useNextEventText';
import { useUnseenNewsText } from '../news/useLatestNews';
import { MoreView } from './MoreView';

export function MoreScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const nextEventText = useNextEventText();
  const unseenNewsText = useUnseenNewsText();
  return (
    <MoreView
      nextEventText={nextEventText}
      unseenNewsText={unseenNewsText}
      onOpen={(destination) => navigation.navigate(destination)}
      onOpenProfile={() => navigation.navigate('MemberProfile', { uid })}
    />
  );
}
