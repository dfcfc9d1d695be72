import type { PostFields } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { savePostContract } from '@fineweight/core/community/contracts';
import { createPickupFields } from '@fineweight/core/community/pickup';
import { getPostPath, POSTS_PATH } from '@fineweight/core/community/post';
import { getReadyData } from '../../../services/backend/remoteData';
import { useCallable } from '../../../services/backend/useCallable';
import { useRefetch } from '../../../services/backend/useFetchedData';
import { useAppNavigation } from '../../../ui/navigation';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { useUploadPhotos } from '../../photos/useUploadPhotos';
import { useHolding } from '../../portfolio/holdingStoreContext';
import { UnavailablePostView } from '../UnavailablePostView';
import { usePost } from '../usePost';
import { useRequirePosting } from '../useRequirePosting';
import { PostFormView } from './PostFormView';

function useSavePost(postId: string, onSaved: () => void): (fields: PostFields) => Promise<void> {
  const queryClient = useQueryClient();
  const refetch = useRefetch();
  const requirePosting = useRequirePosting();
  const uploadPhotos = useUploadPhotos();
  const requestPushPermission = useRequestPushPermission();
  const savePost = useCallable(savePostContract);

  return async (fields) => {
    if (!(await requirePosting())) return;
    const post = await savePost({ ...fields, postId, photoUrls: await uploadPhotos(fields.photoUrls) });
    queryClient.setQueryData([getPostPath(postId)], post);
    refetch(POSTS_PATH);
    onSaved();
    void requestPushPermission();
  };
}

function NewPostForm({ holdingId, category = 'pickup' }: AppRoutes['PostForm']): ReactNode {
  const navigation = useAppNavigation();
  const holding = useHolding(holdingId);
  const [postId] = useState(createId);
  const savePost = useSavePost(postId, () => navigation.replace('PostDetail', { postId }));
  const initialFields = holding ? createPickupFields(holding) : { category, body: '', photoUrls: [] };
  return <PostFormView isEditing={false} initialFields={initialFields} onSave={savePost} />;
}

function EditPostForm({ postId }: { postId: string }): ReactNode {
  const navigation = useAppNavigation();
  const remotePost = usePost(postId);
  const savePost = useSavePost(postId, navigation.goBack);
  const post = getReadyData(remotePost);
  if (!post) return <UnavailablePostView remotePost={remotePost} />;
  const { category, body, photoUrls } = post;
  return <PostFormView isEditing initialFields={{ category, body, photoUrls }} onSave={savePost} />;
}

export function PostFormScreen({ route }: RouteProps<'PostForm'>): ReactNode {
  const { postId } = route.params;
  return postId ? <EditPostForm postId={postId} /> : <NewPostForm {...route.params} />;
}
