import type { Post } from '@fineweight/core/community/post';
import type { Firestore } from 'firebase/firestore';
import type { RemoteData } from '../../services/backend/remoteData';

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { doc, getDocFromServer } from 'firebase/firestore';

import { getPostPath } from '@fineweight/core/community/post';
import { toRemoteData } from '../../services/backend/remoteData';
import { throwAppError, toAppError } from '../../services/backend/toAppError';
import { useServices } from '../../services/services';
import { updateCachedPost } from './postCache';

async function fetchPost(firestore: Firestore, postId: string): Promise<Post | null> {
  try {
    const snapshot = await getDocFromServer(doc(firestore, getPostPath(postId)));
    return (snapshot.data() as Post | undefined) ?? null;
  } catch (error) {
    // The rules refuse a post that is deleted, or that is hidden or removed and belongs to another user.
    return toAppError(error).code === 'forbidden' ? null : throwAppError(error);
  }
}

/** Reads a post on every mount and passes it on to the loaded feeds. The data is null when it is unavailable. */
export function usePost(postId: string): RemoteData<Post | null> {
  const { firestore } = useServices().backend;
  const queryClient = useQueryClient();

  async function loadPost(): Promise<Post | null> {
    const post = await fetchPost(firestore, postId);
    updateCachedPost(queryClient, postId, () => post);
    return post;
  }

  return toRemoteData(useQuery({ queryKey: [getPostPath(postId)], queryFn: loadPost, staleTime: 0 }));
}
