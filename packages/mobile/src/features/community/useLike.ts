import type { Like, Post } from '@fineweight/core/community/post';

import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';

import { setLikeContract } from '@fineweight/core/community/contracts';
import { getLikePath } from '@fineweight/core/community/post';
import { getReadyData } from '../../services/backend/remoteData';
import { useCallable } from '../../services/backend/useCallable';
import { useFetchedDocument } from '../../services/backend/useFetchedData';
import { showErrorToast } from '../../ui/toast';
import { useSession } from '../auth/session';
import { updateCachedPost } from './postCache';
import { useRequirePosting } from './useRequirePosting';

export interface LikeState {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => Promise<void>;
}

/** Shows the newest pending request over the confirmed state. A failed request is no longer pending, so it rolls back. */
export function useLike({ id: postId, likeCount }: Post): LikeState {
  const { uid } = useSession();
  const queryClient = useQueryClient();
  const requirePosting = useRequirePosting();
  const setLike = useCallable(setLikeContract);
  const likePath = getLikePath(postId, uid);

  const { mutate } = useMutation({
    mutationKey: [likePath],
    // Requests in one scope run in order, so the last tap wins.
    scope: { id: likePath },
    networkMode: 'always',
    async mutationFn(isLiked: boolean) {
      const response = await setLike({ postId, isLiked });
      await queryClient.cancelQueries({ queryKey: [likePath] });
      const like: Like | null = isLiked ? { postId, userId: uid, createdAt: Date.now() } : null;
      queryClient.setQueryData([likePath], like);
      updateCachedPost(queryClient, postId, (post) => ({ ...post, ...response }));
    },
    onError: showErrorToast,
  });

  const pendingStates = useMutationState({
    filters: { mutationKey: [likePath], status: 'pending' },
    select: ({ state }) => state.variables as boolean,
  });
  const isLikeConfirmed = Boolean(getReadyData(useFetchedDocument(likePath)));
  const isLiked = pendingStates.at(-1) ?? isLikeConfirmed;

  return {
    isLiked,
    likeCount: likeCount + Number(isLiked) - Number(isLikeConfirmed),
    async toggleLike() {
      if (isLiked || (await requirePosting())) mutate(!isLiked);
    },
  };
}
