import type { EpochMs } from '@fineweight/core/common/time';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { getReadyData } from '../../services/backend/remoteData';
import { formatTimeAgo } from '../../ui/formatDate';
import { useAppNavigation } from '../../ui/navigation';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useNow } from '../../ui/useNow';
import { getMemberName, useMember } from '../auth/useMember';
import { MemberName } from '../marketplace/MemberName';
import { Avatar } from '../photos/Avatar';

export const BYLINE_AVATAR_SIZE = 36;

export interface BylineProps {
  authorId: string;
  createdAt: EpochMs;
  editedAt: EpochMs | null;
}

/** The author and age of a post or comment. It opens the author's profile. */
export function Byline({ authorId, createdAt, editedAt }: BylineProps): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const remoteAuthor = useMember(authorId);
  const author = getReadyData(remoteAuthor);
  const name = getMemberName(remoteAuthor);
  return (
    <Touchable onPress={() => navigation.navigate('MemberProfile', { uid: authorId })} style={styles.byline}>
      <Avatar name={name} url={author?.avatarUrl} size={BYLINE_AVATAR_SIZE} />
      <Column fill>
        <MemberName
          variant="bodyMedium"
          member={{ displayName: name, isVerifiedDealer: author?.isVerifiedDealer ?? false }}
        />
        <Text variant="secondary" color="textMuted" numberOfLines={1}>
          {formatTimeAgo(createdAt, now)}
          {editedAt === null ? '' : ' · edited'}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  byline: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.md, minHeight: MIN_TOUCH_SIZE },
});
