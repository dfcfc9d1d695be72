import { useCallback, useEffect, useRef, useState } from 'react';

import { MINUTE_MS, SECOND_MS } from '@fineweight/core/common/time';

const FIRST_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = MINUTE_MS;

export interface RetryTimer {
  /** Increases when a retry is due. An effect lists it as a dependency to run again. */
  retryCount: number;
  scheduleRetry: () => void;
  resetDelay: () => void;
}

/** Exponential backoff for background work. */
export function useRetryTimer(): RetryTimer {
  const [retryCount, setRetryCount] = useState(0);
  const delayMsRef = useRef(FIRST_DELAY_MS);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleRetry = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => setRetryCount((count) => count + 1), delayMsRef.current);
    delayMsRef.current = Math.min(delayMsRef.current * 2, MAX_DELAY_MS);
  }, []);

  const resetDelay = useCallback(() => {
    delayMsRef.current = FIRST_DELAY_MS;
  }, []);

  useEffect(() => () => clearTimeout(timerRef.current), []);
  return { retryCount, scheduleRetry, resetDelay };
}
