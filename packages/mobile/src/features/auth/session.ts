import type { Profile } from '@fineweight/core/auth/profile';
import type { User } from '@fineweight/core/auth/user';
import type { Currency } from '@fineweight/core/common/currency';
import type { Preferences } from '@fineweight/core/settings/preferences';

import { createContext, use } from 'react';

/** The signed-in user. It is cached on the device and follows the server while online. */
export interface Session {
  uid: string;
  user: User;
  profile: Profile;
  preferences: Preferences;
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession must be called below SessionContext.');
  return session;
}

export function useCurrency(): Currency {
  return useSession().preferences.currency;
}
