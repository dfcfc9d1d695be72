import type { ReactNode } from 'react';
import type { FeedFilter } from './CommunityView';

import { useState } from 'react';

import { createAuthorPostsQuery, createFeedQuery } from '@fineweight/core/community/queries';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { useOpenPostForm } from '../useOpenPostForm';
import { useUnblockedPages } from '../useUnblockedPages';
import { CommunityView } from './CommunityView';

export function CommunityScreen(): ReactNode {
  const { uid } = useSession();
  const navigation = useAppNavigation();
  const openPostForm = useOpenPostForm();
  const [filter, setFilter] = useState<FeedFilter>('all');
  const category = filter === 'all' || filter === 'own' ? null : filter;
  const feed = useUnblockedPages(filter === 'own' ? createAuthorPostsQuery(uid) : createFeedQuery(category));

  return (
    <CommunityView
      feed={feed}
      filter={filter}
      onChangeFilter={setFilter}
      onOpenPost={(postId) => navigation.navigate('PostDetail', { postId })}
      onCreatePost={() => openPostForm({ category: category ?? undefined })}
    />
  );
}
