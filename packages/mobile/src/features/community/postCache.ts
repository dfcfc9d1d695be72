import type { Post } from '@fineweight/core/community/post';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import type { Page } from '../../services/backend/useFetchedData';

import { getPostPath, POSTS_PATH } from '@fineweight/core/community/post';

/**
 * Changes one post in its own query and in every loaded feed, which saves reloading their pages.
 * When `update` returns null, the post leaves the feeds.
 */
export function updateCachedPost(queryClient: QueryClient, postId: string, update: (post: Post) => Post | null): void {
  function updatePage(page: Page<Post, unknown>): Page<Post, unknown> {
    return { ...page, items: page.items.flatMap((post) => (post.id === postId ? (update(post) ?? []) : post)) };
  }

  queryClient.setQueryData<Post | null>([getPostPath(postId)], (post) => post && update(post));
  queryClient.setQueriesData<InfiniteData<Page<Post, unknown>>>(
    { queryKey: [POSTS_PATH] },
    (feed) => feed && { ...feed, pages: feed.pages.map(updatePage) },
  );
}
