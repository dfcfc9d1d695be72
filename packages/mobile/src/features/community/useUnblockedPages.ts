import type { QuerySpec } from '@fineweight/core/common/query';
import type { PagedItems, RemoteData } from '../../services/backend/remoteData';

import { mapRemoteData } from '../../services/backend/remoteData';
import { useFreshPages } from '../../services/backend/useFreshPages';
import { useBlockedUids } from '../messages/blockedMembers';

/** Pages through posts or comments, without those whose author the user has blocked. */
export function useUnblockedPages<Item extends { authorId: string }>(
  spec: QuerySpec<Item>,
): RemoteData<PagedItems<Item>> {
  const blockedUids = useBlockedUids();
  return mapRemoteData(useFreshPages(spec), (pages) => ({
    ...pages,
    items: pages.items.filter(({ authorId }) => !blockedUids.has(authorId)),
  }));
}
