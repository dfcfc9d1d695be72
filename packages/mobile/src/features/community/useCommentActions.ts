import { deleteCommentContract, saveCommentContract } from '@fineweight/core/community/contracts';
import { getCommentsPath, getPostPath } from '@fineweight/core/community/post';
import { useCallable } from '../../services/backend/useCallable';
import { useRefetch } from '../../services/backend/useFetchedData';
import { showToast } from '../../ui/toast';

export interface CommentActions {
  saveComment: (commentId: string, body: string) => Promise<void>;
  deleteComment: (commentId: string) => Promise<void>;
}

export function useCommentActions(postId: string): CommentActions {
  const refetch = useRefetch();
  const callSaveComment = useCallable(saveCommentContract);
  const callDeleteComment = useCallable(deleteCommentContract);

  function refetchPost(): void {
    refetch(getPostPath(postId));
    refetch(getCommentsPath(postId));
  }

  return {
    async saveComment(commentId, body) {
      await callSaveComment({ postId, commentId, body });
      refetchPost();
    },
    async deleteComment(commentId) {
      await callDeleteComment({ postId, commentId });
      refetchPost();
      showToast('Comment deleted');
    },
  };
}
