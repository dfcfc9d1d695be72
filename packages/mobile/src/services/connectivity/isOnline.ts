import { atom, useAtomValue } from 'jotai';

export const isOnlineAtom = atom(true);

export function useIsOnline(): boolean {
  return useAtomValue(isOnlineAtom);
}
