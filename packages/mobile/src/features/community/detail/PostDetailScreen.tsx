import type { Post, PostComment } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { getPostPath } from '@fineweight/core/community/post';
import { createCommentsQuery } from '@fineweight/core/community/queries';
import { getReadyData, mapRemoteData } from '../../../services/backend/remoteData';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { useAppNavigation } from '../../../ui/navigation';
import { showToast } from '../../../ui/toast';
import { useBlockedUids } from '../../messages/blockedMembers';
import { UnavailablePostView } from '../UnavailablePostView';
import { useCommentActions } from '../useCommentActions';
import { usePost } from '../usePost';
import { useRequirePosting } from '../useRequirePosting';
import { useUnblockedPages } from '../useUnblockedPages';
import { PostDetailView } from './PostDetailView';

function PostDetail({ post }: { post: Post }): ReactNode {
  const postId = post.id;
  const navigation = useAppNavigation();
  const refetch = useRefetch();
  const requirePosting = useRequirePosting();
  const { saveComment, deleteComment } = useCommentActions(postId);
  const comments = mapRemoteData(useUnblockedPages(createCommentsQuery(postId)), (pages) => ({
    ...pages,
    refresh() {
      refetch(getPostPath(postId));
      return pages.refresh();
    },
  }));

  async function addComment(commentId: string, body: string): Promise<void> {
    await saveComment(commentId, body);
    showToast('Comment posted');
  }

  async function editComment({ id, body }: PostComment): Promise<void> {
    if (!(await requirePosting())) return;
    navigation.navigate('CommentForm', { postId, commentId: id, initialBody: body });
  }

  return (
    <PostDetailView
      post={post}
      comments={comments}
      onUpgrade={requirePosting}
      onPostDeleted={navigation.goBack}
      onSaveComment={addComment}
      onEditComment={editComment}
      onDeleteComment={deleteComment}
    />
  );
}

export function PostDetailScreen({ route }: RouteProps<'PostDetail'>): ReactNode {
  const blockedUids = useBlockedUids();
  const remotePost = usePost(route.params.postId);
  const post = getReadyData(remotePost);
  if (!post || blockedUids.has(post.authorId)) return <UnavailablePostView remotePost={remotePost} />;
  return <PostDetail key={post.id} post={post} />;
}
