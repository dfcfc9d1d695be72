import type { ReactNode } from 'react';
import type { ListRowProps } from '../../ui/ListRow';

import { getReadyData } from '../../services/backend/remoteData';
import { ListRow } from '../../ui/ListRow';
import { getMemberName, useMember } from '../auth/useMember';
import { Avatar } from '../photos/Avatar';

export interface MemberRowProps extends Omit<ListRowProps, 'title' | 'leading'> {
  uid: string;
}

export function MemberRow({ uid, ...rowProps }: MemberRowProps): ReactNode {
  const member = useMember(uid);
  const name = getMemberName(member);
  const avatar = <Avatar name={name} url={getReadyData(member)?.avatarUrl} size={36} />;
  return <ListRow title={name} leading={avatar} {...rowProps} />;
}
