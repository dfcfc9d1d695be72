import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import { TextButton } from '../../ui/Button';
import { RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Splash } from '../../ui/Splash';
import { useEndSession } from './useEndSession';

export interface AccountLoadingScreenProps {
  remoteUser: RemoteData<unknown>;
}

/** Shown after signing in on a device that has no cached account yet. */
export function AccountLoadingScreen({ remoteUser }: AccountLoadingScreenProps): ReactNode {
  const endSession = useEndSession();
  return (
    <Screen kind="root">
      <RemoteContent remote={remoteUser} skeleton={<Splash />}>
        {() => <Splash />}
      </RemoteContent>
      <TextButton label="Cancel" color="textMuted" onPress={endSession} />
    </Screen>
  );
}
