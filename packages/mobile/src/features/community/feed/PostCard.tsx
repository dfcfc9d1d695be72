import type { Post } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Divider } from '../../../ui/Card';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { PostCounters } from '../PostCounters';
import { PostHeader } from '../PostHeader';
import { PostPhotos } from './PostPhotos';

const MAX_BODY_LINES = 6;

export interface PostCardProps {
  post: Post;
  onOpen: () => void;
}

export function PostCard({ post, onOpen }: PostCardProps): ReactNode {
  return (
    <>
      <Column inset style={styles.card}>
        <PostHeader post={post} />
        <Touchable onPress={onOpen} style={styles.content}>
          <Text numberOfLines={MAX_BODY_LINES}>{post.body}</Text>
          <PostPhotos photoUrls={post.photoUrls} />
        </Touchable>
        {/* The list reuses a card for another post. The key keeps a pending like with its own post. */}
        <PostCounters key={post.id} post={post} onOpenComments={onOpen} />
      </Column>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs, paddingTop: SPACING.md },
  content: { gap: SPACING.md, paddingBottom: SPACING.xs, paddingTop: SPACING.sm },
});
