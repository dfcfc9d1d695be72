import type { EpochMs } from '@fineweight/core/common/time';
import type { AuthenticationResult } from '../../../services/deviceAuthentication/deviceAuthentication';

import { useAtom } from 'jotai';
import { z } from 'zod';

import { MINUTE_MS } from '@fineweight/core/common/time';
import { useServices } from '../../../services/services';
import { createStoredAtom } from '../../../services/state/storedAtom';
import { showToast } from '../../../ui/toast';

/** Android's photo picker and passcode prompt send the app to the background, and must not lock it. */
export const LOCK_DELAY_MS = MINUTE_MS;

export const AUTHENTICATION_FAILED_MESSAGE = "We couldn't confirm it's you. Try again.";

export const isAppLockEnabledAtom = createStoredAtom({
  key: 'isAppLockEnabled.v1',
  scope: 'user',
  schema: z.boolean(),
  defaultValue: false,
});

/** A clock that was set back also locks the app. */
export function isLockDue(backgroundedAt: EpochMs, now: EpochMs): boolean {
  return now - backgroundedAt >= LOCK_DELAY_MS || now < backgroundedAt;
}

const FAILURE_MESSAGES: Partial<Record<AuthenticationResult, string>> = {
  failed: AUTHENTICATION_FAILED_MESSAGE,
  unavailable: 'App lock needs a phone passcode and, on Android, version 11 or later.',
};

/** Both turning the lock on and turning it off ask for the device's owner. */
export function useAppLockSetting(): [isEnabled: boolean, setEnabled: (isEnabled: boolean) => Promise<void>] {
  const { deviceAuthentication } = useServices();
  const [isEnabled, storeIsEnabled] = useAtom(isAppLockEnabledAtom);

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const result = await deviceAuthentication.authenticateOwner(`Turn ${shouldEnable ? 'on' : 'off'} app lock`);
    if (result === 'confirmed' || (result === 'unavailable' && !shouldEnable)) return storeIsEnabled(shouldEnable);
    const message = FAILURE_MESSAGES[result];
    if (message) showToast(message, { type: 'error' });
  }

  return [isEnabled, setEnabled];
}
