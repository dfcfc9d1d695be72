import type { EpochMs } from '@fineweight/core/common/time';

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@fineweight/core/common/time';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** The current time, updated twice a minute and on returning to the foreground. */
export function useNow(): EpochMs {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
