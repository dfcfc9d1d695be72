import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { useAtomValue } from 'jotai';
import { AppState } from 'react-native';

import { AppError } from '@fineweight/core/common/appError';
import { renderScreen } from '../../../test/renderScreen';
import { SwitchRow } from '../../ui/ListRow';
import { isAppLockEnabledAtom, LOCK_DELAY_MS, useAppLockSetting } from './appLock/appLock';
import { AppLockGate } from './appLock/AppLockGate';
import { LockView } from './appLock/LockView';
import { DisplayNameView } from './DisplayNameView';
import { MoreView } from './MoreView';

const LOCKED_TEXT = 'Fineweight is locked';

/** The device answers with `results` in order, and cancels every later prompt. */
function createAuthenticationOptions(results) {
  return { services: { deviceAuthentication: { authenticateOwner: async () => results.shift() ?? 'cancelled' } } };
}

describe('MoreView', () => {
  it.each([
    ['member', 0],
    ['admin', 1],
  ])('gives the %s role %i Admin rows', async (role, expectedCount) => {
    await renderScreen(<MoreView />, { user: { role } });
    expect(screen.queryAllByText('Admin')).toHaveLength(expectedCount);
  });

  it('offers an upgrade once Premium has lapsed', async () => {
    const onOpen = jest.fn();
    await renderScreen(<MoreView onOpen={onOpen} />, { user: { plan: 'premium', planRenewsAt: 1 } });
    await userEvent.press(screen.getByRole('button', { name: 'Upgrade' }));
    expect(onOpen).toHaveBeenCalledWith('Paywall');
  });

  it('offers no upgrade to a Premium member', async () => {
    await renderScreen(<MoreView />, { user: { plan: 'premium' } });
    expect(screen.queryByText('Upgrade')).toBeNull();
  });
});

describe('DisplayNameView', () => {
  async function submitName(name, onSave) {
    await renderScreen(<DisplayNameView displayName="Old name" onSave={onSave} />);
    await userEvent.paste(screen.getByLabelText('Display name'), name);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  }

  it('saves the trimmed name', async () => {
    const onSave = jest.fn();
    await submitName(' New name ', onSave);
    expect(onSave.mock.lastCall[0]).toEqual({ displayName: 'New name' });
  });

  it('keeps the input after a failed save', async () => {
    await submitName('New name', () => Promise.reject(new AppError('offline', 'Test failure.')));
    expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('New name');
  });

  it('saves once for a double tap', async () => {
    const onSave = jest.fn(() => new Promise(() => undefined));
    await submitName('New name', onSave);
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(onSave).toHaveBeenCalledTimes(1);
  });
});

describe('useAppLockSetting', () => {
  function AppLockSwitch() {
    const [isEnabled, setEnabled] = useAppLockSetting();
    return <SwitchRow title="App lock" value={isEnabled} onChange={setEnabled} />;
  }

  it.each([
    [false, 'confirmed', true],
    [false, 'cancelled', false],
    [false, 'unavailable', false],
    [true, 'confirmed', false],
    [true, 'failed', true],
  ])('when enabled is %s and the prompt is %s, leaves enabled %s', async (wasEnabled, result, expected) => {
    const { store } = await renderScreen(<AppLockSwitch />, createAuthenticationOptions([result]));
    await act(() => store.set(isAppLockEnabledAtom, wasEnabled));
    await fireEventAsync(screen.getByRole('switch'), 'valueChange', !wasEnabled);
    expect(store.get(isAppLockEnabledAtom)).toBe(expected);
  });
});

describe('AppLockGate', () => {
  const appStateListeners = new Set();

  /** Mounts the gate with the lock already enabled, as a launch does. */
  function LaunchedGate() {
    return useAtomValue(isAppLockEnabledAtom) && <AppLockGate />;
  }

  async function launchApp(...results) {
    const { store } = await renderScreen(<LaunchedGate />, createAuthenticationOptions(results));
    await act(() => store.set(isAppLockEnabledAtom, true));
    return store;
  }

  async function changeAppState(state) {
    AppState.currentState = state;
    await act(async () => appStateListeners.forEach((listener) => listener(state)));
  }

  async function leaveApp(durationMs) {
    const leftAt = Date.now();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(leftAt);
    await changeAppState('background');
    clock.mockReturnValue(leftAt + durationMs);
    await changeAppState('active');
    clock.mockRestore();
  }

  beforeEach(() => {
    AppState.currentState = 'active';
    AppState.addEventListener.mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
  });

  it('stays locked at launch when the prompt is cancelled', async () => {
    await launchApp('cancelled');
    expect(screen.getByText(LOCKED_TEXT)).toBeOnTheScreen();
  });

  it('unlocks on a later attempt', async () => {
    await launchApp('cancelled', 'confirmed');
    await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
    expect(screen.queryByText(LOCKED_TEXT)).toBeNull();
  });

  it('explains a failed attempt', async () => {
    await launchApp('failed');
    expect(screen.getByText(/couldn't confirm it's you/)).toBeOnTheScreen();
  });

  it('turns itself off when the device no longer has a passcode', async () => {
    const store = await launchApp('unavailable');
    expect(store.get(isAppLockEnabledAtom)).toBe(false);
  });

  it('covers the content in the app switcher', async () => {
    await launchApp('confirmed');
    await changeAppState('inactive');
    expect(screen.UNSAFE_getByType(LockView).props.isLocked).toBe(false);
  });

  it.each([
    ['stays unlocked after a short absence', LOCK_DELAY_MS - 1, 0],
    ['locks after the delay', LOCK_DELAY_MS, 1],
    ['locks when the clock was set back', -1, 1],
  ])('%s', async (_name, durationMs, expectedCount) => {
    await launchApp('confirmed');
    await leaveApp(durationMs);
    expect(screen.queryAllByText(LOCKED_TEXT)).toHaveLength(expectedCount);
  });
});
