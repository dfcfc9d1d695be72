import type { Post } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';

import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { StyleSheet } from 'react-native';

import { formatCount, formatNumber } from '../../ui/formatNumber';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useLike } from './useLike';

export interface PostCountersProps {
  post: Post;
  /** Without it, the comment count is not shown. */
  onOpenComments?: () => void;
}

export function PostCounters({ post, onOpenComments }: PostCountersProps): ReactNode {
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const likeColor = isLiked ? 'accentText' : 'textMuted';
  return (
    <Row gap="lg">
      <Touchable
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        disabled={post.status !== 'active'}
        onPress={toggleLike}
        style={styles.counter}
      >
        <Icon icon={Heart} size={20} color={likeColor} isFilled={isLiked} />
        <Text variant="secondaryMedium" color={likeColor} isTabular>
          {formatNumber(likeCount)}
        </Text>
      </Touchable>
      {onOpenComments && (
        <Touchable
          aria-label={formatCount(post.commentCount, 'comment')}
          onPress={onOpenComments}
          style={styles.counter}
        >
          <Icon icon={MessageCircle} size={20} color="textMuted" />
          <Text variant="secondaryMedium" color="textMuted" isTabular>
            {formatNumber(post.commentCount)}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
  },
});
