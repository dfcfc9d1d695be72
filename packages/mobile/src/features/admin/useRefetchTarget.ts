import type { ReportTarget } from '@fineweight/core/admin/report';

import { getCommentsPath, getPostPath, POSTS_PATH } from '@fineweight/core/community/post';
import { getListingPath, LISTINGS_PATH } from '@fineweight/core/marketplace/listing';
import { useRefetch } from '../../services/backend/useFetchedData';

function getAffectedPaths(target: ReportTarget): string[] {
  switch (target.targetType) {
    case 'post':
      return [POSTS_PATH, getPostPath(target.targetId)];
    case 'listing':
      return [LISTINGS_PATH, getListingPath(target.targetId)];
    case 'comment':
      return [getPostPath(target.postId), getCommentsPath(target.postId)];
    case 'user':
      return [];
  }
}

/** Returns a function that reloads a target after a report or resolution, which may have hidden or restored it. */
export function useRefetchTarget(): (target: ReportTarget) => void {
  const refetch = useRefetch();
  return (target) => getAffectedPaths(target).forEach((path) => refetch(path));
}
