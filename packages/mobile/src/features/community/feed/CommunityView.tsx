import type { Post, PostCategory } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';

import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';

import { POST_CATEGORY_LABELS } from '@fineweight/core/community/post';
import { Button } from '../../../ui/Button';
import { ChipRow } from '../../../ui/ChipRow';
import { EmptyState } from '../../../ui/EmptyState';
import { toOptions } from '../../../ui/option';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SuspensionNotice } from '../../admin/SuspensionNotice';
import { PostSkeleton } from '../PostSkeleton';
import { PostCard } from './PostCard';

export type FeedFilter = 'all' | PostCategory | 'own';

const FILTER_OPTIONS = toOptions<FeedFilter>({ all: 'All', ...POST_CATEGORY_LABELS, own: 'Mine' });

const EMPTY_MESSAGES: Record<FeedFilter, string> = {
  all: 'Show a pickup or ask what other stackers think.',
  pickup: 'Be the first to show what you added to your stack.',
  markets: 'Start a conversation about where spot is heading.',
  strategy: 'Ask how others buy, store and sell.',
  own: 'The posts you write appear here.',
};

export interface CommunityViewProps {
  feed: RemoteData<PagedItems<Post>>;
  filter: FeedFilter;
  onChangeFilter: (filter: FeedFilter) => void;
  onOpenPost: (postId: string) => void;
  onCreatePost: () => Promise<void>;
}

export function CommunityView({
  feed,
  filter,
  onChangeFilter,
  onOpenPost,
  onCreatePost,
}: CommunityViewProps): ReactNode {
  const banner = (
    <>
      <SuspensionNotice />
      <OfflineBanner remote={feed} />
    </>
  );
  return (
    <Screen
      title="Community"
      layout="fixed"
      banner={banner}
      footer={<Button fill label="New post" icon={SquarePen} onPress={onCreatePost} />}
    >
      <ChipRow label="Topic" options={FILTER_OPTIONS} value={filter} onChange={onChangeFilter} />
      <RemoteContent remote={feed} skeleton={<PostSkeleton postCount={4} />}>
        {(pages) => (
          <PagedList
            key={filter}
            pages={pages}
            renderItem={(post) => <PostCard post={post} onOpen={() => onOpenPost(post.id)} />}
            empty={<EmptyState icon={MessagesSquare} title="No posts yet" message={EMPTY_MESSAGES[filter]} />}
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
