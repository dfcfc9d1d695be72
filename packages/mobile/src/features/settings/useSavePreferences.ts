import type { Preferences } from '@fineweight/core/settings/preferences';

import { getPreferencesPath } from '@fineweight/core/settings/preferences';
import { useOwnDocuments } from '../../services/backend/useOwnDocuments';
import { useSession } from '../auth/session';

/** The session shows the change before the server confirms it, and reverts it if the write is refused. */
export function useSavePreferences(): (changes: Partial<Preferences>) => Promise<void> {
  const { uid } = useSession();
  const { saveDocument } = useOwnDocuments();
  return (changes) => saveDocument(getPreferencesPath(uid), changes);
}
