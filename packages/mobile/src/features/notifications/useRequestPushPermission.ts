import { atom, useAtomValue, useSetAtom } from 'jotai';
import { z } from 'zod';

import { servicesAtom } from '../../services/services';
import { createStoredAtom } from '../../services/state/storedAtom';

export type PushPermission = 'granted' | 'denied' | 'notRequested';

/** Android reports a permission that was never requested as denied, so the app records its own request. */
const hasRequestedPushAtom = createStoredAtom({
  key: 'hasRequestedPush.v1',
  scope: 'device',
  schema: z.boolean(),
  defaultValue: false,
});

/** `NotificationSync` updates it whenever the app becomes active. Null before the first reading. */
export const isPushPermittedAtom = atom<boolean | null>(null);

const requestPushPermissionAtom = atom(null, async (get, set): Promise<boolean> => {
  const { push } = get(servicesAtom);
  const isPermitted = await (get(hasRequestedPushAtom) ? push.hasPermission() : push.registerDevice()).catch(
    () => false,
  );
  set(isPushPermittedAtom, isPermitted);
  await set(hasRequestedPushAtom, true);
  return isPermitted;
});

/**
 * Returns a stable function to call after an action whose result arrives as a notification. The system prompt
 * appears only the first time. It resolves to true when notifications are permitted.
 */
export function useRequestPushPermission(): () => Promise<boolean> {
  return useSetAtom(requestPushPermissionAtom);
}

/** Returns null until the system has answered. */
export function usePushPermission(): PushPermission | null {
  const isPermitted = useAtomValue(isPushPermittedAtom);
  const hasRequested = useAtomValue(hasRequestedPushAtom);
  if (isPermitted === null) return null;
  if (isPermitted) return 'granted';
  return hasRequested ? 'denied' : 'notRequested';
}
