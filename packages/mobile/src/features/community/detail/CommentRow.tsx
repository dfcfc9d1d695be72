import type { PostComment } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../../ui/Button';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { Byline, BYLINE_AVATAR_SIZE } from '../Byline';
import { useContentMenu } from '../useContentMenu';

export interface CommentRowProps {
  comment: PostComment;
  onEdit: (() => unknown) | null;
  onDelete: () => Promise<void>;
}

export function CommentRow({ comment, onEdit, onDelete }: CommentRowProps): ReactNode {
  const { id, postId, authorId, body, createdAt, editedAt } = comment;
  const openMenu = useContentMenu({
    target: { targetType: 'comment', targetId: id, postId },
    authorId,
    onEdit,
    onDelete,
  });
  return (
    <Column style={styles.row}>
      <Row>
        <Byline authorId={authorId} createdAt={createdAt} editedAt={editedAt} />
        <IconButton label="Comment options" icon={Ellipsis} color="textMuted" onPress={openMenu} />
      </Row>
      <Text selectable style={styles.body}>
        {body}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { paddingLeft: BYLINE_AVATAR_SIZE + SPACING.md, paddingRight: SPACING.md },
  row: { paddingBottom: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
});
