import type { NotificationLink } from '@fineweight/core/notifications/notification';

import { useFocusEffect } from '@react-navigation/native';
import { atom, useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { getLinkKey } from '@fineweight/core/notifications/notification';

export const mutedLinkKeyAtom = atom<string | null>(null);

/** While the screen is focused, a notification that links to it is marked as read instead of displayed. */
export function useMutedLink(link: NotificationLink): void {
  const setMutedLinkKey = useSetAtom(mutedLinkKeyAtom);
  const linkKey = getLinkKey(link);
  useFocusEffect(
    useCallback(() => {
      setMutedLinkKey(linkKey);
      // The next screen can gain focus before this one loses it.
      return () => setMutedLinkKey((mutedLinkKey) => (mutedLinkKey === linkKey ? null : mutedLinkKey));
    }, [linkKey, setMutedLinkKey]),
  );
}
