import type { Post } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';

import { useQueryClient } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet } from 'react-native';

import { deletePostContract } from '@fineweight/core/community/contracts';
import { POST_CATEGORY_LABELS } from '@fineweight/core/community/post';
import { useCallable } from '../../services/backend/useCallable';
import { IconButton } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Column, Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { SPACING } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Byline } from './Byline';
import { updateCachedPost } from './postCache';
import { useContentMenu } from './useContentMenu';
import { useOpenPostForm } from './useOpenPostForm';

export interface PostHeaderProps {
  post: Post;
  onDeleted?: () => void;
}

/** The byline, topic and menu of a post, and the reason when other users cannot see it. */
export function PostHeader({ post, onDeleted }: PostHeaderProps): ReactNode {
  const { id: postId, authorId, status, category } = post;
  const queryClient = useQueryClient();
  const openPostForm = useOpenPostForm();
  const deletePost = useCallable(deletePostContract);
  const openMenu = useContentMenu({
    target: { targetType: 'post', targetId: postId },
    authorId,
    onEdit: status === 'active' ? () => openPostForm({ postId }) : null,
    async onDelete() {
      await deletePost({ postId });
      onDeleted?.();
      updateCachedPost(queryClient, postId, () => null);
      showToast('Post deleted');
    },
  });

  return (
    <Column gap="sm">
      <Row gap="xs" style={styles.row}>
        <Byline authorId={authorId} createdAt={post.createdAt} editedAt={post.editedAt} />
        <Tag label={POST_CATEGORY_LABELS[category]} tone={category === 'pickup' ? 'accent' : 'neutral'} />
        <IconButton label="Post options" icon={Ellipsis} color="textMuted" onPress={openMenu} />
      </Row>
      {status === 'hidden' && (
        <Notice
          tone="warning"
          icon={EyeOff}
          message="Hidden after reports from members, until a moderator reviews it."
        />
      )}
      {status === 'removed' && (
        <Notice tone="loss" icon={EyeOff} message="Removed by a moderator. Other members can't see it." />
      )}
    </Column>
  );
}

// The negative margin aligns the menu icon, not its touch area, with the screen edge.
const styles = StyleSheet.create({ row: { marginRight: -SPACING.md } });
