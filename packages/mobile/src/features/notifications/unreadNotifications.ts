import { atom, useAtomValue } from 'jotai';

/** `NotificationSync` writes it, and empties it when the session ends. */
export const unreadNotificationIdsAtom = atom<readonly string[]>([]);

export function useUnreadNotificationCount(): number {
  return useAtomValue(unreadNotificationIdsAtom).length;
}
