import type { User } from '@fineweight/core/auth/user';
import type { DocumentPath } from '@fineweight/core/common/query';
import type { RemoteData } from '../../services/backend/remoteData';
import type { StoredAtom } from '../../services/state/storedAtom';
import type { Session } from './session';

import { onAuthStateChanged, signOut } from 'firebase/auth';
import { useAtom, useAtomValue, useStore } from 'jotai';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { getProfilePath, profileSchema } from '@fineweight/core/auth/profile';
import { getUserPath } from '@fineweight/core/auth/user';
import { getErrorCode } from '@fineweight/core/common/appError';
import { getPreferencesPath, preferencesSchema } from '@fineweight/core/settings/preferences';
import { getReadyData } from '../../services/backend/remoteData';
import { useLiveDocument } from '../../services/backend/useLiveData';
import { useServices } from '../../services/services';
import { createStoredAtom, signedInUidAtom } from '../../services/state/storedAtom';
import { useEndSession } from './useEndSession';

export type AuthState =
  | { status: 'signedOut' }
  | { status: 'loadingAccount'; remoteUser: RemoteData<unknown> }
  | { status: 'onboarding' }
  | { status: 'ready'; session: Session };

function createAccountAtom<Document>(key: string, schema: z.ZodType<Document>): StoredAtom<Document | null> {
  return createStoredAtom({ key, scope: 'user', schema: schema.nullable(), defaultValue: null });
}

const userAtom = createAccountAtom(
  'user.v1',
  z.custom<User>((value) => value instanceof Object && 'authSubject' in value),
);
const profileAtom = createAccountAtom('profile.v1', profileSchema);
const preferencesAtom = createAccountAtom('preferences.v1', preferencesSchema);

/** Returns the cached copy of a document, which follows the server, and the state of that subscription. */
function useCachedDocument<Document>(
  cacheAtom: StoredAtom<Document | null>,
  path: DocumentPath<Document> | null,
): [Document | null, RemoteData<Document | null>] {
  const [cachedDocument, setCachedDocument] = useAtom(cacheAtom);
  const remote = useLiveDocument(path);
  const document = getReadyData(remote);
  useEffect(() => {
    if (document) void setCachedDocument(document);
  }, [document, setCachedDocument]);
  return [cachedDocument, remote];
}

/** Follows Firebase Auth. The first event reports the session that it restored from the keychain. */
function useSignedInUid(): string | null {
  const { auth } = useServices().backend;
  const store = useStore();

  useEffect(() => {
    let isFirstEvent = true;
    return onAuthStateChanged(auth, (authUser) => {
      // The iOS keychain survives an uninstall and the app lock setting does not, so a new install signs in again.
      const isFromPreviousInstall = isFirstEvent && authUser !== null && store.get(signedInUidAtom) === null;
      isFirstEvent = false;
      void (isFromPreviousInstall ? signOut(auth) : store.set(signedInUidAtom, authUser?.uid ?? null));
    });
  }, [auth, store]);

  return useAtomValue(signedInUidAtom);
}

export function useAuthState(): AuthState {
  const { auth } = useServices().backend;
  const uid = useSignedInUid();
  const endSession = useEndSession();

  const [user, remoteUser] = useCachedDocument(userAtom, uid ? getUserPath(uid) : null);
  const [profile] = useCachedDocument(profileAtom, uid ? getProfilePath(uid) : null);
  const [preferences] = useCachedDocument(preferencesAtom, uid ? getPreferencesPath(uid) : null);

  // The rules refuse a signed-in user their own document only after the account has been deleted.
  const isRefused = remoteUser.status === 'error' && getErrorCode(remoteUser.error) === 'forbidden';
  useEffect(() => {
    if (isRefused && auth.currentUser?.uid === uid) void endSession();
  }, [auth, endSession, isRefused, uid]);

  const session = useMemo(
    () => (uid && user && profile && preferences ? { uid, user, profile, preferences } : null),
    [preferences, profile, uid, user],
  );
  if (!uid) return { status: 'signedOut' };
  if (getReadyData(remoteUser) === null) return { status: 'onboarding' };
  return session ? { status: 'ready', session } : { status: 'loadingAccount', remoteUser };
}
