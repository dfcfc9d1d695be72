import type { Profile } from '@fineweight/core/auth/profile';
import type { ReactNode } from 'react';

import { getProfilePath } from '@fineweight/core/auth/profile';
import { useRefetch } from '../../services/backend/useFetchedData';
import { useOwnDocuments } from '../../services/backend/useOwnDocuments';
import { useAppNavigation } from '../../ui/navigation';
import { useSession } from '../auth/session';
import { DisplayNameView } from './DisplayNameView';

export function DisplayNameScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { uid, profile } = useSession();
  const { saveDocument } = useOwnDocuments();
  const refetch = useRefetch();

  async function saveDisplayName(fields: Pick<Profile, 'displayName'>): Promise<void> {
    await saveDocument(getProfilePath(uid), fields);
    refetch(getProfilePath(uid));
    navigation.goBack();
  }

  return <DisplayNameView displayName={profile.displayName} onSave={saveDisplayName} />;
}
