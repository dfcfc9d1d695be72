import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useAppNavigation } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast';
import { useCommentActions } from '../useCommentActions';
import { CommentFormView } from './CommentFormView';

export function CommentFormScreen({ route }: RouteProps<'CommentForm'>): ReactNode {
  const { postId, commentId, initialBody } = route.params;
  const navigation = useAppNavigation();
  const { saveComment } = useCommentActions(postId);

  async function saveChanges(body: string): Promise<void> {
    await saveComment(commentId, body);
    showToast('Comment saved');
    navigation.goBack();
  }

  return <CommentFormView initialBody={initialBody} onSave={saveChanges} />;
}
