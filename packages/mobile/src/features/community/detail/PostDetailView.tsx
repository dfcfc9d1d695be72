import type { Post, PostComment } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';

import Crown from 'lucide-react-native/icons/crown';

import { Button } from '../../../ui/Button';
import { Divider } from '../../../ui/Card';
import { formatCount } from '../../../ui/formatNumber';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { ListSkeleton } from '../../../ui/Skeleton';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { usePlanLimits } from '../../membership/usePlan';
import { PhotoCarousel } from '../../photos/PhotoCarousel';
import { PostCounters } from '../PostCounters';
import { PostHeader } from '../PostHeader';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';

/** Keeps the list, whose header is the post, mounted while the comments load. */
const UNLOADED_PAGES: PagedItems<PostComment> = {
  items: [],
  hasMore: false,
  hasLoadMoreFailed: false,
  loadMore: () => undefined,
  refresh: () => Promise.resolve(),
};

export interface PostDetailViewProps {
  post: Post;
  comments: RemoteData<PagedItems<PostComment>>;
  onUpgrade: () => Promise<unknown>;
  onPostDeleted: () => void;
  onSaveComment: (commentId: string, body: string) => Promise<void>;
  onEditComment: (comment: PostComment) => Promise<void>;
  onDeleteComment: (commentId: string) => Promise<void>;
}

export function PostDetailView({
  post,
  comments,
  onUpgrade,
  onPostDeleted,
  onSaveComment,
  onEditComment,
  onDeleteComment,
}: PostDetailViewProps): ReactNode {
  const isActive = post.status === 'active';
  const composer = usePlanLimits().communityPosting ? (
    <CommentComposer onSave={onSaveComment} />
  ) : (
    <Button fill variant="secondary" icon={Crown} label="Comment with Premium" onPress={onUpgrade} />
  );

  const header = (
    <>
      <Column inset gap="sm">
        <PostHeader post={post} onDeleted={onPostDeleted} />
        <Text selectable>{post.body}</Text>
        <PhotoCarousel urls={post.photoUrls} />
        <PostCounters post={post} />
      </Column>
      <Divider />
      <SectionHeader title={post.commentCount > 0 ? formatCount(post.commentCount, 'comment') : 'Comments'} />
    </>
  );
  const emptyComments = (
    <RemoteContent remote={comments} skeleton={<ListSkeleton rowCount={2} />}>
      {() => (
        <Column inset>
          <Text color="textMuted">No comments yet.</Text>
        </Column>
      )}
    </RemoteContent>
  );

  return (
    <Screen title="Post" layout="fixed" banner={<OfflineBanner />} footer={isActive && composer}>
      <PagedList
        pages={comments.status === 'ready' ? comments.data : UNLOADED_PAGES}
        ListHeaderComponent={header}
        empty={emptyComments}
        renderItem={(comment) => (
          <CommentRow
            comment={comment}
            onEdit={isActive ? () => onEditComment(comment) : null}
            onDelete={() => onDeleteComment(comment.id)}
          />
        )}
      />
    </Screen>
  );
}
