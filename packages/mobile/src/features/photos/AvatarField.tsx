import type { ReactNode } from 'react';

import { getProfilePath } from '@fineweight/core/auth/profile';
import { useRefetch } from '../../services/backend/useFetchedData';
import { useOwnDocuments } from '../../services/backend/useOwnDocuments';
import { useServices } from '../../services/services';
import { useSession } from '../auth/session';
import { AvatarFieldView } from './AvatarFieldView';
import { useUploadPhoto } from './useUploadPhotos';

/** Shows the signed-in user's avatar, and saves a change to the profile at once. */
export function AvatarField(): ReactNode {
  const { uid, profile } = useSession();
  const { mediaStore } = useServices();
  const { saveDocument } = useOwnDocuments();
  const uploadPhoto = useUploadPhoto();
  const refetch = useRefetch();

  async function saveAvatar(uri: string | null): Promise<void> {
    const previousUrl = profile.avatarUrl;
    await saveDocument(getProfilePath(uid), { avatarUrl: uri && (await uploadPhoto(uri)) });
    refetch(getProfilePath(uid));
    // If this request fails, the server's cleanup job deletes the photo later.
    if (previousUrl) mediaStore.removeFile(previousUrl).catch(() => undefined);
  }

  return <AvatarFieldView name={profile.displayName} url={profile.avatarUrl} onSave={saveAvatar} />;
}
