import type { EpochMs } from '@fineweight/core/common/time';
import type { ReactNode } from 'react';
import type { AuthenticationResult } from '../../../services/deviceAuthentication/deviceAuthentication';

import { useAtom } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useServices } from '../../../services/services';
import { showToast } from '../../../ui/toast';
import { useIsAppActive } from '../../../ui/useIsAppActive';
import { isAppLockEnabledAtom, isLockDue } from './appLock';
import { LockView } from './LockView';

/** Covers the app until its owner authenticates. The screens stay mounted, so a half-filled form survives. */
export function AppLockGate(): ReactNode {
  const { deviceAuthentication } = useServices();
  const [isEnabled, setIsEnabled] = useAtom(isAppLockEnabledAtom);
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [hasFailed, setHasFailed] = useState(false);
  const isAppActive = useIsAppActive();
  const isAuthenticatingRef = useRef(false);

  async function applyResult(result: AuthenticationResult): Promise<void> {
    isAuthenticatingRef.current = false;
    setHasFailed(result === 'failed');
    // Removing the device's passcode requires that passcode, so `unavailable` also proves the owner.
    if (result === 'confirmed' || result === 'unavailable') setIsLocked(false);
    if (result === 'unavailable') {
      showToast('App lock is off because this phone no longer has a passcode.', { type: 'info' });
      await setIsEnabled(false);
    }
  }

  async function unlockApp(): Promise<void> {
    if (isAuthenticatingRef.current) return;
    isAuthenticatingRef.current = true;
    Keyboard.dismiss();
    await deviceAuthentication.authenticateOwner('Unlock Fineweight').then(applyResult);
  }

  const promptToUnlock = useEffectEvent(() => void unlockApp());
  useEffect(() => {
    if (isLocked) promptToUnlock();
  }, [isLocked]);

  useEffect(() => {
    if (!isEnabled) return;
    let backgroundedAt: EpochMs | null = null;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') backgroundedAt ??= Date.now();
      if (state !== 'active') return;
      if (backgroundedAt !== null && isLockDue(backgroundedAt, Date.now())) setIsLocked(true);
      backgroundedAt = null;
    });
    return () => subscription.remove();
  }, [isEnabled]);

  if (!isEnabled || (isAppActive && !isLocked)) return null;
  return <LockView isLocked={isLocked} hasFailed={hasFailed} onUnlock={unlockApp} />;
}
